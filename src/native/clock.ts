import type {ClockPort} from '../service/ports';

// React Native has this global, and leaves it out of its types.
declare const performance: {now(): number};

export const createClock = (): ClockPort => ({
  nowMs: () => Date.now(),
  monotonicMs: () => performance.now(),
  // Subtracting, unlike negating, never gives -0.
  utcOffsetMinutes: atMs => 0 - new Date(atMs).getTimezoneOffset(),
  after: (delayMs, run) => {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
});
