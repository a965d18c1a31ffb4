import {createApiClient} from '../../dev/server/apiClient';
import {createApp} from '../../server/src/app';
import {DEFAULT_REQUESTS_PER_MINUTE} from '../../server/src/auth/requestLimit';
import {connect} from '../../server/src/db/connect';
import {migrateDatabase} from '../../server/src/db/migrate';
import type {AppSettings, Deps} from '../../server/src/deps';
import {listen} from '../../server/src/http/listen';
import {createLogger} from '../../server/src/logger';
import type {Mail} from '../../server/src/mail/mailer';
import {PORTAL_DIR} from '../../server/src/paths';
import {createTestDatabase} from './database';
import {accountMakers} from './serverAccounts';

export type {TestDevice, TestOperator, TestStaff} from './serverAccounts';

interface Options extends Partial<Pick<Deps, 'logger' | 'mailer'>> {
  /** A database to use and keep. Without one, a new one lasts until `stop`. */
  databaseUrl?: string;
  port?: number;
  poolSize?: number;
  /** What the server's clock follows. */
  now?: () => number;
  settings?: Partial<AppSettings>;
}

/** The real app on a free port, over a real database. */
export const startServer = async (options: Options = {}) => {
  const {now = Date.now} = options;
  const logger = options.logger ?? createLogger('error', process.stderr);
  const database = options.databaseUrl
    ? {url: options.databaseUrl, drop: () => undefined}
    : await createTestDatabase();
  const db = connect(database.url, logger, options.poolSize ?? 6);
  await migrateDatabase(db);

  let shiftMs = 0;
  const clock = {
    now: () => now() + shiftMs,
    advance: (ms: number) => void (shiftMs += ms),
    set: (to: string | number) => void (shiftMs = +new Date(to) - now()),
  };
  const mails: Mail[] = [];
  const {mailer = {send: async (mail: Mail) => void mails.push(mail)}} =
    options;

  const listener = await listen(options.port ?? 0, '127.0.0.1');
  const url = `http://127.0.0.1:${listener.port}`;
  const settings = {
    publicUrl: url,
    trustProxy: 0,
    requestsPerMinute: DEFAULT_REQUESTS_PER_MINUTE,
    portalDir: PORTAL_DIR,
    ...options.settings,
  };
  const deps: Deps = {db, logger, mailer, clock, settings};
  const app = createApp(deps);
  listener.mountApp(app);

  return {
    url,
    port: listener.port,
    databaseUrl: database.url,
    app,
    deps,
    db,
    clock,
    mails,
    ...createApiClient(url),
    ...accountMakers(deps),
    async stop() {
      const closed = listener.close();
      listener.server.closeAllConnections();
      await closed;
      await db.$client.end();
      await database.drop();
    },
  };
};

export type TestServer = Awaited<ReturnType<typeof startServer>>;
