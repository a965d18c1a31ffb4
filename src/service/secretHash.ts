import {base64} from '@scure/base';
import type {CryptoPort, ScryptCost} from './ports';

/** 16 MB, and about a tenth of a second on a cheap phone. */
const COST: ScryptCost = {N: 2 ** 14, r: 8, p: 1};

/** It carries its own cost, so that a later release can raise the cost. */
export interface SecretHash {
  cost: ScryptCost;
  salt: string;
  hash: string;
}

export const hashSecret = async (
  crypto: CryptoPort,
  secret: string,
): Promise<SecretHash> => {
  const salt = crypto.randomBytes(16);
  const hash = await crypto.scrypt(secret.normalize('NFKC'), salt, COST);
  return {cost: COST, salt: base64.encode(salt), hash: base64.encode(hash)};
};

export const matchesHash = async (
  crypto: CryptoPort,
  secret: string,
  {cost, salt, hash}: SecretHash,
): Promise<boolean> =>
  crypto.equal(
    await crypto.scrypt(secret.normalize('NFKC'), base64.decode(salt), cost),
    base64.decode(hash),
  );
