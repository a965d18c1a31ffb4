import type {Cancel, ClockPort} from '../ports';

export const MAX_HOLD_MS = 10_000;

export interface HeldAdvance {
  /** Advances now, or once the hold ends, or after 10 s at the latest. */
  request(order: number): void;
  hold(held: boolean): void;
  /** Forgets an advance that waits. */
  drop(): void;
}

/** Keeps tiles and price still while a sale is half entered. */
export const createHeldAdvance = (
  clock: ClockPort,
  advance: (order: number) => void,
): HeldAdvance => {
  let isHeld = false;
  let waiting: {order: number; cancel: Cancel} | null = null;

  const drop = (): void => {
    waiting?.cancel();
    waiting = null;
  };

  const release = (): void => {
    if (waiting) {
      advance(waiting.order);
      drop();
    }
  };

  return {
    request(order) {
      if (isHeld) {
        waiting = {
          order,
          cancel: waiting?.cancel ?? clock.after(MAX_HOLD_MS, release),
        };
      } else {
        advance(order);
      }
    },
    hold(held) {
      isHeld = held;
      if (!held) {
        release();
      }
    },
    drop,
  };
};
