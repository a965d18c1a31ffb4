// The native objects behind react-native-quick-crypto, on Node's OpenSSL.
import {
  createPublicKey,
  randomFillSync,
  scryptSync,
  timingSafeEqual,
  verify,
} from 'node:crypto';
import {arrayBufferOf} from './system';

const bytes = buffer => Buffer.from(buffer);

const OBJECTS = {
  Utils: () => ({
    stringToBuffer: (text, encoding) =>
      arrayBufferOf(Buffer.from(text, encoding)),
    timingSafeEqual: (a, b) => timingSafeEqual(bytes(a), bytes(b)),
  }),
  Random: () => ({
    randomFillSync: (buffer, offset, size) =>
      randomFillSync(new Uint8Array(buffer), offset, size).buffer,
  }),
  Scrypt: () => ({
    deriveKey: async (secret, salt, N, r, p, maxmem, length) =>
      arrayBufferOf(
        scryptSync(bytes(secret), bytes(salt), length, {N, r, p, maxmem}),
      ),
  }),
  KeyObjectHandle: () => ({
    init(_keyType, key) {
      this.key = createPublicKey({
        key: bytes(key),
        format: 'der',
        type: 'spki',
      });
      return true;
    },
  }),
  VerifyHandle: () => ({
    init() {},
    update(message) {
      this.message = bytes(message);
    },
    verify({key}, signature) {
      return verify(null, this.message, key, bytes(signature));
    },
  }),
};

export const NitroModules = {
  createHybridObject: name => OBJECTS[name]?.() ?? {},
};
