import {once} from 'node:events';
import {createServer} from 'node:http';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

const GRACE_MS = 10_000;

export interface Listener {
  server: Server;
  port: number;
  /** Takes no more requests, and gives those under way time to finish. */
  close(): Promise<void>;
}

export const listen = async (
  port: number,
  host?: string,
): Promise<Listener> => {
  // Longer than the 60 s for which common proxies keep an idle connection.
  const server = createServer({keepAliveTimeout: 75_000});
  await once(server.listen({port, host, backlog: 4096}), 'listening');
  return {
    server,
    port: (server.address() as AddressInfo).port,
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await new Promise(resolve => server.close(resolve));
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
};
