import type {NetworkPort} from '../../src/service/ports';

/** `hanging` is a SIM with no data credit: connected, and nothing is ever answered. */
export type NetworkMode = 'on' | 'off' | 'hanging';

export interface NetworkStandIn {
  port: NetworkPort;
  fetch: typeof fetch;
  mode(): NetworkMode;
  setMode(mode: NetworkMode): void;
}

const untilAborted = ({signal}: Request): Promise<never> =>
  new Promise((_, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
  });

export const createNetworkStandIn = (): NetworkStandIn => {
  const handlers = new Set<(connected: boolean) => void>();
  let mode: NetworkMode = 'on';
  const isConnected = (): boolean => mode !== 'off';

  return {
    port: {
      subscribe(handler) {
        handlers.add(handler);
        queueMicrotask(() => handlers.has(handler) && handler(isConnected()));
        return () => handlers.delete(handler);
      },
    },
    async fetch(input, init) {
      if (!isConnected()) {
        throw new TypeError('Network request failed');
      }
      return mode === 'hanging'
        ? untilAborted(new Request(input, init))
        : fetch(input, init);
    },
    mode: () => mode,
    setMode(next) {
      const wasConnected = isConnected();
      mode = next;
      if (isConnected() !== wasConnected) {
        handlers.forEach(handler => handler(isConnected()));
      }
    },
  };
};
