import cluster from 'node:cluster';
import {once} from 'node:events';
import {createApp} from './app';
import {sweepExpired} from './auth/sweep';
import {runCommand} from './command';
import {migrateDatabase} from './db/migrate';
import type {Deps} from './deps';
import {depsFrom, readEnvironment} from './environment';
import type {Environment} from './environment';
import {listen} from './http/listen';
import {createLogger} from './logger';
import {deleteExpiredPings} from './sync/pingRetention';

const CLEANUP_INTERVAL_MS = 3_600_000;
const RESTART_AFTER_MS = 1000;

const stopSignal = (): Promise<unknown> =>
  new Promise(resolve => process.on('SIGTERM', resolve).on('SIGINT', resolve));

const deleteExpiredRows = async (deps: Deps): Promise<void> => {
  try {
    await sweepExpired(deps);
    await deleteExpiredPings(deps);
  } catch (err) {
    deps.logger.warn({err}, 'Deleting expired rows failed');
  }
};

const serve = async (env: Environment): Promise<void> => {
  const deps = depsFrom(env);
  const {db, logger} = deps;
  await migrateDatabase(db);
  const app = createApp(deps);
  const listener = await listen(env.PORT, env.HOST);
  listener.mountApp(app);
  const cleanupTimer = setInterval(
    () => void deleteExpiredRows(deps),
    CLEANUP_INTERVAL_MS,
  );
  const stopped = stopSignal();
  logger.info({port: listener.port}, 'Listening');
  if (!deps.mailer) {
    logger.warn(
      'SMTP_URL is not set, so no invitation, reset or PIN code can be mailed',
    );
  }

  await stopped;
  clearInterval(cleanupTimer);
  await listener.close();
  await db.$client.end();
  logger.info('Stopped');
  cluster.worker?.disconnect();
};

/** Keeps `WORKERS` processes serving one port. */
const supervise = async (env: Environment): Promise<void> => {
  const logger = createLogger(env.LOG_LEVEL);
  let stopping = false;
  void stopSignal().then(() => {
    stopping = true;
    for (const worker of Object.values(cluster.workers ?? {})) {
      worker?.process.kill('SIGTERM');
    }
  });
  const fork = () => stopping || cluster.fork();

  // Wrong settings then give one message and an exit, not endless restarts.
  const first = cluster.fork();
  await Promise.race([once(first, 'listening'), once(first, 'exit')]);
  if (first.isDead()) {
    process.exitCode = first.process.exitCode ?? 1;
    return;
  }
  cluster.on('exit', (_worker, code, signal) => {
    if (!stopping) {
      logger.error({code, signal}, 'A worker ended, and will be replaced');
      setTimeout(fork, RESTART_AFTER_MS);
    }
  });
  for (let running = 1; running < env.WORKERS; running++) {
    fork();
  }
};

runCommand(async () => {
  const env = readEnvironment(process.env);
  await (cluster.isPrimary && env.WORKERS > 1 ? supervise(env) : serve(env));
});
