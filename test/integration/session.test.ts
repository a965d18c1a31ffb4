import {createFleet} from '../support/fleet';
import {linkedBus, refusedWith} from '../support/linkedBus';
import {createTestPhone, readyPhone} from '../support/phone';
import {PESO} from '../support/routes';
import {serverForSuite} from '../support/serverSuite';
import {faithfully, tapWire} from '../support/wire';

const server = serverForSuite();

const NEW_PASSWORD = 'a brand new password';

const signedOut = async () => {
  const bus = await linkedBus(server);
  await bus.app.session.signOut();
  await bus.wire.wait();
  await bus.relaunch();
  const signIn = (changes = {}) =>
    bus.app.session.signIn({...bus.credentials, ...changes});
  return {bus, signIn};
};

describe('cached credentials', () => {
  test('stand in when offline, only with the right password', async () => {
    const {bus, signIn} = await signedOut();
    bus.phone.setOnline(false);
    await refusedWith(signIn({password: 'guess'}), 'cachedPasswordWrong');
    await refusedWith(signIn({staffId: 'NEVER-HERE'}), 'apiUnreachable');
    await refusedWith(signIn({operatorCode: 'OTHER'}), 'operatorDiffers');
    await refusedWith(
      bus.app.session.signInByName('Anyone'),
      'operatorDiffers',
    );
    expect(bus.view().staff).toBeNull();
    expect(
      await signIn({staffId: ` ${bus.credentials.staffId.toLowerCase()} `}),
    ).toBe('cached');
    expect(bus.view().staff.id).toBe(bus.fleet.staff.id);
  });

  test('stand in after 10 s without an answer, only with the right password', async () => {
    const {bus, signIn} = await signedOut();
    bus.wire.carry = () => 'hang';
    await Promise.all([
      refusedWith(signIn({password: 'guess'}), 'cachedPasswordWrong'),
      bus.wire.wait(10_000),
    ]);
    const outcome = signIn();
    await bus.wire.wait(9999);
    expect(bus.view().staff).toBeNull();
    await bus.wire.wait(1);
    expect(await outcome).toBe('cached');
  });

  test('stand in after a 401, until the phone learns of the new password', async () => {
    const {bus, signIn} = await signedOut();
    await bus.changeStaff({password: NEW_PASSWORD});
    await refusedWith(signIn({password: 'guess'}), 'badCredentials');
    expect(await signIn()).toBe('cached');

    await bus.wire.wait(2000);
    await bus.app.session.signOut();
    await refusedWith(signIn(), 'badCredentials');
    expect(await signIn({password: NEW_PASSWORD})).toBe('online');
    await bus.app.session.signOut();
    bus.phone.setOnline(false);
    await refusedWith(signIn(), 'cachedPasswordWrong');
    expect(await signIn({password: NEW_PASSWORD})).toBe('cached');
  });

  test('are erased by a 403 for a dismissal', async () => {
    const {bus, signIn} = await signedOut();
    await bus.changeStaff({active: false});
    await refusedWith(signIn(), 'staffDismissed');
    bus.phone.setOnline(false);
    await refusedWith(signIn(), 'apiUnreachable');
  });

  test('hold no password, and no token is outside the keychain', async () => {
    const bus = await linkedBus(server);
    await bus.app.sync.now();
    const token = bus.wire.calls.at(-1).token.replace('Bearer ', '');
    const stored = [...bus.phone.disk.values.values()].join();
    const secret = [...bus.phone.disk.secretValues.values()].join();
    expect(stored + secret).not.toContain(bus.credentials.password);
    expect(stored).not.toContain(token);
    expect(secret).toContain(token);
  });
});

describe('a dismissal in the configuration', () => {
  test('signs the conductor out and erases their credential', async () => {
    const bus = await linkedBus(server);
    await bus.changeStaff({active: false});
    await bus.app.sync.now();
    expect(bus.view().staff).toBeNull();
    bus.phone.setOnline(false);
    await refusedWith(
      bus.app.session.signIn(bus.credentials),
      'apiUnreachable',
    );
  });

  test.each([
    ['lets the open trip finish first', false],
    ['is undone by reinstating them during the trip', true],
  ])('%s', async (_, reinstated) => {
    const bus = await linkedBus(server);
    const trip = await bus.startTrip();
    for (const active of [false, reinstated]) {
      await bus.changeStaff({active});
      await bus.app.sync.now();
    }
    await bus.sell();
    await bus.app.trips.end();
    expect(bus.view().staff !== null).toBe(reinstated);
    await bus.wire.wait(2000);
    await bus.expectEqualOnServer(trip.id);
  });
});

test('sign-out deletes nothing, and the queue goes up after it', async () => {
  const bus = await linkedBus(server);
  bus.phone.setOnline(false);
  const trip = await bus.startTrip();
  await bus.sell(3);
  await bus.app.trips.end();
  await bus.app.session.signOut();
  await bus.relaunch();
  bus.phone.setOnline(true);
  await bus.wire.wait(2000);
  await bus.expectEqualOnServer(trip.id);
});

test('an open trip keeps its conductor, mode and operator', async () => {
  const bus = await linkedBus(server);
  await bus.startTrip();
  await refusedWith(bus.app.session.signOut(), 'tripOpen');
  await refusedWith(bus.app.session.goStandalone(PESO), 'tripOpen');
  await refusedWith(
    bus.app.session.link(server.url, bus.credentials),
    'tripOpen',
  );
});

test('a revoked phone signs nobody in, keeps its queue, and sends it once restored', async () => {
  const bus = await linkedBus(server);
  const trip = await bus.startTrip();
  await bus.sell(2);
  await bus.app.trips.end();
  await bus.revoke();
  await refusedWith(bus.app.sync.now(), 'deviceRevoked');
  expect(bus.standing()).toBe('revoked');

  await bus.app.session.signOut();
  bus.phone.setOnline(false);
  await refusedWith(bus.app.session.signIn(bus.credentials), 'apiUnreachable');
  bus.phone.setOnline(true);
  await refusedWith(bus.app.session.signIn(bus.credentials), 'deviceRevoked');

  await bus.revoke(false);
  await bus.wire.wait(2000);
  expect(bus.standing()).toBe('synced');
  await bus.expectEqualOnServer(trip.id);
});

test('a phone that has lost its token says so, and a sign-in mends it', async () => {
  const bus = await linkedBus(server);
  bus.phone.disk.secretValues.delete(`token.device.${bus.fleet.operator.id}`);
  await bus.wire.wait(600_000);
  expect(bus.standing()).toBe('expired');
  await bus.app.session.signOut();
  await bus.app.session.signIn(bus.credentials);
  await bus.wire.wait(2000);
  expect(bus.standing()).toBe('synced');
});

test("a change of operator carries over neither the old one's token nor its status", async () => {
  const bus = await linkedBus(server);
  const other = await createFleet(server);
  await bus.app.sync.now();
  await bus.app.session.link(server.url, other.staff.credentials);
  expect(bus.wire.calls.at(-1).body.device.token).toBeUndefined();
  expect(bus.standing()).toBe('checking');

  await bus.app.session.link(server.url, bus.credentials);
  expect(await bus.fleet.flags({kind: 'deviceRelinked'})).toEqual([]);
});

test('a first link that times out changes nothing, and the next leaves the routes to sync', async () => {
  const {staff, operator} = await createFleet(server);
  const phone = createTestPhone();
  const wire = tapWire(phone);
  const app = await phone.launch();
  const link = () =>
    app.session.link(`${server.url}/portal/ `, staff.credentials);
  wire.carry = () => 'hang';
  await Promise.all([refusedWith(link(), 'apiTimeout'), wire.wait(10_000)]);
  expect(app.ledger.view().device.mode).toBeNull();

  wire.carry = faithfully;
  await link();
  expect(app.catalog.edition()).toMatchObject({
    routeCount: 0,
    operator: {code: operator.code},
  });
  await wire.wait(2000);
  expect(app.catalog.edition().routeCount).toBe(1);
});

test('a linked phone sells without a PIN, and sets one only with the mailed code, once', async () => {
  const bus = await linkedBus(server);
  const {pin} = bus.app;
  await bus.startTrip();
  await bus.sell();
  await pin.requestCode();
  const mail = server.mails.at(-1);
  const [code] = /\b\d{6}\b/.exec(mail.text);
  expect(mail.to).toEqual([bus.fleet.operator.admin.email]);

  await refusedWith(
    pin.setWithCode(code === '000000' ? '111111' : '000000', '482916'),
    'codeWrong',
  );
  expect(await pin.isSet()).toBe(false);
  await pin.setWithCode(code, '482916');
  await refusedWith(pin.setWithCode(code, '111222'), 'codeExpired');
  await refusedWith(pin.change('111222'), 'pinNeedsCode');
  await expect(pin.verify('482916')).resolves.toBeUndefined();
  expect((await bus.sell()).serial).toBe(2);
});

test('a standalone name is one person however it is typed, in any script', async () => {
  const {app} = await readyPhone({trip: null});
  const idOf = async name => {
    await app.session.signInByName(name);
    return app.ledger.view().staff.id;
  };
  expect(await idOf(' jose  PENA')).toBe(await idOf('José Peña'));
  expect(await idOf('王明')).not.toBe(await idOf('王昌'));
  // These differ only in the high byte of a letter.
  expect(await idOf('李明')).not.toBe(await idOf('华明'));
});
