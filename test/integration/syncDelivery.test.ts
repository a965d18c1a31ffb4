import {getSales, listTrips} from '@farestub/core/api/reports';
import {createFleet} from '../support/fleet';
import {linkedBus, refusedWith} from '../support/linkedBus';
import {PESO, testRoute} from '../support/routes';
import {serverForSuite} from '../support/serverSuite';
import {faithfully} from '../support/wire';

const server = serverForSuite();

const onTrip = async (tickets = 0) => {
  const bus = await linkedBus(server);
  const trip = await bus.startTrip();
  if (tickets > 0) {
    await bus.sell(tickets);
  }
  return {bus, trip, app: bus.app, wire: bus.wire};
};

describe('phone and server end equal', () => {
  test('when an answer is lost and the batch is replayed', async () => {
    const {bus, app, wire, trip} = await onTrip(5);
    wire.carry = call =>
      call
        .deliver()
        .then(() => Promise.reject(new TypeError('Network request failed')));
    await refusedWith(app.sync.now(), 'apiUnreachable');
    expect(bus.standing()).toBe('failing');
    wire.carry = call => call.deliver().then(() => call.deliver());
    await app.sync.now();
    await bus.expectEqualOnServer(trip.id);
    expect((await bus.fleet.tickets(trip)).total).toBe(5);
  });

  test('when an old batch arrives after a newer one', async () => {
    const {bus, app, wire, trip} = await onTrip(3);
    wire.carry = () => Promise.reject(new TypeError('Network request failed'));
    await refusedWith(app.sync.now(), 'apiUnreachable');
    const delayed = wire.calls.at(-1);
    wire.carry = faithfully;
    await app.selling.voidTicket(bus.ticketId(2), 'Wrong stop');
    await app.trips.end();
    await app.sync.now();
    expect((await delayed.deliver()).status).toBe(200);
    await bus.expectEqualOnServer(trip.id);
  });

  test('when each answer covers only half of its batch', async () => {
    const {bus, app, wire, trip} = await onTrip(16);
    wire.carry = ({body, deliver}) =>
      deliver({
        ...body,
        tickets: body.tickets.filter((_, index) => index % 2 === 0),
      });
    await app.sync.now();
    await bus.expectEqualOnServer(trip.id);
    expect(wire.calls.slice(1).map(({body}) => body.tickets.length)).toEqual([
      16, 8, 4, 2, 1,
    ]);
  });

  test('when a ticket is voided while its batch is on the way', async () => {
    const {bus, app, wire, trip} = await onTrip(2);
    wire.carry = async call => {
      wire.carry = faithfully;
      await app.selling.voidTicket(bus.ticketId(1), 'Wrong stop');
      return call.deliver();
    };
    await app.sync.now();
    expect(bus.standing()).toBe('waiting');
    await wire.wait(40_000);
    await bus.expectEqualOnServer(trip.id);
  });

  test('after an expense is edited and another deleted', async () => {
    const {bus, app, trip} = await onTrip(1);
    const fuel = await app.expenses.add({
      typeId: 'fuel',
      amount: 50_000,
      note: '',
    });
    const toll = await app.expenses.add({
      typeId: 'toll',
      amount: 4500,
      note: '',
    });
    await app.sync.now();
    await app.expenses.edit(fuel.id, {
      typeId: 'fuel',
      amount: 55_000,
      note: 'Full tank',
    });
    await app.expenses.remove(toll.id);
    await app.sync.now();
    await bus.expectEqualOnServer(trip.id);
    expect((await bus.fleet.trip(trip)).totals.expenses).toBe(55_000);
  });

  test('after a reinstall sells serial 1 again', async () => {
    const {bus, app, trip} = await onTrip(1);
    await app.sync.now();
    const reinstalled = await linkedBus(server, bus.fleet);
    const next = await reinstalled.startTrip();
    expect((await reinstalled.sell()).serial).toBe(1);
    await reinstalled.app.sync.now();
    await bus.expectEqualOnServer(trip.id);
    await reinstalled.expectEqualOnServer(next.id);
  });

  test('when the connection returns while Force sync is pressed', async () => {
    const {bus, app, wire, trip} = await onTrip();
    bus.phone.setOnline(false);
    await bus.sell(20);
    bus.phone.setOnline(true);
    await Promise.all([app.sync.now(), app.sync.now(), wire.wait(5000)]);
    await bus.expectEqualOnServer(trip.id);
    expect(wire.calls.flatMap(({body}) => body.tickets ?? [])).toHaveLength(20);
  });

  test('through a proxy that refuses large bodies with a page of its own', async () => {
    const {bus, app, wire, trip} = await onTrip(100);
    wire.carry = call =>
      call.body.tickets?.length > 40
        ? new Response('<h1>Too large</h1>', {status: 413})
        : call.deliver();
    await app.sync.now();
    await bus.expectEqualOnServer(trip.id);
  });

  test('over a connection too weak for a large batch', async () => {
    const {bus, wire, trip} = await onTrip(150);
    wire.carry = call =>
      call.body.tickets?.length > 100 ? 'hang' : call.deliver();
    await wire.wait(240_000);
    await bus.expectEqualOnServer(trip.id);
  });
});

test('a trip is synced once it is closed and acknowledged, and again after a later void', async () => {
  const {bus, app, trip} = await onTrip(2);
  const status = async () => (await app.ledger.trip(trip.id)).trip.status;
  await app.sync.now();
  expect(await status()).toBe('open');
  await app.trips.end();
  expect(await status()).toBe('closed');
  await app.sync.now();
  expect(await status()).toBe('synced');

  await app.selling.voidTicket(bus.ticketId(1), 'Sold twice');
  expect(await status()).toBe('closed');
  await app.sync.now();
  expect(await status()).toBe('synced');
  await bus.expectEqualOnServer(trip.id);
  expect((await bus.fleet.trip(trip)).totals.sales.amount).toBe(1700);
});

test('10,000 waiting tickets outlive a restart and all go up', async () => {
  const {bus, wire, trip} = await onTrip();
  bus.phone.setOnline(false);
  await bus.sell(10_000);
  await bus.relaunch();
  expect(bus.view().awaitingSync).toBe(10_002);
  expect(bus.standing()).toBe('offline');
  bus.phone.setOnline(true);
  await wire.wait(2000);
  expect(bus.standing()).toBe('synced');
  expect((await bus.fleet.tickets(trip)).total).toBe(10_000);
  expect((await bus.fleet.trip(trip)).totals.sales.amount).toBe(17_000_000);
}, 180_000);

test('an invalid record 2 of 100 is shown with its reason and holds up no other', async () => {
  const {bus, app, wire, trip} = await onTrip(100);
  wire.carry = ({body, deliver}) =>
    deliver({
      ...body,
      tickets: body.tickets.with(1, {...body.tickets[1], qty: 0}),
    });
  await app.trips.end();
  await app.sync.now();
  expect((await bus.fleet.tickets(trip)).total).toBe(99);

  await bus.relaunch();
  expect(bus.standing()).toBe('refused');
  expect(await bus.app.sync.refused()).toMatchObject([
    {
      kind: 'tickets',
      record: {serial: 2},
      trip: {status: 'closed'},
      reason: expect.stringContaining('qty'),
    },
  ]);
  wire.carry = faithfully;
  await bus.app.sync.retryRefused();
  await bus.expectEqualOnServer(trip.id);
  expect((await bus.app.ledger.trip(trip.id)).trip.status).toBe('synced');
});

test('a sale at 06:00 in UTC+8 counts on that local day, on the phone and on the server', async () => {
  const {bus, app} = await onTrip();
  expect((await bus.sell()).issuedAt).toMatch(/^2027-03-09T22:/);
  await app.sync.now();
  for (const [day, amount] of [
    ['2027-03-09', 0],
    ['2027-03-10', 1700],
  ] as const) {
    const [onPhone] = await app.reports.period('day', day);
    const {reports} = await bus.fleet.asAdmin(getSales, {
      query: {from: day, to: day},
    });
    expect(onPhone.totals.sales.amount).toBe(amount);
    expect(reports[0]?.totals.sales.amount ?? 0).toBe(amount);
  }
});

test('records go only to the operator they were sold for, and standalone ones nowhere', async () => {
  const {bus, app, wire, trip} = await onTrip(2);
  const other = await createFleet(server);
  const tripsOf = async fleet =>
    (
      await fleet.asAdmin(listTrips, {query: {from: trip.day, to: trip.day}})
    ).items.map(({id}) => id);
  await app.trips.end();

  await app.session.goStandalone(PESO);
  wire.calls.length = 0;
  await app.session.signInByName('Ben');
  await app.editing.saveRoutes([testRoute()]);
  await bus.startTrip();
  await bus.sell();
  await app.trips.end();
  await app.sync.now();
  await refusedWith(app.pin.requestCode(), 'notLinked');
  await app.session.signOut();
  bus.push.emit({configVersion: 99});
  await wire.wait(600_000);
  expect(wire.calls).toEqual([]);

  await app.session.link(server.url, other.staff.credentials);
  await app.sync.now();
  expect(await tripsOf(other)).toEqual([]);

  await app.session.link(server.url, bus.credentials);
  await app.sync.now();
  expect(await tripsOf(bus.fleet)).toEqual([trip.id]);
  await bus.expectEqualOnServer(trip.id);
});
