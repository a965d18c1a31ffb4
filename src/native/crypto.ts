import QuickCrypto from 'react-native-quick-crypto';
import type {CryptoPort} from '../service/ports';

const KEY_BYTES = 32;

export const createCrypto = (): CryptoPort => ({
  randomBytes: count => new Uint8Array(QuickCrypto.randomBytes(count)),
  scrypt: (secret, salt, cost) =>
    new Promise((resolve, reject) => {
      // The default limit of 32 MB is just short of what N = 2^15, r = 8 takes.
      const maxmem = 256 * cost.r * (cost.N + cost.p);
      QuickCrypto.scrypt(
        secret,
        salt,
        KEY_BYTES,
        {...cost, maxmem},
        (error, key) => (key ? resolve(new Uint8Array(key)) : reject(error)),
      );
    }),
  equal: (a, b) => a.length === b.length && QuickCrypto.timingSafeEqual(a, b),
  verifyEd25519(key, message, signature) {
    try {
      return QuickCrypto.verify(
        null,
        message,
        {key, format: 'der', type: 'spki'},
        signature,
      );
    } catch {
      return false;
    }
  },
});
