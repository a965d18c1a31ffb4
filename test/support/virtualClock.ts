import type {ClockPort} from '../../src/service/ports';

/** Lets every promise that waits on no timer and no socket settle. */
export const settle = () => new Promise<void>(resolve => setImmediate(resolve));

/** A clock that moves only when told. It starts at 06:00 in Manila. */
export const createVirtualClock = (
  start = '2027-03-09T22:00:00.000Z',
  utcOffsetMinutes = 480,
) => {
  const timers = new Set<{dueMs: number; run: () => void}>();
  let monotonicMs = 0;
  let epochAtZeroMs = Date.parse(start);

  const port: ClockPort = {
    nowMs: () => epochAtZeroMs + monotonicMs,
    monotonicMs: () => monotonicMs,
    utcOffsetMinutes: () => utcOffsetMinutes,
    after(delayMs, run) {
      const timer = {dueMs: monotonicMs + Math.max(0, Math.ceil(delayMs)), run};
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };

  const earliest = () => [...timers].sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    port,
    /** Moves time on, running each timer that falls due and what it sets off. */
    async advance(byMs: number, between: () => Promise<void> = settle) {
      const untilMs = monotonicMs + byMs;
      await between();
      for (
        let timer = earliest();
        timer && timer.dueMs <= untilMs;
        timer = earliest()
      ) {
        timers.delete(timer);
        monotonicMs = Math.max(monotonicMs, timer.dueMs);
        timer.run();
        await between();
      }
      monotonicMs = Math.max(monotonicMs, untilMs);
    },
    /** Changes the wall clock, as its user would. Timers don't notice. */
    jump(byMs: number) {
      epochAtZeroMs += byMs;
    },
    dropTimers: () => timers.clear(),
  };
};
