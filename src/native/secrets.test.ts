import {keychain} from '../../test/doubles/keychain';
import {createSecrets} from './secrets';

const secrets = createSecrets();

test.each(['', 'Parañaque ₱17', '1:1:'])('keeps %j as it is', async value => {
  await secrets.set('pin', value);
  expect(await secrets.get('pin')).toBe(value);
});

test('each name is its own item, and a missing one is null', async () => {
  await secrets.set('pin', 'a');
  await secrets.set('token', 'b');
  await secrets.remove('pin');
  expect([await secrets.get('pin'), await secrets.get('token')]).toEqual([
    null,
    'b',
  ]);
});

test('a broken keychain never reads as an empty one', async () => {
  keychain.broken = true;
  await expect(secrets.get('pin')).rejects.toThrow('Keystore');
  await expect(secrets.set('pin', 'a')).rejects.toThrow('Keystore');
});

test('an item needs no prompt or StrongBox, and stays on this phone', async () => {
  await secrets.set('pin', 'a');
  const {accessible, storage, accessControl, securityLevel} =
    keychain.items.get('pin');
  expect({accessible, storage, accessControl, securityLevel}).toEqual({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
