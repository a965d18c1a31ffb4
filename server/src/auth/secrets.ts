import {hash, randomBytes, scrypt, timingSafeEqual} from 'node:crypto';

interface Cost {
  N: number;
  r: number;
  p: number;
}

const COST: Cost = {N: 2 ** 15, r: 8, p: 1};
const KEY_BYTES = 32;

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** For random secrets, which need no salt or stretching. */
export const digest = (secret: string): string =>
  hash('sha256', secret, 'base64url');

const stretch = (password: string, salt: string, cost: Cost): Promise<Buffer> =>
  new Promise((resolve, reject) =>
    scrypt(
      // Keyboards differ in how they compose an accented letter.
      password.normalize('NFKC'),
      salt,
      KEY_BYTES,
      {...cost, maxmem: 256 * cost.N * cost.r},
      (error, key) => (error ? reject(error) : resolve(key)),
    ),
  );

const encode = (salt: string, key: Buffer): string =>
  ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join('$');

/** The hash names its method and cost, so that either can be raised later. */
export const hashPassword = async (password: string): Promise<string> => {
  const salt = newSecret();
  return encode(salt, await stretch(password, salt, COST));
};

const NOBODY = encode('', Buffer.alloc(KEY_BYTES));

/** Takes as long without a hash, so that timing tells nobody who exists. */
export const passwordMatches = async (
  password: string,
  stored = NOBODY,
): Promise<boolean> => {
  const [, N, r, p, salt = '', key = ''] = stored.split('$');
  const cost = {N: Number(N), r: Number(r), p: Number(p)};
  return timingSafeEqual(
    await stretch(password, salt, cost),
    Buffer.from(key, 'base64url'),
  );
};
