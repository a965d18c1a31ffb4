import {readyPhone} from '../../../test/support/phone';
import {PESO} from '../../../test/support/routes';
import {LOCK_MS} from './attempts';

const PIN = '482916';
const refused = (promise, code, details = {}) =>
  expect(promise).rejects.toMatchObject({code, details});

const phoneWithPin = async () => {
  const {phone, app} = await readyPhone({trip: null});
  return {phone, app, recoveryKey: await app.pin.setUp(PIN)};
};

test('the PIN has six digits, and only its hash is kept, in the keychain', async () => {
  const {phone, app} = await phoneWithPin();
  await expect(app.pin.change('12345')).rejects.toThrow('six digits');
  await expect(app.pin.verify(PIN)).resolves.toBeUndefined();
  expect([...phone.disk.values.values()].join()).not.toContain('adminPinHash');
  expect(phone.disk.secretValues.get('pin.hash.standalone')).not.toContain(PIN);
});

test('three wrong tries lock for 60 s, which no restart or clock change shortens', async () => {
  const {phone, app} = await phoneWithPin();
  await phone.clock.advance(5 * LOCK_MS);
  await refused(app.pin.verify('000000'), 'pinWrong', {count: 2});
  await refused(
    (await phone.launch()).pin.recover('WRONG', PIN),
    'recoveryKeyWrong',
    {count: 1},
  );
  await refused((await phone.launch()).pin.verify('000000'), 'pinLocked', {
    seconds: 60,
  });

  phone.clock.jump(3_600_000);
  const again = await phone.launch();
  await phone.clock.advance(LOCK_MS - 1000);
  await refused(again.pin.verify(PIN), 'pinLocked', {seconds: 1});
  await phone.clock.advance(2000);
  expect(await (await phone.launch()).pin.lockedForMs()).toBe(0);
});

test('the same PIN is hashed with a new salt each time', async () => {
  const {phone, app} = await phoneWithPin();
  const readHash = () => phone.disk.secretValues.get('pin.hash.standalone');
  const firstHash = readHash();
  await app.pin.change(PIN);
  expect(readHash()).not.toBe(firstHash);
});

test('the lockout is timed from the third wrong PIN, not from the launch', async () => {
  const {phone, app} = await phoneWithPin();
  await phone.clock.advance(5 * LOCK_MS);
  await refused(app.pin.verify('000000'), 'pinWrong');
  await refused(app.pin.verify('000000'), 'pinWrong');
  await refused(app.pin.verify('000000'), 'pinLocked');
  expect(await app.pin.lockedForMs()).toBe(60_000);
});

test('the correct PIN resets the failure count', async () => {
  const {app} = await phoneWithPin();
  await refused(app.pin.verify('000000'), 'pinWrong', {count: 2});
  await app.pin.verify(PIN);
  await refused(app.pin.verify('000000'), 'pinWrong', {count: 2});
});

test('a broken keychain is not read as "no PIN"', async () => {
  const {phone, app} = await phoneWithPin();
  phone.disk.keychainBroken = true;
  await refused(app.pin.isSet(), 'keychainFailed');
  await refused(app.pin.verify(PIN), 'keychainFailed');
});

test('the recovery key works once, however it is typed, and erases nothing', async () => {
  const {app, recoveryKey} = await phoneWithPin();
  await app.pin.change('111222');
  const next = await app.pin.recover(
    recoveryKey.toLowerCase().replace(/-/g, ' ').replace(/0/g, 'o'),
    '333444',
  );
  await expect(app.pin.verify('333444')).resolves.toBeUndefined();
  await refused(app.pin.recover(recoveryKey, '555666'), 'recoveryKeyWrong');
  expect(next).not.toBe(recoveryKey);
  expect(await app.catalog.routes()).toHaveLength(1);
});

test('a PIN chosen while standalone opens nothing once the phone is linked', async () => {
  const {app} = await phoneWithPin();
  await app.catalog.changeOwner({
    mode: 'linked',
    operatorId: 'op',
    apiUrl: null,
    homeCurrency: PESO,
  });
  await refused(app.pin.verify(PIN), 'pinNotSet');
  await refused(app.pin.change('111222'), 'pinNotSet');
});
