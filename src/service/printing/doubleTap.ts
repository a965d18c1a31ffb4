export const DOUBLE_TAP_MS = 1000;

export type OncePerTap = (
  key: string,
  run: () => Promise<void>,
) => Promise<void>;

/**
 * A repeated request joins the first while that runs, and just after it has
 * succeeded: a slip can be out before the second tap of a double tap lands.
 */
export const createOncePerTap = (nowMs: () => number): OncePerTap => {
  const recent = new Map<string, {outcome: Promise<void>; untilMs: number}>();
  return (key, run) => {
    recent.forEach(
      ({untilMs}, held) => untilMs <= nowMs() && recent.delete(held),
    );
    const joined = recent.get(key);
    if (joined) {
      return joined.outcome;
    }
    const untilMs = nowMs() + DOUBLE_TAP_MS;
    const outcome: Promise<void> = run().then(
      () => void recent.set(key, {outcome, untilMs}),
      (error: unknown) => {
        recent.delete(key);
        throw error;
      },
    );
    recent.set(key, {outcome, untilMs: Infinity});
    return outcome;
  };
};
