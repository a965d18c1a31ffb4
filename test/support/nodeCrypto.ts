import {
  createPublicKey,
  randomBytes,
  scryptSync,
  timingSafeEqual,
  verify,
} from 'node:crypto';
import type {CryptoPort} from '../../src/service/ports';

export const nodeCrypto: CryptoPort = {
  randomBytes: count => Uint8Array.from(randomBytes(count)),
  scrypt: async (secret, salt, cost) =>
    Uint8Array.from(scryptSync(secret, salt, 32, {...cost, maxmem: 2 ** 28})),
  equal: (a, b) => a.length === b.length && timingSafeEqual(a, b),
  verifyEd25519(publicKey, message, signature) {
    try {
      const key = createPublicKey({
        key: Buffer.from(publicKey),
        format: 'der',
        type: 'spki',
      });
      return verify(null, message, key, signature);
    } catch {
      return false;
    }
  },
};
