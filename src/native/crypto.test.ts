import {generateKeyPairSync, scryptSync, sign} from 'node:crypto';
import {createCrypto} from './crypto';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('../../test/doubles/nitro'),
);
jest.mock('react-native-quick-base64', () => ({}));

const crypto = createCrypto();

test('random bytes are fresh, and of the size asked', () => {
  expect(crypto.randomBytes(16)).toHaveLength(16);
  expect(crypto.randomBytes(16)).not.toEqual(crypto.randomBytes(16));
});

test('scrypt works at a cost past the default memory limit', async () => {
  const cost = {N: 2 ** 15, r: 8, p: 1};
  const salt = Uint8Array.of(9, 1, 2, 3).subarray(1);
  const expected = scryptSync('482913', salt, 32, {...cost, maxmem: 2 ** 30});
  expect([...(await crypto.scrypt('482913', salt, cost))]).toEqual([
    ...expected,
  ]);
});

test('scrypt rejects a bad cost', async () => {
  await expect(
    crypto.scrypt('a', Uint8Array.of(1), {N: 3, r: 8, p: 1}),
  ).rejects.toThrow('power of 2');
});

test('different lengths are unequal, where the library would throw', () => {
  expect(crypto.equal(Uint8Array.of(1, 2), Uint8Array.of(1, 2))).toBe(true);
  expect(crypto.equal(Uint8Array.of(1, 2), Uint8Array.of(1, 3))).toBe(false);
  expect(crypto.equal(Uint8Array.of(1, 2), Uint8Array.of(1))).toBe(false);
});

test('only a good Ed25519 signature verifies, and nothing throws', () => {
  const {publicKey, privateKey} = generateKeyPairSync('ed25519');
  const key = Uint8Array.from(publicKey.export({format: 'der', type: 'spki'}));
  const message = Uint8Array.of(1, 2, 3);
  const signature = Uint8Array.from(sign(null, message, privateKey));
  expect(crypto.verifyEd25519(key, message, signature)).toBe(true);
  expect(crypto.verifyEd25519(key, message.subarray(1), signature)).toBe(false);
  expect(crypto.verifyEd25519(key, message, signature.subarray(1))).toBe(false);
  expect(crypto.verifyEd25519(key.subarray(1), message, signature)).toBe(false);
});
