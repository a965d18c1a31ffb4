import {equalBytes} from '@noble/curves/utils';
import {ed25519} from '@noble/curves/ed25519';
import {scryptAsync} from '@noble/hashes/scrypt';
import {hexToBytes, randomBytes} from '@noble/hashes/utils';
import type {CryptoPort} from '../../src/service/ports';

/** What stands before an Ed25519 key's 32 bytes in SPKI DER. */
const SPKI_PREFIX = hexToBytes('302a300506032b6570032100');

/** The phone's algorithms, in JavaScript. */
export const createCryptoStandIn = (): CryptoPort => ({
  randomBytes,
  scrypt: (secret, salt, {N, r, p}) =>
    scryptAsync(secret, salt, {N, r, p, dkLen: 32}),
  equal: equalBytes,
  verifyEd25519(publicKey, message, signature) {
    try {
      return (
        equalBytes(publicKey.subarray(0, SPKI_PREFIX.length), SPKI_PREFIX) &&
        ed25519.verify(
          signature,
          message,
          publicKey.subarray(SPKI_PREFIX.length),
          {zip215: false},
        )
      );
    } catch {
      return false;
    }
  },
});
