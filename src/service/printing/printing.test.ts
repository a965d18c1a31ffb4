import {STAND_IN_PRINTER} from '../../../dev/standins/printer';
import {TEST_PRINTER, readyPhone} from '../../../test/support/phone';
import {
  never,
  paperOf,
  queueOf,
  sell,
  showsBanner,
  statusOf,
} from '../../../test/support/printing';
import {settle} from '../../../test/support/virtualClock';
import {TIMEOUTS_MS} from './link';

describe('the reprint queue', () => {
  const withFiveQueued = async () => {
    const {phone, app} = await readyPhone();
    phone.printer.setMode('off');
    for (let sale = 0; sale < 5; sale++) {
      await sell(app, {adult: 1, child: 1});
    }
    phone.printer.setMode('on');
    return {phone, app};
  };
  const serialsOn = phone =>
    paperOf(phone).map(slip => /#[\d-]+/.exec(slip)[0]);

  test('comes in pages that split no sale', async () => {
    const {app} = await withFiveQueued();
    await app.printing.dismiss([5, 6]);
    const page = async limit => {
      const {slips, more} = await app.printing.queuedSlips(limit);
      return [slips.map(slip => slip.serials.join('-')).join(' '), more];
    };
    expect(await page(3)).toEqual(['9-10 7-8', true]);
    expect(await page(8)).toEqual(['9-10 7-8 3-4 1-2', false]);
  });

  test('prints whole, oldest first and once, leaving the dismissed unprinted', async () => {
    const {phone, app} = await withFiveQueued();
    await app.printing.dismiss([5, 6]);
    const done = Promise.all([
      app.printing.printAll(),
      app.printing.printAll(),
    ]);
    await phone.clock.advance(60_000);
    await done;
    expect(serialsOn(phone)).toEqual(['#1-2', '#3-4', '#7-8', '#9-10']);
    expect(app.reports.liveTrip().totals).toMatchObject({
      unprinted: 2,
      duplicates: 0,
    });
  });

  test('lets a new sale through, and can be stopped', async () => {
    const {phone, app} = await withFiveQueued();
    const done = app.printing.printAll();
    await settle();
    await sell(app);
    app.printing.stopPrintAll();
    await phone.clock.advance(60_000);
    await done;
    expect(serialsOn(phone)).toEqual(['#1-2', '#3-4', '#5-6', '#11']);
    expect(await queueOf(app)).toHaveLength(2);
  });
});

describe('pairing', () => {
  test('a printer is found, paired, and connected again at launch', async () => {
    const {phone, app} = await readyPhone({printer: null});
    expect(await app.printing.scan()).toEqual({
      access: 'ready',
      printers: [STAND_IN_PRINTER],
    });
    await app.printing.pair(TEST_PRINTER);
    phone.printer.setMode('off');
    expect(statusOf(app)).toBe('offline');
    expect(statusOf(await phone.launch())).toBe('offline');
    phone.printer.setMode('on');
    expect(statusOf(await phone.launch())).toBe('ready');
  });

  test('a new printer pairs while the old one is still being tried', async () => {
    const {phone, app} = await readyPhone();
    jest.spyOn(phone.printer.port, 'connect').mockImplementationOnce(never);
    await sell(app);
    const paired = app.printing.pair({
      ...TEST_PRINTER,
      address: STAND_IN_PRINTER.address,
    });
    await phone.clock.advance(TIMEOUTS_MS.connect);
    await paired;
    expect(statusOf(app)).toBe('ready');
  });

  test('"No printer" queues nothing and shows no banner', async () => {
    const {phone, app} = await readyPhone();
    phone.printer.setMode('off');
    await sell(app);
    await app.printing.forget();
    await sell(app);
    expect([statusOf(app), showsBanner(app), await queueOf(app)]).toEqual([
      'none',
      false,
      [],
    ]);
    await expect(app.printing.printTestPage()).rejects.toMatchObject({
      code: 'noPrinter',
    });
  });

  test('the banner never shows during a good sale', async () => {
    const {app} = await readyPhone();
    const seen = new Set();
    app.store.subscribe(() => seen.add(showsBanner(app)));
    await sell(app);
    expect([...seen]).toEqual([false]);
  });
});

test('with the printer free, paper waits only for the sale to be saved for good', async () => {
  const {phone, app} = await readyPhone();
  await sell(app);
  const events = [];
  phone.printer.subscribe(() => events.push('paper'));
  phone.disk.onWrite = write => {
    events.push(write.to);
    write.apply();
  };
  await sell(app);
  expect(events.slice(0, 3)).toEqual(['storage', 'secrets', 'paper']);
});
