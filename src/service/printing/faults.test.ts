import {STAND_IN_PRINTER} from '../../../dev/standins/printer';
import {paperTexts} from '../../../dev/standins/printerPaper';
import {TEST_PRINTER, readyPhone} from '../../../test/support/phone';
import {draftOf} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {
  selectPrinterStatus,
  selectShowPrinterBanner,
} from '../../redux/printerSlice';
import {TIMEOUTS_MS} from './link';

const never = () => new Promise(() => undefined);
const statusOf = app => selectPrinterStatus(app.store.getState());
const showsBanner = app => selectShowPrinterBanner(app.store.getState());
const paperOf = phone => paperTexts(phone.printer.received());
const queueOf = async app => (await app.printing.queuedSlips(100)).slips;
const sell = async (app, quantities = {adult: 1}) => {
  const [ticket] = await app.selling.sellForCash(draftOf(1, 4, quantities));
  await settle();
  return ticket;
};

describe('a printer that cannot be reached', () => {
  test.each([
    ['off', 'offline'],
    ['denied', 'denied'],
    ['bluetoothOff', 'bluetoothOff'],
    ['unsupported', 'unsupported'],
  ])(
    '%s: the ticket is saved and queued, and later prints as the original',
    async (mode, status) => {
      const {phone, app} = await readyPhone();
      phone.printer.setMode(mode);
      const {id} = await sell(app);
      expect([statusOf(app), showsBanner(app)]).toEqual([status, true]);
      expect(await app.ledger.records('tickets', [id])).toMatchObject([
        {printed: false},
      ]);
      expect(await queueOf(app)).toMatchObject([
        {ticketId: id, to: 'Harbor', total: 1700, duplicate: false},
      ]);

      phone.printer.setMode('on');
      await app.printing.reconnect();
      expect([statusOf(app), showsBanner(app), paperOf(phone)]).toEqual([
        'ready',
        true,
        [],
      ]);
      await app.printing.reprint(id);
      expect(paperOf(phone)).toEqual([expect.stringMatching(/^Ticket +#1\n/)]);
      expect(await app.ledger.records('tickets', [id])).toMatchObject([
        {printed: true, duplicates: 0},
      ]);
      expect(showsBanner(app)).toBe(false);
    },
  );

  test('without permission, nothing else is asked of Bluetooth', async () => {
    const {phone, app} = await readyPhone();
    const calls = ['scan', 'connect', 'disconnect', 'write'].map(name =>
      jest.spyOn(phone.printer.port, name),
    );
    phone.printer.setMode('denied');
    await sell(app);
    expect(await app.printing.scan()).toEqual({access: 'denied'});
    await app.printing.forget();
    calls.forEach(call => expect(call).not.toHaveBeenCalled());
  });

  test('one that never answers times out once for all the sales behind it', async () => {
    const {phone, app} = await readyPhone();
    phone.printer.setMode('hanging');
    for (let sale = 0; sale < 4; sale++) {
      await sell(app);
    }
    await phone.clock.advance(TIMEOUTS_MS.write);
    expect(statusOf(app)).toBe('offline');
    expect((await queueOf(app)).map(slip => slip.duplicate)).toEqual([
      false,
      false,
      false,
      true,
    ]);

    phone.printer.setMode('on');
    await sell(app);
    expect(paperOf(phone)).toEqual([expect.stringMatching(/^Ticket +#5\n/)]);
  });

  test.each(['prepare', 'connect'])(
    'a %s that never answers times out',
    async call => {
      const {phone, app} = await readyPhone();
      phone.printer.port[call] = never;
      await sell(app);
      await sell(app);
      expect(statusOf(app)).toBe('connecting');
      await phone.clock.advance(TIMEOUTS_MS[call]);
      expect(statusOf(app)).toBe('offline');
      expect(await queueOf(app)).toMatchObject([
        {duplicate: false},
        {duplicate: false},
      ]);
    },
  );

  test('a scan that never answers times out', async () => {
    const {phone, app} = await readyPhone();
    phone.printer.port.scan = never;
    const outcome = app.printing.scan().catch(error => error.code);
    await phone.clock.advance(TIMEOUTS_MS.scan);
    expect(await outcome).toBe('printerScanFailed');
  });
});

describe('original or duplicate', () => {
  test('a slip cut short prints again only on request, as DUPLICATE', async () => {
    const {phone, app} = await readyPhone();
    phone.printer.failAfter(40);
    const {id} = await sell(app);
    phone.printer.setMode('on');
    phone.printer.clear();
    await app.printing.reconnect();
    expect(paperOf(phone)).toEqual([]);
    await app.printing.reprint(id);
    expect(paperOf(phone)).toEqual([expect.stringMatching(/^DUPLICATE/)]);
  });

  test('a slip that the app was killed over waits in the queue as a duplicate', async () => {
    const {phone, app} = await readyPhone();
    phone.printer.setMode('hanging');
    await sell(app);
    phone.printer.setMode('on');
    const relaunched = await phone.launch();
    expect([statusOf(relaunched), showsBanner(relaunched)]).toEqual([
      'ready',
      true,
    ]);
    expect(await queueOf(relaunched)).toMatchObject([{duplicate: true}]);
    expect(paperOf(phone)).toEqual([]);
  });

  test('a sale that a power cut could undo prints nothing, and stays the original', async () => {
    const {phone, app} = await readyPhone();
    phone.disk.keychainBroken = true;
    const {id} = await sell(app);
    expect([paperOf(phone), showsBanner(app)]).toEqual([[], true]);
    phone.disk.keychainBroken = false;
    await app.printing.reprint(id);
    expect(paperOf(phone)).toEqual([expect.stringMatching(/^Ticket/)]);
  });

  test('a reprint asked for while the original is on its way adds no slip', async () => {
    const {phone, app} = await readyPhone();
    const [{id}] = await app.selling.sellForCash(draftOf(1, 4));
    await app.printing.reprint(id);
    expect(paperOf(phone)).toEqual([expect.stringMatching(/^Ticket/)]);
  });
});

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
