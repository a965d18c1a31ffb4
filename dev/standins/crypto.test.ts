import {generateKeyPairSync, scryptSync, sign} from 'node:crypto';
import {createCryptoStandIn} from './crypto';

const crypto = createCryptoStandIn();

test("scrypt gives OpenSSL's bytes", async () => {
  const salt = crypto.randomBytes(16);
  const cost = {N: 1024, r: 8, p: 1};
  expect(Buffer.from(await crypto.scrypt('señor', salt, cost))).toEqual(
    scryptSync('señor', salt, 32, cost),
  );
});

test('only a true Ed25519 signature verifies', () => {
  const keys = generateKeyPairSync('ed25519');
  const publicKey = keys.publicKey.export({format: 'der', type: 'spki'});
  const message = Buffer.from('booking');
  const signature = sign(null, message, keys.privateKey);

  expect(crypto.verifyEd25519(publicKey, message, signature)).toBe(true);
  expect(crypto.verifyEd25519(publicKey, Buffer.from('other'), signature)).toBe(
    false,
  );
  expect(crypto.verifyEd25519(publicKey, message, signature.subarray(1))).toBe(
    false,
  );
});
