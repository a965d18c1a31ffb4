import {
  expectConsistentLedger,
  readAllRecords,
} from '../../../../test/support/ledgerInvariants';
import {stored} from '../../../../test/support/randomTrips';
import {
  createDevice,
  pickBackup,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {
  HOUR_MS,
  completeTrip,
  sellTickets,
  startTrip,
} from '../../../../test/support/tripActions';

let source;
let backupBytes;
let sourceTripIds;
/** Storage and keychain writes of an uninterrupted restore. */
let writeCount;
/** The 1-based number of the last storage write, which marks the restore as completed. */
let finalCommitNumber;

const createTarget = async () => {
  const device = await createDevice({now: '2027-03-10T09:00:00.000Z'});
  const {id} = await completeTrip(device);
  device.phone.disk.flush();
  return {
    ...device,
    expectedTripIds: [id, ...sourceTripIds],
    localRecords: readAllRecords(device.phone),
  };
};

beforeAll(async () => {
  source = await createDevice();
  const firstTrip = await completeTrip(source);
  source.phone.clock.jump(HOUR_MS);
  await startTrip(source);
  await sellTickets(source, 130);
  const secondTrip = await completeTrip(source);
  sourceTripIds = [secondTrip.id, firstTrip.id];
  backupBytes = await saveBackup(source);

  const target = await createTarget();
  const onWrite = jest.spyOn(target.phone.disk, 'onWrite');
  await restoreBackup(target, backupBytes);
  writeCount = onWrite.mock.calls.length;
  finalCommitNumber =
    onWrite.mock.calls.findLastIndex(([{to}]) => to === 'storage') + 1;
});

const injectFaultAfterWrite = ({phone: {disk}}, writeNumber, injectFault) => {
  let completedCount = 0;
  disk.onWrite = write => {
    write.apply();
    completedCount++;
    if (completedCount === writeNumber) {
      injectFault();
    }
  };
};

const expectRetryCompletes = async target => {
  expectConsistentLedger(target.phone);
  await restoreBackup(target, backupBytes);
  expectConsistentLedger(target.phone);
  expect(readAllRecords(target.phone)).toEqual({
    ...readAllRecords(source.phone),
    ...target.localRecords,
  });
  const trips = await target.app.ledger.newest('trips', 10);
  expect(trips.map(({id}) => id)).toEqual(target.expectedTripIds);
  expect(await target.app.transfer.getIncompleteRestoreFileName()).toBeNull();
};

test('a retry completes a restore that was killed after any write', async () => {
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    const target = await createTarget();
    await new Promise(resolve => {
      injectFaultAfterWrite(target, writeNumber, () =>
        resolve(target.phone.kill()),
      );
      void restoreBackup(target, backupBytes);
    });
    target.app = await target.phone.launch();
    const expectedFileName =
      writeNumber < finalCommitNumber ? 'source.backup' : null;
    expect(await target.app.transfer.getIncompleteRestoreFileName()).toBe(
      expectedFileName,
    );
    await expectRetryCompletes(target);
  }
});

test('a retry completes a restore that ran out of storage after any write', async () => {
  for (let writeNumber = 2; writeNumber < finalCommitNumber; writeNumber++) {
    const target = await createTarget();
    const {disk} = target.phone;
    injectFaultAfterWrite(target, writeNumber, () => {
      disk.full = true;
    });
    await expect(restoreBackup(target, backupBytes)).rejects.toMatchObject({
      code: 'storageFull',
    });
    disk.full = false;
    await expectRetryCompletes(target);
  }
});

test('a power loss that drops part of a restore preserves the later sale and void', async () => {
  const ticketToVoid = stored(source.phone, 'tickets').find(
    ({serial}) => serial === 135,
  );
  const laterCommitCount = 6;
  for (
    let droppedCount = 1;
    droppedCount <= writeCount + laterCommitCount;
    droppedCount++
  ) {
    const target = await createTarget();
    await restoreBackup(target, backupBytes);
    const restoredRecords = readAllRecords(target.phone);
    await target.app.selling.voidTicket(ticketToVoid.id, 'Wrong stop');
    target.phone.clock.jump(60_000);
    const laterTrip = await startTrip(target);
    await sellTickets(target);
    await target.app.trips.end();
    target.expectedTripIds.unshift(laterTrip.id);
    for (const [key, record] of Object.entries(readAllRecords(target.phone))) {
      if (restoredRecords[key]?.rev !== record.rev) {
        target.localRecords[key] = record;
      }
    }

    target.phone.kill();
    target.phone.disk.dropLastCommits(droppedCount);
    target.app = await target.phone.launch();
    expect(readAllRecords(target.phone)).toMatchObject(target.localRecords);
    await expectRetryCompletes(target);
  }
});

test('a retry completes an aborted restore', async () => {
  const target = await createTarget();
  const backup = await pickBackup(target, backupBytes);
  const signal = {aborted: false};
  const onProgress = fraction => {
    signal.aborted = fraction > 0.5;
  };
  await expect(backup.restore({signal, onProgress})).rejects.toMatchObject({
    code: 'transferAborted',
  });
  expect(await target.app.transfer.getIncompleteRestoreFileName()).toBe(
    'source.backup',
  );
  await expectRetryCompletes(target);
});
