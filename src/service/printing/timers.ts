import type {ServiceBase} from '../base';
import type {Cancel} from '../ports';

export interface Timers {
  nowMs(): number;
  wait(delayMs: number): Promise<void>;
  /** Rejects unless `work` settles in time. */
  within<Result>(limitMs: number, work: () => Promise<Result>): Promise<Result>;
}

/** Timers that end when the services stop. */
export const createTimers = ({ports: {clock}, onStop}: ServiceBase): Timers => {
  const running = new Set<Cancel>();
  onStop(() => running.forEach(cancel => cancel()));

  const after = (delayMs: number, run: () => void): Cancel => {
    const cancel = clock.after(delayMs, () => {
      running.delete(cancel);
      run();
    });
    running.add(cancel);
    return () => {
      running.delete(cancel);
      cancel();
    };
  };

  return {
    nowMs: () => clock.monotonicMs(),
    wait: delayMs => new Promise(resolve => void after(delayMs, resolve)),
    within: (limitMs, work) =>
      new Promise((resolve, reject) => {
        const started = work();
        const cancel = after(limitMs, () =>
          reject(new Error(`No answer in ${limitMs} ms`)),
        );
        void started.then(resolve, reject).then(cancel);
      }),
  };
};
