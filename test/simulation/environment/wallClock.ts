import type {TestPhone} from '../../support/phone';

/** Tracks the offset of a phone's wall clock from simulated real time. */
export const createWallClock = ({clock}: TestPhone) => {
  const wallClock = {
    offsetMs: 0,
    /** Whether the offset has been non-zero since `clearHistory`. */
    hasJumped: false,
    /** The highest reading at the moment of a jump, since `clearHistory`. */
    maxBeforeJumpMs: 0,
    getMaxReadingMs: () =>
      Math.max(wallClock.maxBeforeJumpMs, clock.port.nowMs()),
    setOffset(offsetMs: number) {
      wallClock.maxBeforeJumpMs = wallClock.getMaxReadingMs();
      clock.jump(offsetMs - wallClock.offsetMs);
      wallClock.offsetMs = offsetMs;
      wallClock.hasJumped ||= offsetMs !== 0;
    },
    clearHistory() {
      wallClock.hasJumped = false;
      wallClock.maxBeforeJumpMs = 0;
    },
  };
  return wallClock;
};
