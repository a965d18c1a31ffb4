import {readyPhone} from '../../../test/support/phone';
import {
  never,
  paperOf,
  queueOf,
  sell,
  showsBanner,
  statusOf,
} from '../../../test/support/printing';
import {draftOf} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {TIMEOUTS_MS} from './link';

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

  test('a printer lost while the sale is being saved leaves the original', async () => {
    const {phone, app} = await readyPhone();
    await app.printing.reconnect();
    phone.disk.onWrite = write => {
      phone.printer.setMode('off');
      write.apply();
    };
    await sell(app);
    expect(await queueOf(app)).toMatchObject([{duplicate: false}]);
  });

  test('two sales at once both print as originals, in order', async () => {
    const {phone, app} = await readyPhone();
    await app.printing.reconnect();
    phone.disk.onWrite = write => settle().then(write.apply);
    await Promise.all([sell(app), sell(app)]);
    await app.printing.idle();
    expect(paperOf(phone)).toEqual([
      expect.stringMatching(/^Ticket +#1/),
      expect.stringMatching(/^Ticket +#2/),
    ]);
  });

  test('a reprint asked for while the original is on its way adds no slip', async () => {
    const {phone, app} = await readyPhone();
    const [{id}] = await app.selling.sellForCash(draftOf(1, 4));
    await app.printing.reprint(id);
    expect(paperOf(phone)).toEqual([expect.stringMatching(/^Ticket/)]);
  });
});
