import type {TestPhone} from './phone';
import {settle} from './virtualClock';

export interface Call {
  path: string;
  /** By the phone's monotonic clock. */
  atMs: number;
  token: string | null;
  body: ReturnType<typeof JSON.parse>;
  /** Delivers the request, or another body in its place. It can be delivered late, or again. */
  deliver(body?: unknown): Promise<Response>;
}

/** What the network does with a call. `'hang'` never answers. */
export type Carrier = (call: Call) => Promise<Response> | Response | 'hang';

export const faithfully: Carrier = call => call.deliver();

/** Records a phone's calls, lets a test interfere, and moves time only between them. */
export const tapWire = (phone: TestPhone) => {
  const underWay = new Set<Promise<unknown>>();
  const idle = async () => {
    for (let quiet = 0; quiet < 5; quiet = underWay.size ? 0 : quiet + 1) {
      await Promise.allSettled(underWay);
      await settle();
    }
  };
  const wire = {
    calls: [] as Call[],
    carry: faithfully,
    wait: (ms = 0) => phone.clock.advance(ms, idle),
  };

  phone.fetch = async (...args) => {
    const request = new Request(...args);
    const {url, method, headers} = request;
    const text = await request.text();
    const call: Call = {
      path: new URL(url).pathname,
      atMs: phone.clock.port.monotonicMs(),
      token: headers.get('authorization'),
      body: text ? JSON.parse(text) : undefined,
      async deliver(sent = call.body) {
        const answer = await fetch(url, {
          method,
          headers,
          body: JSON.stringify(sent),
        });
        return new Response(await answer.text(), answer);
      },
    };
    wire.calls.push(call);
    const outcome = wire.carry(call);
    if (outcome === 'hang') {
      return new Promise(() => undefined);
    }
    const answer = Promise.resolve(outcome).finally(() =>
      underWay.delete(answer),
    );
    underWay.add(answer);
    return answer;
  };
  return wire;
};
