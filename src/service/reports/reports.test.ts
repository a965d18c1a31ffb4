import {paperTexts} from '../../../dev/standins/printerPaper';
import {readyPhone} from '../../../test/support/phone';
import {
  PESO,
  draftOf,
  testRoute,
  testSettings,
} from '../../../test/support/routes';
import {shownIn} from '../../../test/support/sheets';

const DAY = '2027-03-10';
const HOUR_MS = 3_600_000;
const NEXT_TRIP = {
  routeId: 'route-1',
  direction: 'forward',
  vehicleNo: 'BUS-1',
  notes: '',
};

const printed = async (phone, app, report) => {
  const done = app.reports.print(report);
  await phone.clock.advance(60_000);
  await done;
  return paperTexts(phone.printer.received()).at(-1);
};

const runTrip = async (app, adults) => {
  await app.trips.start(NEXT_TRIP);
  await app.selling.sellForCash(draftOf(1, 4, {adult: adults}));
  return app.trips.end();
};

const switchToDollars = app => {
  const settings = testSettings({currency: {code: 'USD', decimals: 2}});
  return app.catalog.revise(() => ({fields: {settings}}));
};

describe('the check report', () => {
  test.each([
    ['forward', [1, 3, 4], 'Harbor'],
    ['reverse', [4, 2, 1], 'Terminal'],
  ])(
    'shows and prints who is on board, going %s',
    async (direction, [start, middle, end], terminus) => {
      const {phone, app} = await readyPhone({trip: {direction}});
      await app.selling.sellForCash(draftOf(start, middle, {adult: 3}));
      await app.selling.sellForCash(
        draftOf(start, end, {adult: 2, luggage: 1}),
      );
      const [mistaken] = await app.selling.sellForCash(draftOf(start, end));
      await app.selling.voidTicket(mistaken.id, 'Wrong bus');
      await app.trips.advanceTo(middle);

      const report = await app.reports.check();
      expect(report).toMatchObject({
        onBoard: 2,
        alightedHere: 3,
        destinations: [{name: terminus, passengers: 2}],
      });
      const paper = await printed(phone, app, report);
      expect(paper).toMatch(/On board +2\nAlighted at this stage +3\n/);
      expect(paper.replace(/ +/g, ' ')).toContain(
        `To ${terminus} (2)\nAdult (#2x2) 2\nLuggage (#3) 1\n`,
      );
      expect(paper).toContain('#4 (Wrong bus)');
    },
  );

  test("keeps an inspector's head count against the tickets", async () => {
    const {app} = await readyPhone({operatorId: 'acme'});
    await app.selling.sellForCash(draftOf(1, 4, {adult: 2}));
    await expect(
      app.reports.recordInspection({inspector: ' ', headCount: 3}),
    ).rejects.toThrow('Required');
    await app.reports.recordInspection({inspector: 'Insp. Cruz', headCount: 3});
    const inspection = {
      inspector: 'Insp. Cruz',
      headCount: 3,
      onBoard: 2,
      stageOrder: 1,
    };
    expect((await app.reports.check()).inspections).toMatchObject([inspection]);
    expect(
      (await app.ledger.outbox.nextBatch('acme', 100)).records.inspections,
    ).toMatchObject([inspection]);
  });
});

describe('period reports', () => {
  test('a trip counts on the local day on which it started', async () => {
    const {phone, app} = await readyPhone({
      now: '2027-03-09T22:00:00.000Z',
      utcOffsetMinutes: 480,
    });
    await app.selling.sellForCash(draftOf(1, 4));
    phone.clock.jump(19 * HOUR_MS);
    await app.selling.sellForCash(draftOf(1, 4));
    const [{byDay}] = await app.reports.period('week', DAY);
    expect(byDay.filter(({sales}) => sales.tickets > 0)).toMatchObject([
      {day: DAY, sales: {amount: 3400}},
    ]);
  });

  test('currencies are never added together', async () => {
    const {app} = await readyPhone({trip: null});
    expect(await app.reports.period('day', DAY)).toMatchObject([
      {currency: PESO, trips: []},
    ]);
    await runTrip(app, 1);
    await switchToDollars(app);
    await runTrip(app, 2);
    const reports = await app.reports.period('day', DAY);
    expect(reports.map(report => shownIn(report, 'summary').Sales)).toEqual([
      '₱17.00',
      '$34.00',
    ]);
    expect(await app.reports.cashUps(DAY)).toMatchObject([
      {toHandIn: 1700},
      {toHandIn: 3400},
    ]);
  });

  test("a day's report lists only the trips in its currency", async () => {
    const {app} = await readyPhone({trip: null});
    const pesoTrip = await runTrip(app, 1);
    await switchToDollars(app);
    const dollarTrip = await runTrip(app, 2);
    expect(await app.reports.period('day', DAY)).toMatchObject([
      {trips: [{trip: {id: pesoTrip.id}}]},
      {trips: [{trip: {id: dollarTrip.id}}]},
    ]);
  });

  test('a month keeps currencies apart, in closed and open trips', async () => {
    const {app} = await readyPhone({trip: null});
    await runTrip(app, 1);
    await switchToDollars(app);
    await runTrip(app, 2);
    await app.trips.start(NEXT_TRIP);
    await app.selling.sellForCash(draftOf(1, 4));
    const reports = await app.reports.period('month', DAY);
    expect(reports.map(report => shownIn(report, 'summary').Sales)).toEqual([
      '₱17.00',
      '$51.00',
    ]);
  });

  test.each(['day', 'month'])(
    'a trip that ends while its %s is read counts once',
    async kind => {
      const {phone, app} = await readyPhone();
      await app.selling.sellForCash(draftOf(1, 4));
      await app.printing.idle();
      const {storage} = phone.disk;
      jest.spyOn(storage, 'getMany').mockImplementationOnce(async keys => {
        await app.trips.end();
        return storage.getMany(keys);
      });
      const [report] = await app.reports.period(kind, DAY);
      expect(app.reports.liveTrip()).toBeNull();
      expect(report.totals.sales.amount).toBe(1700);
    },
  );

  test('no ticket is read', async () => {
    const {phone, app} = await readyPhone({trip: null});
    const {id} = await runTrip(app, 1);
    await app.printing.idle();
    const reads = jest.spyOn(phone.disk.storage, 'getMany');
    await app.reports.period('month', DAY);
    await app.reports.trip(id);
    await app.reports.cashUps(DAY);
    await app.reports.recentTrips(5);
    const kinds = new Set(
      reads.mock.calls.flat(2).map(key => key.split(':')[0]),
    );
    expect([...kinds].sort()).toEqual([
      'book',
      'day',
      'daySales',
      'itineraries',
      'register',
      'trips',
    ]);
  });
});

test('trips and the audit trail come in pages, newest first', async () => {
  const {app} = await readyPhone({trip: null});
  for (const adults of [1, 2, 3]) {
    await runTrip(app, adults);
  }
  expect(await app.reports.recentTrips(2, 1)).toMatchObject({
    total: 3,
    items: [{totals: {passengers: 2}}, {totals: {passengers: 1}}],
  });
  for (const serial of [1, 2, 3]) {
    await app.selling.voidTicket(
      `${app.ledger.head().device.id}-${serial}`,
      'Test run',
    );
  }
  expect(await app.reports.auditTrail(2)).toMatchObject({
    total: 3,
    items: [{kind: 'void', details: {serial: 3}}, {details: {serial: 2}}],
  });
});

test("deleting a route does not change its closed trip's report", async () => {
  const {phone, app} = await readyPhone({trip: null, printer: null});
  const trip = await runTrip(app, 2);
  const expected = await app.reports.trip(trip.id);
  await app.editing.deleteRoute(trip.routeId);
  const relaunched = await phone.launch();
  expect(await relaunched.reports.trip(trip.id)).toEqual(expected);
});

describe('cash-up', () => {
  test('prints as a waybill', async () => {
    const {phone, app} = await readyPhone();
    const [adult, child] = await app.selling.sellForCash(
      draftOf(1, 4, {adult: 10, child: 1}),
    );
    await app.printing.idle();
    await app.selling.voidTicket(child.id, 'Infant');
    await app.printing.reprint(adult.id);
    phone.printer.setMode('off');
    await app.selling.sellForCash(draftOf(1, 2));
    await app.printing.idle();
    phone.printer.setMode('on');
    await app.expenses.add({typeId: 'toll', amount: 4500, note: ''});
    await app.trips.end();

    const [{id}] = await app.reports.cashUps(DAY);
    const paper = await printed(
      phone,
      app,
      await app.reports.countCash(id, 13000),
    );
    expect(paper.replace(/ +/g, ' ').split('\n')).toEqual(
      expect.arrayContaining([
        'Waybill',
        'Staff Ana Reyes',
        'Serials #1-3',
        'Cash sales P183.00',
        'Expenses P45.00',
        'Cash to hand in P138.00',
        'Counted P130.00',
        'Short P8.00',
        'Voids 1',
        'Duplicates 1',
        'Unprinted 1',
        'Received by ________________',
      ]),
    );
  });

  test('a sale after the count outdates it, and counting again is a new revision', async () => {
    const {app} = await readyPhone();
    await app.selling.sellForCash(draftOf(1, 4));
    const [{id}] = await app.reports.cashUps(DAY);
    await expect(app.reports.countCash(id, -1)).rejects.toThrow('counted');
    await app.reports.countCash(id, 1700);
    await app.trips.end();
    await runTrip(app, 1);
    const [stale] = await app.reports.cashUps(DAY);
    expect(stale).toMatchObject({id, outdated: true, toHandIn: 3400});
    expect(shownIn(stale, 'count')).toMatchObject({
      'Due at that time': '₱17.00',
      Balanced: '₱0.00',
    });

    await app.reports.countCash(id, 3500);
    const [fresh] = await app.reports.cashUps(DAY);
    expect(fresh).toMatchObject({outdated: false, count: {rev: 2}});
    expect(shownIn(fresh, 'count')).toMatchObject({
      'Times counted': '2',
      Over: '₱1.00',
    });
  });

  test("omits the serials of another conductor's trip", async () => {
    const {app} = await readyPhone({trip: null});
    for (const staffName of ['Ana', 'Ana', 'Ben', 'Ana']) {
      await app.session.signInByName(staffName);
      await runTrip(app, 1);
    }
    const cashUps = await app.reports.cashUps(DAY);
    expect(cashUps.map(cashUp => shownIn(cashUp, 'facts').Serials)).toEqual([
      '#1-2, #4',
      '#3',
    ]);
  });

  test('goes only to the operator whose trips it covers', async () => {
    const {app} = await readyPhone({trip: null});
    await runTrip(app, 1);
    for (const [operatorId, adults] of [
      ['acme', 2],
      ['bolt', 3],
    ]) {
      await app.catalog.changeOwner({
        mode: 'linked',
        operatorId,
        apiUrl: null,
        homeCurrency: PESO,
      });
      await app.ledger.transact(tx =>
        tx.updateHead({
          staff: {id: 'ana', name: 'Ana Reyes', role: 'conductor', operatorId},
        }),
      );
      await app.catalog.revise(() => ({fields: {}, routes: [testRoute()]}));
      await runTrip(app, adults);
    }
    const cashUps = await app.reports.cashUps(DAY);
    expect(cashUps).toHaveLength(3);
    for (const {id, toHandIn} of cashUps) {
      await app.reports.countCash(id, toHandIn);
    }
    const sentTo = async operatorId =>
      (await app.ledger.outbox.nextBatch(operatorId, 100)).records.cashUps;
    expect(await sentTo('acme')).toMatchObject([{cashSales: 3400}]);
    expect(await sentTo('bolt')).toMatchObject([{cashSales: 5100}]);
  });
});
