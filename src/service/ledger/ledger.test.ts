import {createTestPhone, readyPhone} from '../../../test/support/phone';
import {draftOf} from '../../../test/support/routes';
import {settle} from '../../../test/support/virtualClock';
import {MIN_RETAINED_COMMITS} from './journal';

const sell = async (app, quantities) => {
  const tickets = await app.selling.sellForCash(draftOf(1, 4, quantities));
  await settle();
  return tickets;
};

/** The open trip's serials, having checked that its totals agree with its tickets. */
const serialsOf = async app => {
  const {book} = app.ledger.view().open;
  const tickets = await app.ledger.ticketsOf(book);
  expect(book.figures.totals.sales.amount).toBe(
    tickets.reduce((sum, ticket) => sum + ticket.amount, 0),
  );
  return tickets.map(ticket => ticket.serial);
};
const upTo = count => Array.from({length: count}, (_, index) => index + 1);

/** Kills the app at a later write, just before or just after it lands. */
const killAtWrite = (phone, countdown, landed) => {
  const trap = {sprung: false};
  phone.disk.onWrite = write => {
    if (countdown-- !== 0 || landed) {
      write.apply();
    }
    if (countdown === -1) {
      trap.sprung = true;
      phone.kill();
    }
  };
  return trap;
};

test('with storage full, a sale prints nothing, uses no serial and says so', async () => {
  const {phone, app} = await readyPhone();
  phone.disk.full = true;
  await expect(sell(app)).rejects.toMatchObject({code: 'storageFull'});
  await phone.clock.advance(1000);
  expect(phone.printer.received()).toHaveLength(0);
  phone.disk.full = false;
  await sell(app);
  expect(await serialsOf(app)).toEqual([1]);
});

test.each([
  ['unreadable', 'storageUnreadable'],
  ['keychainBroken', 'keychainFailed'],
])(
  'a launch with %s fails, and is not taken for an empty store',
  async (fault, code) => {
    const {phone, app} = await readyPhone();
    await sell(app);
    phone.disk[fault] = true;
    await expect(phone.launch()).rejects.toMatchObject({code});
    phone.disk[fault] = false;
    expect(await sell(await phone.launch())).toMatchObject([{serial: 2}]);
  },
);

test('a store from a newer release is left untouched', async () => {
  const {phone} = await readyPhone();
  phone.disk.values.set('ledger', JSON.stringify({format: 2}));
  const before = new Map(phone.disk.values);
  await expect(phone.launch()).rejects.toMatchObject({code: 'storageNewer'});
  expect(phone.disk.values).toEqual(before);
});

test.each([true, false])(
  'killed at each write of a sale (landed: %s), then a power cut: serials stay gapless',
  async landed => {
    let write = 0;
    for (; ; write++) {
      const {phone, app} = await readyPhone({operatorId: 'op'});
      await sell(app);
      const trap = killAtWrite(phone, write, landed);
      void sell(app, {adult: 1, child: 1});
      await settle();
      if (!trap.sprung) {
        break;
      }
      const [{serial}] = await sell(await phone.launch());
      expect([2, 4]).toContain(serial);
      phone.kill();
      phone.disk.dropLastCommits(MIN_RETAINED_COMMITS);
      expect(await serialsOf(await phone.launch())).toEqual(upTo(serial));
    }
    expect(write).toBeGreaterThan(3);
  },
);

test.each([1, 2, 7, 40, MIN_RETAINED_COMMITS])(
  'a power cut that drops %i commits loses no sale',
  async dropped => {
    const {phone, app} = await readyPhone({operatorId: 'op'});
    for (let count = 0; count < 30; count++) {
      await sell(app);
    }
    await app.trips.start(await app.trips.end());
    await sell(app);
    const {open, awaitingSync} = app.ledger.view();
    phone.kill();
    phone.disk.dropLastCommits(dropped);

    const again = await phone.launch();
    expect(again.ledger.view()).toMatchObject({
      open,
      awaitingSync: awaitingSync + 1,
    });
    expect(await again.ledger.newest('audits', 1)).toMatchObject([
      {kind: 'powerCut', details: {lost: 0}},
    ]);
    expect(await sell(again)).toMatchObject([{serial: 32}]);
  },
);

test('a reinstall on the same hardware gets another device id', async () => {
  const ids = await Promise.all(
    [0, 1].map(
      async () => (await createTestPhone().launch()).ledger.head().device.id,
    ),
  );
  expect(ids[0].slice(0, 6)).toBe(ids[1].slice(0, 6));
  expect(ids[0]).not.toBe(ids[1]);
});

test('neither a sale nor a launch reads or writes more as history grows', async () => {
  const {phone} = await readyPhone({operatorId: 'op'});
  phone.setOnline(false);
  phone.printer.setMode('off');
  // redux-persist saves the preferences on a timer of its own.
  while (!phone.disk.values.has('persist:preferences')) {
    await settle();
  }
  const trafficAfter = async trips => {
    const app = await phone.launch();
    for (let trip = 0; trip < trips; trip++) {
      await Promise.all(upTo(50).map(() => sell(app)));
      phone.clock.jump(86_400_000);
      await app.trips.start(await app.trips.end());
    }
    phone.disk.traffic = {
      keysRead: 0,
      bytesRead: 0,
      keysWritten: 0,
      bytesWritten: 0,
    };
    await sell(await phone.launch());
    return {...phone.disk.traffic};
  };
  const young = await trafficAfter(1);
  const old = await trafficAfter(40);
  expect([old.keysRead, old.keysWritten]).toEqual([
    young.keysRead,
    young.keysWritten,
  ]);
  // Only the counters gain digits.
  expect(old.bytesRead - young.bytesRead).toBeLessThan(50);
  expect(old.bytesWritten - young.bytesWritten).toBeLessThan(50);
});
