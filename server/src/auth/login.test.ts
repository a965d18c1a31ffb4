import {listFlags} from '@farestub/core/api/flags';
import {saveRoute} from '@farestub/core/api/network';
import {
  listDevices,
  updateDevice,
  updateStaff,
} from '@farestub/core/api/people';
import {getConfig, login, logout} from '@farestub/core/api/phone';
import {sync} from '@farestub/core/api/sync';
import {allRows} from '../../../test/support/database';
import {aBatch} from '../../../test/support/records';
import {testRoute} from '../../../test/support/routes';
import {startServer} from '../../../test/support/server';
import {outcomeOf, serverForSuite} from '../../../test/support/serverSuite';
import {throttles} from './schema';
import {sweepExpired} from './sweep';

const DAY_MS = 86_400_000;
const DEVICE = {id: 'PHONE0001', model: 'Galaxy A15', appVersion: '1.0.0'};

const server = serverForSuite({settings: {trustProxy: 1}});
let operator, staff;

beforeEach(async () => {
  operator = await server.createOperator();
  staff = await server.createStaff(operator, {staffId: 'C-101'});
});

const bodyOf = ({token, ...changes} = {}) => ({
  ...staff.credentials,
  device: {...DEVICE, token},
  ...changes,
});
const signIn = (changes?, through = server) =>
  through.call(login, {body: bodyOf(changes)});
const pull = token => outcomeOf(server.call(getConfig, {}, token));
const asAdmin = (endpoint, request = {}) =>
  server.call(endpoint, request, operator.adminToken);
const editStaff = body => asAdmin(updateStaff, {params: {id: staff.id}, body});
const times = (count, make) =>
  Promise.all(Array.from({length: count}, (_, index) => make(index)));

describe('signing in', () => {
  it('gives tokens, the staff record and the configuration', async () => {
    await asAdmin(saveRoute, {body: {route: testRoute(), version: null}});
    const session = await signIn();
    expect(session).toMatchObject({
      staff: {id: staff.id, name: 'Ana Reyes', operatorId: operator.id},
      config: {
        since: 0,
        operator: {code: operator.code},
        routes: [{code: 'R1'}],
      },
    });
    expect([
      await pull(session.token),
      await pull(session.deviceToken),
    ]).toEqual(['ok', 'ok']);

    const {configVersion} = session.config;
    const held = {operatorId: operator.id, configVersion};
    expect((await signIn({held})).config.routes).toEqual([]);
    expect(
      (await signIn({held: {...held, operatorId: 'other'}})).config.routes,
    ).toHaveLength(1);
    expect((await signIn({deferConfig: true})).config).toMatchObject({
      configVersion: 0,
      operator: {id: operator.id},
      routes: [],
    });
  });

  it('matches codes whatever their case, spaces and dashes, but not passwords', async () => {
    const operatorCode = ` ${operator.code.toLowerCase()} `;
    expect(await outcomeOf(signIn({operatorCode, staffId: 'c 101'}))).toBe(
      'ok',
    );
    const password = staff.credentials.password.toUpperCase();
    for (const wrong of [
      {password},
      {staffId: 'C102'},
      {operatorCode: 'NONE'},
    ]) {
      expect(await outcomeOf(signIn(wrong))).toBe('401 badCredentials');
    }
  });

  it('takes an accent however the keyboard composed it', async () => {
    await editStaff({password: 'Para\u00F1aque 1'});
    expect(await outcomeOf(signIn({password: 'Paran\u0303aque 1'}))).toBe('ok');
  });

  it('stores no password or token', async () => {
    const {token, deviceToken} = await signIn();
    const stored = (await allRows(server.db)).join();
    for (const secret of [
      token,
      deviceToken,
      operator.adminToken,
      staff.credentials.password,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe('the device token keeps the queue going', () => {
  it('after sign-out', async () => {
    const {token, deviceToken} = await signIn();
    await server.call(logout, {}, token);
    expect([await pull(token), await pull(deviceToken)]).toEqual([
      '401 unauthenticated',
      'ok',
    ]);
  });

  it('after a dismissal, which the phone is told of', async () => {
    const {token, deviceToken, config} = await signIn();
    await editStaff({active: false});
    expect(await pull(token)).toBe('403 staffDismissed');
    expect(await outcomeOf(signIn())).toBe('403 staffDismissed');
    expect(await outcomeOf(signIn({password: 'wrong'}))).toBe(
      '401 badCredentials',
    );
    const changes = await server.call(
      getConfig,
      {query: {since: config.configVersion}},
      deviceToken,
    );
    expect(changes.staff).toEqual([
      {id: staff.id, active: false, credentialVersion: 1},
    ]);

    await editStaff({active: true});
    expect([await pull(token), await outcomeOf(signIn())]).toEqual([
      '401 unauthenticated',
      'ok',
    ]);
  });

  it('after a new password, which ends the sessions', async () => {
    const {token, deviceToken} = await signIn();
    await editStaff({password: 'another password'});
    expect(await pull(token)).toBe('401 unauthenticated');
    expect(await outcomeOf(signIn())).toBe('401 badCredentials');
    expect((await server.call(getConfig, {}, deviceToken)).staff).toEqual([
      {id: staff.id, active: true, credentialVersion: 2},
    ]);
  });

  it('for 400 days after the last sign-in', async () => {
    const {token, deviceToken} = await signIn();
    server.clock.advance(399 * DAY_MS);
    expect(await pull(token)).toBe('401 unauthenticated');
    await signIn({token: deviceToken});
    server.clock.advance(399 * DAY_MS);
    await sweepExpired(server.deps);
    expect(
      (await allRows(server.db)).filter(row => row.startsWith('tokens')),
    ).toHaveLength(1);
    expect(await pull(deviceToken)).toBe('ok');
    server.clock.advance(2 * DAY_MS);
    expect(await pull(deviceToken)).toBe('401 unauthenticated');
    server.clock.advance(-800 * DAY_MS);
  });
});

describe("a phone's identity", () => {
  const relinks = async () =>
    (await asAdmin(listFlags, {query: {kind: 'deviceRelinked'}})).items;

  it('raises no alarm when a first answer is lost, or the phone shows its token', async () => {
    await signIn();
    const {deviceToken} = await signIn();
    await server.call(sync, {body: aBatch({})}, deviceToken);
    expect((await signIn({token: deviceToken})).deviceToken).toBe(deviceToken);
    expect(await relinks()).toEqual([]);
  });

  it('is flagged when another phone claims it, and the first goes on', async () => {
    const {deviceToken} = await signIn();
    await server.call(sync, {body: aBatch({})}, deviceToken);
    const other = await server.linkDevice(operator);
    const claimed = await signIn({token: other.deviceToken});
    expect([deviceToken, other.deviceToken]).not.toContain(claimed.deviceToken);
    expect(await relinks()).toMatchObject([{deviceId: DEVICE.id}]);
    expect(await pull(deviceToken)).toBe('ok');
  });

  it('is its own at each operator', async () => {
    const {deviceToken} = await signIn();
    const rival = await server.createOperator();
    await server.linkDevice(rival, {id: DEVICE.id});
    await server.call(
      updateDevice,
      {params: DEVICE, body: {revoked: true}},
      rival.adminToken,
    );
    expect(await pull(deviceToken)).toBe('ok');
  });

  it('stays revoked until an administrator restores it', async () => {
    const {token, deviceToken} = await signIn();
    await asAdmin(updateDevice, {params: DEVICE, body: {revoked: true}});
    expect([
      await outcomeOf(signIn()),
      await outcomeOf(signIn({token: deviceToken})),
      await pull(token),
      await pull(deviceToken),
    ]).toEqual(Array(4).fill('403 deviceRevoked'));
    expect((await asAdmin(listDevices)).counts.revoked).toBe(1);
    await asAdmin(updateDevice, {params: DEVICE, body: {revoked: false}});
    expect(await pull(deviceToken)).toBe('ok');
  });
});

describe('throttling', () => {
  const from = (address, changes?) =>
    fetch(server.url + login.path, {
      method: 'POST',
      headers: {'x-forwarded-for': address},
      body: JSON.stringify(bodyOf(changes)),
    });

  it('answers ten wrong passwords, even when they come together', async () => {
    const outcomes = await times(16, () =>
      outcomeOf(signIn({password: 'wrong'})),
    );
    expect(outcomes.sort()).toEqual([
      ...Array(10).fill('401 badCredentials'),
      ...Array(6).fill('429 throttled'),
    ]);
    const refused = await server.send(login, {body: bodyOf({staffId: 'c101'})});
    expect(refused.status).toBe(429);
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

    const second = await startServer({databaseUrl: server.databaseUrl});
    expect(await outcomeOf(signIn({}, second).finally(second.stop))).toBe(
      '429 throttled',
    );
    await server.db.update(throttles).set({expire: 1});
    expect(await outcomeOf(signIn())).toBe('ok');
  });

  it('lets a depot sign in from one address while one of its people is locked out', async () => {
    await times(12, () => outcomeOf(signIn({password: 'wrong'})));
    const {credentials} = await server.createStaff(operator);
    const outcomes = await times(30, n =>
      outcomeOf(
        signIn({...credentials, device: {...DEVICE, id: `DEPOT000${n}`}}),
      ),
    );
    expect(outcomes).toEqual(Array(30).fill('ok'));
  });

  it("stops guesses from many addresses, without locking out the conductor's phone", async () => {
    const {deviceToken} = await signIn();
    await times(50, n => from(`203.0.113.${n}`, {password: 'wrong'}));
    expect((await from('203.0.113.200')).status).toBe(429);
    expect((await from('203.0.113.1', {token: deviceToken})).status).toBe(200);
  });
});
