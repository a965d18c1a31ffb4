import Papa from 'papaparse';
import {lineOfStops, testRoute} from '../../../test/support/routes';
import {createDevice} from '../../../test/support/transfer';
import {
  HOUR_MS,
  sellTickets,
  startTrip,
} from '../../../test/support/tripActions';

const MARCH = {from: '2027-03-01', to: '2027-03-31'};

const exportRows = async ({app, files}, options?) => {
  await app.transfer.exportSales(MARCH, options);
  return Papa.parse(files.savedFile.bytes.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
};

test('names the file after the period', async () => {
  const device = await createDevice();
  await exportRows(device);
  expect(device.files.savedFile.name).toBe(
    'farestub-sales-2027-03-01-to-2027-03-31.csv',
  );
});

test('includes the closed and open trips that started in the period', async () => {
  // 23:30 on 28 February, local time.
  const device = await createDevice({now: '2027-02-28T15:30:00.000Z'});
  device.phone.clock.jump(HOUR_MS);
  await sellTickets(device);
  for (let tripIndex = 0; tripIndex < 2; tripIndex++) {
    await device.app.trips.end();
    await startTrip(device);
    await sellTickets(device);
  }
  expect(await exportRows(device)).toMatchObject([
    {Serial: '2'},
    {Serial: '3'},
  ]);
});

test('escapes a stop name that a spreadsheet would evaluate', async () => {
  const stages = lineOfStops(4);
  stages[0].name = '=1+1';
  const device = await createDevice({routes: [testRoute({stages})]});
  await sellTickets(device);
  expect(await exportRows(device)).toMatchObject([{From: "'=1+1"}]);
});

test('reports a write error as fileNotSaved', async () => {
  const device = await createDevice();
  device.files.port.save = () => Promise.reject(new Error('ENOSPC'));
  await expect(exportRows(device)).rejects.toMatchObject({
    code: 'fileNotSaved',
  });
});

describe('a voided ticket', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    const [ticket] = await sellTickets(device, 2);
    await device.app.selling.voidTicket(ticket.id, 'Niño');
  });

  test('has a row with a zero Amount', async () => {
    expect(await exportRows(device)).toMatchObject([
      {Amount: '0.00', 'Voided amount': '17.00', 'Void reason': 'Niño'},
      {Amount: '17.00'},
    ]);
  });

  test("is in the summary's count but not its total", async () => {
    expect(await device.app.transfer.summarizeSales(MARCH)).toMatchObject({
      ticketCount: 2,
      totals: [{amount: 1700}],
    });
  });
});

describe('a trip of 2,000 tickets', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice();
    await sellTickets(device, 2000);
  });

  test('is written in pages', async () => {
    expect(await exportRows(device)).toHaveLength(2000);
    expect(device.files.maxWriteBytes).toBeLessThan(
      device.files.savedFile.bytes.length / 3,
    );
  });

  test('reports progress after each page', async () => {
    const onProgress = jest.fn();
    await exportRows(device, {onProgress});
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test('produces no file when aborted', async () => {
    await expect(
      exportRows(device, {signal: {aborted: true}}),
    ).rejects.toMatchObject({code: 'transferAborted'});
    expect(device.files.savedFile).toBeNull();
  });
});
