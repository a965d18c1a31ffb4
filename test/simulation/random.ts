import {createCipheriv, createHash} from 'node:crypto';

const ZERO_BLOCK = Buffer.alloc(4096);
const ZERO_IV = Buffer.alloc(16);

/** A seeded generator. Each fork is an independent stream, so a draw from one shifts no other. */
export const createRandom = (seed: string) => {
  const key = createHash('sha256').update(seed).digest();
  const keystream = createCipheriv('aes-256-ctr', key, ZERO_IV);
  let block = Buffer.alloc(0);
  let offset = 0;

  const nextFloat = () => {
    if (offset === block.length) {
      block = keystream.update(ZERO_BLOCK);
      offset = 0;
    }
    const value = block.readUInt32LE(offset);
    offset += 4;
    return value / 2 ** 32;
  };

  /** Both bounds are inclusive. */
  const nextInt = (min: number, max: number) =>
    min + Math.floor(nextFloat() * (max - min + 1));

  return {
    nextInt,
    nextBoolean: (probability: number) => nextFloat() < probability,
    nextBytes: (length: number) =>
      Uint8Array.from({length}, () => nextInt(0, 255)),
    pickItem: <Item>(items: readonly Item[]) =>
      items[nextInt(0, items.length - 1)],
    forkStream: (name: string) => createRandom(`${seed} ${name}`),
  };
};

export type Random = ReturnType<typeof createRandom>;
