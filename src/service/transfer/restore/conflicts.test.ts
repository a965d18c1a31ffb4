import {
  expectConsistentLedger,
  readAllRecords,
} from '../../../../test/support/ledgerInvariants';
import {TEST_PRINTER} from '../../../../test/support/phone';
import {stored} from '../../../../test/support/randomTrips';
import {
  createDevice,
  createEmptyDevice,
  restoreBackup,
  saveBackup,
} from '../../../../test/support/transfer';
import {
  HOUR_MS,
  completeTrip,
  sellTickets,
  startWalletPayment,
} from '../../../../test/support/tripActions';

let source;
let target;

describe('a trip that was open in the backup', () => {
  let firstBackup;

  beforeEach(async () => {
    source = await createDevice();
    await sellTickets(source);
    await startWalletPayment(source, 'WAITING000001');
    firstBackup = await saveBackup(source);
    target = await createEmptyDevice();
    await restoreBackup(target, firstBackup);
  });

  test('is restored as closed', () => {
    expect(target.app.ledger.view().open).toBeNull();
    expect(stored(target.phone, 'trips')).toMatchObject([{status: 'closed'}]);
  });

  test('has its pending wallet payment abandoned', () => {
    expect(stored(target.phone, 'walletAttempts')).toMatchObject([
      {status: 'abandoned'},
    ]);
  });

  test('is extended by a later backup in which it is still open', async () => {
    source.phone.clock.jump(HOUR_MS);
    await sellTickets(source);
    await restoreBackup(target, await saveBackup(source));
    expect((await target.app.reports.recentTrips(10)).items).toMatchObject([
      {
        trip: {status: 'closed', endedAt: '2027-03-09T23:00:00.000Z'},
        totals: {sales: {amount: 3400}},
      },
    ]);
  });

  test('keeps its final version when the earlier backup is restored again', async () => {
    await completeTrip(source);
    await restoreBackup(target, await saveBackup(source));
    await restoreBackup(target, firstBackup);
    expect(readAllRecords(target.phone)).toEqual(readAllRecords(source.phone));
    expectConsistentLedger(target.phone);
  });
});

describe('voiding a restored ticket', () => {
  let ticket;

  beforeEach(async () => {
    source = await createDevice();
    [ticket] = await sellTickets(source);
    target = await createDevice({printer: TEST_PRINTER});
    target.phone.printer.setMode('off');
    await sellTickets(target);
    await target.app.trips.end();
    await restoreBackup(target, await saveBackup(source));
    await target.app.selling.voidTicket(ticket.id, 'Wrong stop');
  });

  test('keeps the local ticket with the same serial in the reprint queue', () => {
    expect(target.app.ledger.view().awaitingPrint).toBe(1);
  });

  test('is preserved when a later backup has a higher revision', async () => {
    await source.app.selling.markMistake(ticket.id, 'First');
    await source.app.selling.markMistake(ticket.id, 'Second');
    await restoreBackup(target, await saveBackup(source));
    expect(
      await target.app.ledger.records('tickets', [ticket.id]),
    ).toMatchObject([
      {rev: 4, voided: true, voidReason: 'Wrong stop', mistake: 'Second'},
    ]);
    expectConsistentLedger(target.phone);
  });
});
