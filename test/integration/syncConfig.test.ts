import {linkedBus, refusedWith} from '../support/linkedBus';
import {testRoute} from '../support/routes';
import {serverForSuite} from '../support/serverSuite';

const server = serverForSuite();

const DEARER = testRoute({baseFare: 1500});
const versionOf = bus => bus.app.catalog.edition().configVersion;

test('a push brings a new configuration at once; without one, the next round does', async () => {
  const bus = await linkedBus(server);
  await bus.wire.wait(2000);
  const pushed = await bus.fleet.publish(DEARER);
  await bus.wire.wait(2000);
  expect(versionOf(bus)).toBeLessThan(pushed);
  bus.push.emit({configVersion: pushed});
  await bus.wire.wait(2000);
  expect(versionOf(bus)).toBe(pushed);
  expect((await bus.asListed()).configVersion).toBe(pushed);

  const unannounced = await bus.fleet.publish(testRoute());
  await bus.wire.wait(40_000);
  expect(versionOf(bus)).toBe(unannounced);
});

test('sign-in brings the latest configuration', async () => {
  const bus = await linkedBus(server);
  await bus.app.session.signOut();
  const latest = await bus.fleet.publish(DEARER);
  await bus.app.session.signIn(bus.credentials);
  expect(versionOf(bus)).toBe(latest);
});

test('a fare change waits for the open trip to end, also over a restart', async () => {
  const bus = await linkedBus(server);
  await bus.startTrip();
  const latest = await bus.fleet.publish(DEARER);
  await bus.app.sync.now();
  await bus.relaunch();
  expect(versionOf(bus)).toBe(latest);
  expect((await bus.sell()).amount).toBe(1700);

  await bus.app.trips.end();
  await bus.startTrip();
  expect((await bus.sell()).amount).toBe(1900);
  await bus.app.sync.now();
  expect(await bus.fleet.flags({kind: 'fareMismatch'})).toEqual([]);
});

test('local edits raise no version, are reported, and are replaced by the next version', async () => {
  const bus = await linkedBus(server);
  const {app, fleet} = bus;
  await app.editing.saveRoutes([testRoute({baseFare: 100})]);
  await app.editing.saveRoutes([
    testRoute({id: 'own', code: 'X1', name: 'Own'}),
  ]);
  await app.sync.now();
  expect(versionOf(bus)).toBe(fleet.configVersion);
  expect((await app.catalog.route('route-1')).baseFare).toBe(100);
  expect(await fleet.flags({kind: 'localEdit'})).toHaveLength(2);

  await fleet.publish(testRoute({id: 'route-2', code: 'R2'}));
  await app.session.signOut();
  await app.session.signIn(bus.credentials);
  expect((await app.catalog.route('route-1')).baseFare).toBe(1300);
  expect((await app.catalog.routes()).map(({code}) => code).sort()).toEqual([
    'R1',
    'R2',
  ]);
});

test('a record that the server never answers for does not keep a configuration away', async () => {
  const bus = await linkedBus(server);
  await bus.startTrip();
  await bus.sell();
  const latest = await bus.fleet.publish(DEARER);
  bus.wire.carry = ({body, deliver}) => deliver(body && {...body, tickets: []});
  await refusedWith(bus.app.sync.now(), 'syncUnanswered');
  expect(versionOf(bus)).toBe(latest);
  expect(bus.view().awaitingSync).toBe(1);
});
