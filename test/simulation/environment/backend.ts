import {Pool} from 'undici';
import {createTestDatabase} from '../../support/database';
import {startServer} from '../../support/server';
import type {TestServer} from '../../support/server';
import {InvariantViolation} from '../checks/invariants';

export interface HttpRequest {
  path: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
}

export interface HttpResponse {
  status: number;
  text: string;
}

/** The real server, on a temporary database that persists across server restarts. */
export const createBackend = async (getTimeMs: () => number) => {
  const database = await createTestDatabase();
  let connections: Pool;

  const backend = {
    /** `null` while the server is stopped. */
    server: null as TestServer | null,
    async startServer() {
      if (!backend.server) {
        backend.server = await startServer({
          databaseUrl: database.url,
          now: getTimeMs,
        });
        connections = new Pool(backend.server.url);
      }
    },
    async stopServer() {
      if (backend.server) {
        await connections.destroy();
        await backend.server.stop();
        backend.server = null;
      }
    },
    async sendRequest(request: HttpRequest): Promise<HttpResponse> {
      const {statusCode: status, body} = await connections.request(request);
      const text = await body.text();
      if (status >= 500) {
        throw new InvariantViolation(
          'operations complete',
          `${request.path} returned ${status}: ${text}`,
        );
      }
      return {status, text};
    },
    queryRows: async (sql: string, parameters: unknown[] = []) =>
      (await backend.server.db.$client.query(sql, parameters)).rows,
    async dispose() {
      await backend.stopServer();
      await database.drop();
    },
  };
  return backend;
};

export type Backend = Awaited<ReturnType<typeof createBackend>>;
