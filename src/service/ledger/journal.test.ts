import {readyPhone} from '../../../test/support/phone';
import {draftOf} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {RETENTION_MS} from './journal';

const sellTickets = async ({phone, app}, saleCount, intervalMs) => {
  for (let index = 0; index < saleCount; index++) {
    await app.selling.sellForCash(draftOf(1, 4));
    await phone.clock.advance(intervalMs);
  }
};

const relaunchAfterPowerCut = (phone, droppedCommitCount) => {
  phone.kill();
  phone.disk.dropLastCommits(droppedCommitCount);
  return phone.launch();
};

const readOpenTripTickets = ({ledger}) =>
  ledger.ticketsOf(ledger.view().open.book);

const countSegments = phone =>
  [...phone.disk.secretValues.keys()].filter(name =>
    name.startsWith('journal.segment'),
  ).length;

test('recovers every sale of a one-minute burst after a power cut', async () => {
  const device = await readyPhone();
  await sellTickets(device, 120, 500);

  const app = await relaunchAfterPowerCut(device.phone, Infinity);

  expect(await readOpenTripTickets(app)).toHaveLength(120);
});

test('retains commits across a forward jump of the wall clock', async () => {
  const device = await readyPhone();
  await sellTickets(device, 60, 500);
  device.phone.clock.jump(86_400_000);
  await sellTickets(device, 60, 500);

  const app = await relaunchAfterPowerCut(device.phone, Infinity);

  expect(await readOpenTripTickets(app)).toHaveLength(120);
});

test('recovers from a second power cut that drops the first recovery', async () => {
  const {phone, app} = await readyPhone();
  await sellTickets({phone, app}, 120, 500);
  await phone.clock.advance(RETENTION_MS / 2);
  const recoveredApp = await relaunchAfterPowerCut(phone, Infinity);
  await sellTickets({phone, app: recoveredApp}, 2, RETENTION_MS / 3);

  const finalApp = await relaunchAfterPowerCut(phone, Infinity);

  expect(await readOpenTripTickets(finalApp)).toHaveLength(122);
});

test('recovers from a power cut between a segment and its manifest', async () => {
  const device = await readyPhone({printer: null});
  let saleCount = 0;
  while (countSegments(device.phone) === 0) {
    await device.app.selling.sellForCash(draftOf(1, 4));
    await settle();
    saleCount++;
  }

  const app = await relaunchAfterPowerCut(device.phone, Infinity);

  expect(await readOpenTripTickets(app)).toHaveLength(saleCount);
});

test('removes expired segments from the keychain', async () => {
  const device = await readyPhone();
  await sellTickets(device, 120, 500);
  expect(countSegments(device.phone)).toBeGreaterThan(6);

  await sellTickets(device, 5, RETENTION_MS);

  expect(countSegments(device.phone)).toBeLessThanOrEqual(3);
});

describe('a power cut that drops commits older than the journal', () => {
  let app;

  beforeEach(async () => {
    const device = await readyPhone({printer: null});
    await sellTickets(device, 150, RETENTION_MS);
    app = await relaunchAfterPowerCut(device.phone, 140);
  });

  test('is audited as a loss', async () => {
    const [powerCut] = await app.ledger.newest('audits', 1);
    expect(powerCut.details.lost).toBeGreaterThan(0);
  });

  test('causes no serial to be reused', async () => {
    expect(await app.selling.sellForCash(draftOf(1, 4))).toMatchObject([
      {serial: 151},
    ]);
  });
});
