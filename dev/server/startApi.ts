import {eq} from 'drizzle-orm';
import express from 'express';
import type {RequestHandler} from 'express';
import type {Server} from 'node:http';
import {createApp} from '../../server/src/app';
import {issueToken} from '../../server/src/auth/tokens';
import {migrateDatabase} from '../../server/src/db/migrate';
import type {Deps} from '../../server/src/deps';
import {depsFrom, readEnvironment} from '../../server/src/environment';
import {listen} from '../../server/src/http/listen';
import {admins} from '../../server/src/operators/schema';
import {sendSampleHistory} from '../sample/history';
import {ensureDatabase} from './database';
import {createMailbox} from './mailbox';
import {SAMPLE_ADMIN, SAMPLE_LOGINS, seedSampleOperator} from './seed';
import {startWallet} from './wallet';
import {getBankLink} from './walletSeed';

const DEV_DATABASE = 'farestub_dev';

const devDatabaseName = (): string => {
  const {DATABASE_URL} = process.env;
  const named = DATABASE_URL && new URL(DATABASE_URL).pathname.slice(1);
  return decodeURIComponent(named || DEV_DATABASE);
};

const sampleSession = async ({db, clock}: Deps) => {
  const [admin] = await db
    .select()
    .from(admins)
    .where(eq(admins.email, SAMPLE_ADMIN.email));
  if (!admin) {
    return null;
  }
  const {id: adminId, operatorId} = admin;
  const grant = {kind: 'admin', operatorId, adminId} as const;
  return {operatorId, adminToken: await issueToken(db, grant, clock.now())};
};

/** The real app, with stand-ins for mail and the bank, and a sample operator. */
export const startApi = async (
  servePortal: (server: Server) => Promise<RequestHandler>,
): Promise<{url: string; hasSample: boolean}> => {
  const env = readEnvironment({
    HOST: '127.0.0.1',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: await ensureDatabase(devDatabaseName()),
  });
  const mailbox = createMailbox();
  const deps = {...depsFrom(env), mailer: mailbox.mailer};
  await migrateDatabase(deps.db);
  const isNew = await seedSampleOperator(deps);
  const session = await sampleSession(deps);

  const {server, port} = await listen(env.PORT, env.HOST);
  const apiUrl = `http://127.0.0.1:${port}`;
  const tools = express.Router().get('/dev/mail', mailbox.page);
  server.on('request', express().use(tools, createApp(deps)));
  tools.get('/portal{/*path}', await servePortal(server));
  if (session) {
    const walletSetup = {deps, apiUrl, ...session};
    const wallet = await startWallet(walletSetup);
    tools.use('/dev/wallet', wallet.router);
    if (isNew) {
      const bankLink = await getBankLink(walletSetup);
      await sendSampleHistory(apiUrl, SAMPLE_LOGINS, bankLink);
    }
  }
  return {url: deps.settings.publicUrl, hasSample: session !== null};
};
