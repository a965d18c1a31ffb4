import {loadOf} from '@farestub/core/reports';
import {readyPhone} from '../../test/support/phone';
import {draftOf, testRoute} from '../../test/support/routes';
import {acceptClock} from './ledger/clockWatch';
import {settle} from '../../test/support/virtualClock';
import {keys} from './ledger/layout';

const DAY_MS = 86_400_000;
const pass = changes => ({
  id: changes.number.replace(/\W/g, ''),
  kind: 'monthly',
  allRoutes: false,
  routeIds: ['route-1'],
  validFrom: '2027-03-10',
  validTo: '2027-03-10',
  holderNote: '',
  ...changes,
});
const refused = (promise, code) =>
  expect(promise).rejects.toMatchObject({code});
const auditKinds = async app =>
  (await app.ledger.newest('audits', 10)).map(entry => entry.kind);

test('a sale takes a serial for each line, and a relaunch resumes with the next', async () => {
  const {phone, app} = await readyPhone();
  const first = await app.selling.sellForCash(
    draftOf(1, 4, {adult: 2, child: 1}),
  );
  expect(first).toMatchObject([
    {serial: 1, saleId: 1, amount: 3400},
    {serial: 2, saleId: 1, amount: 1400},
  ]);
  const again = await phone.launch();
  expect(await again.selling.sellForCash(draftOf(1, 2))).toMatchObject([
    {serial: 3, tripId: first[0].tripId},
  ]);
});

test('sales made at once get serials with no gap and no repeat', async () => {
  const {app} = await readyPhone();
  const sales = await Promise.all(
    Array.from({length: 30}, () => app.selling.sellForCash(draftOf(1, 2))),
  );
  expect(sales.map(([ticket]) => ticket.serial)).toEqual(
    sales.map((_, index) => index + 1),
  );
});

test.each([
  ['forward', [1, 2, 3, 4]],
  ['reverse', [4, 3, 2, 1]],
])(
  'a %s trip counts passengers but not luggage, and locks passed stages',
  async (direction, [a, b, c, d]) => {
    const {app} = await readyPhone({trip: {direction}});
    await app.selling.sellForCash(draftOf(a, c, {adult: 3, luggage: 2}));
    await app.selling.sellForCash(draftOf(a, d, {child: 2}));
    await app.trips.advanceTo(c);
    await app.trips.advanceTo(b);
    const {trip, book} = app.ledger.view().open;
    expect(loadOf(trip, book.figures)).toEqual({onBoard: 2, dropped: 3});
    await refused(app.selling.sellForCash(draftOf(b, d)), 'stageLocked');

    await app.trips.resetLock();
    expect(await app.selling.sellForCash(draftOf(a, d))).toMatchObject([
      {amount: 1700},
    ]);
    await app.trips.moveBackTo(b);
    await refused(app.selling.sellForCash(draftOf(a, d)), 'stageLocked');
    expect(await auditKinds(app)).toEqual(['stageBack', 'lockReset']);
  },
);

test('a trip keeps the fares that it started with', async () => {
  const {phone, app} = await readyPhone();
  await app.catalog.revise(({settings}) => ({
    fields: {settings: {...settings, rules: []}},
    routes: [testRoute({baseFare: 9900})],
  }));
  const again = await phone.launch();
  expect(
    await again.selling.sellForCash(draftOf(1, 4, {child: 1})),
  ).toMatchObject([{amount: 1400}]);
  const ended = await again.trips.end();
  await again.trips.start(ended);
  expect(await again.selling.sellForCash(draftOf(1, 2))).toMatchObject([
    {amount: 9900},
  ]);
});

test('a pass covers one rider once a trip, on its days and routes, until its ticket is voided', async () => {
  const {app} = await readyPhone({
    passes: [
      pass({number: 'MP-001'}),
      pass({number: 'OLD', validFrom: '2027-03-01', validTo: '2027-03-09'}),
      pass({number: 'SOON', validFrom: '2027-03-11', validTo: '2027-03-12'}),
      pass({number: 'NONE', routeIds: []}),
      pass({number: 'ALL', routeIds: [], allRoutes: true}),
    ],
  });
  const ride = (...numbers) =>
    app.selling.sellForCash(draftOf(1, 2, {}, numbers));
  await refused(ride('OLD'), 'passExpired');
  await refused(ride('SOON'), 'passNotYetValid');
  await refused(ride('NONE'), 'passWrongRoute');
  await refused(ride('X'), 'passUnknown');
  await refused(ride('ALL', 'all'), 'passUsed');

  const [ticket] = await ride('mp 001', 'ALL');
  expect(ticket).toMatchObject({
    serial: 1,
    amount: 0,
    payment: 'pass',
    paymentRef: 'MP-001',
  });
  await refused(ride('MP001'), 'passUsed');
  await app.selling.voidTicket(ticket.id, 'Wrong stop');
  expect(await ride('MP001')).toMatchObject([{serial: 3}]);
});

test('a mistake changes no total, and a void after the trip has closed changes its day', async () => {
  const {app} = await readyPhone();
  const [ticket] = await app.selling.sellForCash(draftOf(1, 4));
  await app.selling.sellForCash(draftOf(1, 2));
  await app.selling.markMistake(ticket.id, 'Wrong stop');
  await app.trips.end();
  const totals = async () =>
    (await app.ledger.read(keys.day('2027-03-10'))).trips[0].totals;
  expect(await totals()).toMatchObject({sales: {amount: 3000}, mistakes: 1});

  await app.selling.voidTicket(ticket.id, 'Refunded');
  expect(await totals()).toMatchObject({
    sales: {amount: 1300, tickets: 1},
    voids: [{serial: 1, amount: 1700, reason: 'Refunded'}],
  });
  await refused(app.selling.voidTicket(ticket.id, 'Again'), 'ticketVoided');
});

test('a clock set back is recorded, revives no pass and blocks no sale', async () => {
  const {phone, app} = await readyPhone({
    passes: [
      pass({number: 'OLD', validFrom: '2027-03-01', validTo: '2027-03-09'}),
    ],
  });
  phone.clock.jump(-3 * DAY_MS);
  await app.selling.sellForCash(draftOf(1, 2));
  await app.selling.sellForCash(draftOf(1, 2));
  await refused(app.selling.checkPass('OLD'), 'passExpired');
  expect([app.ledger.view().clockBehind, await auditKinds(app)]).toEqual([
    true,
    ['clockJump'],
  ]);

  await app.ledger.transact(acceptClock);
  expect(app.ledger.view().clockBehind).toBe(false);
  expect(await app.selling.checkPass('OLD')).toMatchObject({number: 'OLD'});
});

test('a pass that expired since the last sale stays expired after the clock is set back', async () => {
  const {phone, app} = await readyPhone({passes: [pass({number: 'M1'})]});
  phone.clock.jump(DAY_MS);
  await refused(app.selling.checkPass('M1'), 'passExpired');
  phone.clock.jump(-DAY_MS);
  const relaunched = await phone.launch();
  await refused(relaunched.selling.checkPass('M1'), 'passExpired');
});

test('a pass used on one trip is accepted on the next', async () => {
  const {app} = await readyPhone({passes: [pass({number: 'M1'})]});
  await app.selling.sellForCash(draftOf(1, 2, {}, ['M1']));
  await app.trips.start(await app.trips.end());
  expect(
    await app.selling.sellForCash(draftOf(1, 2, {}, ['M1'])),
  ).toMatchObject([{serial: 2, payment: 'pass'}]);
});

test('the first sale after a launch reads nothing from storage', async () => {
  const {phone} = await readyPhone({operatorId: 'acme'});
  phone.setOnline(false);
  phone.kill();
  const app = await phone.launch();
  await settle();
  const getMany = jest.spyOn(phone.disk.storage, 'getMany');
  await app.selling.sellForCash(draftOf(1, 4));
  expect(getMany.mock.calls).toEqual([]);
});
