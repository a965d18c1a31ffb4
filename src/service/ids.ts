import {base32crockford} from '@scure/base';
import uuid from 'react-native-uuid';
import type {CryptoPort} from './ports';

// Left to itself the library draws from Math.random.
export const newUuid = (crypto: CryptoPort): string =>
  uuid.v4({random: [...crypto.randomBytes(16)]});

/** Random digits and capitals without I, L, O or U: five bits a character. */
export const newCode = (crypto: CryptoPort, length: number): string =>
  base32crockford.encode(crypto.randomBytes(length)).slice(0, length);
