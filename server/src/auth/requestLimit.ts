import type {Deps} from '../deps';
import type {AnyCaller} from './caller';
import {createThrottledError} from './throttle';

export const DEFAULT_REQUESTS_PER_MINUTE = 6_000;
const WINDOW_MS = 60_000;

/** All tokens of one phone or administrator share a counter. */
const getCounterKey = (caller: AnyCaller): string | number => {
  switch (caller.kind) {
    case 'admin':
      return caller.adminId;
    case 'apiKey':
      return caller.apiKeyId;
    default:
      return caller.deviceKey;
  }
};

/**
 * Counts a caller's request, and throws a 429 past `requestsPerMinute`.
 * Counters are per process, because a shared one would add a write to each sync.
 * rate-limiter-flexible's memory store would keep a timer for each phone.
 */
export const createRequestLimiter = ({
  clock,
  settings,
}: Deps): ((caller: AnyCaller) => void) => {
  const requestCounts = new Map<string | number, number>();
  let countedWindow = 0;
  return caller => {
    const nowMs = clock.now();
    const currentWindow = Math.floor(nowMs / WINDOW_MS);
    if (currentWindow !== countedWindow) {
      requestCounts.clear();
      countedWindow = currentWindow;
    }
    const key = getCounterKey(caller);
    const requestCount = (requestCounts.get(key) ?? 0) + 1;
    if (requestCount > settings.requestsPerMinute) {
      throw createThrottledError(WINDOW_MS - (nowMs % WINDOW_MS));
    }
    requestCounts.set(key, requestCount);
  };
};
