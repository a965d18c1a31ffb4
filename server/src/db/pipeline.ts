/**
 * `Promise.all` for statements sent together in a transaction. One failure
 * fails all that follow it, so this waits for each and throws the first's error.
 */
export const together = async <const Sent extends readonly unknown[]>(
  sent: Sent,
): Promise<{-readonly [Index in keyof Sent]: Awaited<Sent[Index]>}> => {
  await Promise.allSettled(sent);
  return Promise.all(sent);
};
