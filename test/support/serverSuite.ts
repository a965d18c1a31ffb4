import {startServer} from './server';
import type {TestServer} from './server';

/** One server for the tests of a Jest file. It is ready once they run. */
export const serverForSuite = (
  options?: Parameters<typeof startServer>[0],
): TestServer => {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
};

/** How a call ended: `ok`, or the status and code of its refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    error => (error.status ? `${error.status} ${error.code}` : String(error)),
  );

export const tokenIn = (text: string): string => /#token=(\S+)/.exec(text)[1];
