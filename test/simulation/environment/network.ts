import {settle} from '../../support/virtualClock';
import type {Counters} from '../counters';
import type {Random} from '../random';
import type {Backend, HttpRequest, HttpResponse} from './backend';
import type {Hardware} from './hardware';

const NETWORK_FAULTS = [
  'lostRequest',
  'lostResponse',
  'repeatedRequest',
  'repeatedResponse',
  'delayedRequest',
  'delayedResponse',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** The paths on which `repeatedResponse` substitutes the previous response. */
const REPEATABLE_PATHS = ['/sync', '/config'];

const serializeRequest = async (request: Request): Promise<HttpRequest> => {
  const {pathname, search} = new URL(request.url);
  return {
    path: pathname + search,
    method: request.method,
    headers: Object.fromEntries(request.headers),
    body: (await request.text()) || undefined,
  };
};

/** Implements only the members of `Response` that the app uses. */
const createFetchResponse = ({status, text}: HttpResponse) => {
  const response = {status, text: async () => text, clone: () => response};
  return response as Response;
};

/**
 * One phone's connection to the server. Requests cross a real socket one at a time
 * while the virtual clock is paused, so only the seed determines their order.
 */
export const createNetwork = (
  hardware: Hardware,
  backend: Backend,
  random: Random,
  counters: Counters,
) => {
  const {phone} = hardware;
  const pendingFetches: (() => Promise<void>)[] = [];
  const previousResponses = new Map<string, HttpResponse>();
  let delayedRequests: {dueMs: number; request: HttpRequest}[] = [];

  const pickFault = (pathname: string): NetworkFault | null => {
    if (!random.nextBoolean(network.faultRate)) {
      return null;
    }
    const fault = random.pickItem(NETWORK_FAULTS);
    if (fault === 'repeatedResponse' && !previousResponses.has(pathname)) {
      return null;
    }
    counters.faults[fault]++;
    return fault;
  };

  /** Resolves to the response that reaches the phone, or `null` if none does. */
  const sendWithFault = async (
    request: HttpRequest,
    pathname: string,
    fault: NetworkFault | null,
  ) => {
    if (fault === 'delayedRequest' || fault === 'repeatedRequest') {
      const dueMs = hardware.getElapsedMs() + random.nextInt(1000, 90_000);
      delayedRequests.push({request, dueMs});
    }
    if (fault === 'lostRequest' || fault === 'delayedRequest') {
      return null;
    }
    const copies = fault === 'repeatedRequest' ? [request, request] : [request];
    const [response] = await Promise.all(copies.map(network.sendRequest));
    const previousResponse = previousResponses.get(pathname);
    if (REPEATABLE_PATHS.includes(pathname)) {
      previousResponses.set(pathname, response);
    }
    if (fault === 'lostResponse') {
      return null;
    }
    return fault === 'repeatedResponse' ? previousResponse : response;
  };

  /** Targets the writes that follow a response, which untargeted kills rarely hit. */
  const scheduleKillAfterResponse = (pathname: string) => {
    if (network.faultRate === 0) {
      return;
    }
    if (pathname === '/config' && random.nextBoolean(0.4)) {
      hardware.scheduleFault('killInConfig', 4);
    } else if (pathname === '/sync' && random.nextBoolean(0.02)) {
      hardware.scheduleFault('killInSync', 3);
    }
  };

  const processFetch = async (request: Request, resolve, reject) => {
    const rejectFetch = () => reject(new TypeError('Network request failed'));
    if (!backend.server) {
      rejectFetch();
      return;
    }
    const {pathname} = new URL(request.url);
    const fault = pickFault(pathname);
    const response = await sendWithFault(
      await serializeRequest(request),
      pathname,
      fault,
    );
    const latencyMs =
      fault === 'delayedResponse'
        ? random.nextInt(5000, 60_000)
        : random.nextInt(50, 2500);
    if (response) {
      phone.clock.port.after(latencyMs, () => {
        scheduleKillAfterResponse(pathname);
        resolve(createFetchResponse(response));
      });
    } else if (random.nextBoolean(0.5)) {
      // The other half stay pending until the app's timeout.
      phone.clock.port.after(latencyMs, rejectFetch);
    }
  };

  phone.fetch = (request: Request) =>
    new Promise((resolve, reject) => {
      pendingFetches.push(() => processFetch(request, resolve, reject));
    });

  const network = {
    faultRate: 0,
    sendRequest(request: HttpRequest) {
      counters.operations.requests++;
      return backend.sendRequest(request);
    },
    /** Resolves when the app is blocked only on virtual timers. */
    async waitUntilIdle() {
      await settle();
      while (pendingFetches.length > 0) {
        await pendingFetches.shift()();
        await settle();
      }
      await network.sendDelayedRequests(hardware.getElapsedMs());
    },
    /** A request that falls due while the server is stopped is lost. */
    async sendDelayedRequests(untilMs: number) {
      const dueRequests = delayedRequests.filter(({dueMs}) => dueMs <= untilMs);
      delayedRequests = delayedRequests.filter(({dueMs}) => dueMs > untilMs);
      if (backend.server) {
        for (const {request} of dueRequests) {
          await network.sendRequest(request);
        }
      }
    },
  };
  return network;
};

export type Network = ReturnType<typeof createNetwork>;
