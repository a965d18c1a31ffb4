import {execFileSync, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir, userInfo} from 'node:os';
import {join} from 'node:path';
import {until} from '../../support/serverProcess';

const SETTINGS = [
  'listen_addresses=127.0.0.1',
  'unix_socket_directories=',
  // A commit stays in process memory, where SIGKILL destroys it, unless the server requests a flush.
  'synchronous_commit=off',
  'wal_writer_delay=10s',
];

const runCommand = (file: string, args: string[], options = {}) =>
  execFileSync(file, args, {encoding: 'utf8', ...options}).trim();

/** PostgreSQL refuses to run as root. */
const getUnprivilegedUser = () => {
  const {uid, gid} = userInfo();
  if (uid !== 0) {
    return {uid, gid};
  }
  return {
    uid: Number(runCommand('id', ['-u', 'nobody'])),
    gid: Number(runCommand('id', ['-g', 'nobody'])),
  };
};

/** Initializes a PostgreSQL cluster in a temporary directory, to listen on loopback `port`. */
export const createPostgresCluster = async (port: number) => {
  const binDirectory = runCommand('pg_config', ['--bindir']);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'farestub-postgres-'));
  const {uid, gid} = getUnprivilegedUser();
  const processOptions = {uid, gid, cwd: dataDirectory};
  await chown(dataDirectory, uid, gid);
  runCommand(
    join(binDirectory, 'initdb'),
    [
      `--pgdata=${dataDirectory}`,
      '--username=farestub',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    ],
    processOptions,
  );
  let runningProcess: {
    postmaster: ChildProcess;
    closePromise: Promise<unknown>;
  } | null = null;

  return {
    url: `postgres://farestub@127.0.0.1:${port}/postgres`,

    /** Resolves when crash recovery has finished. */
    async ensureRunning() {
      if (runningProcess) {
        return;
      }
      const postmaster = spawn(
        join(binDirectory, 'postgres'),
        [
          '-D',
          dataDirectory,
          '-p',
          String(port),
          ...SETTINGS.flatMap(setting => ['-c', setting]),
        ],
        processOptions,
      );
      // Its children inherit stderr, so `close` fires after the last of them exits.
      runningProcess = {postmaster, closePromise: once(postmaster, 'close')};
      let log = '';
      postmaster.stderr.on('data', chunk => (log += chunk));
      await until(
        () =>
          log.includes('ready to accept connections') ||
          postmaster.exitCode !== null,
      );
      if (postmaster.exitCode !== null) {
        throw new Error(
          `postgres exited with code ${postmaster.exitCode}:\n${log}`,
        );
      }
    },

    async killProcesses() {
      const {postmaster, closePromise} = runningProcess;
      // Each child has its own process group. Suspending the postmaster keeps their PIDs valid.
      postmaster.kill('SIGSTOP');
      try {
        const childPids = runCommand('pgrep', ['-P', String(postmaster.pid)]);
        for (const pid of childPids.split('\n')) {
          process.kill(Number(pid), 'SIGKILL');
        }
      } finally {
        postmaster.kill('SIGKILL');
      }
      await closePromise;
      runningProcess = null;
    },

    async dispose() {
      runningProcess?.postmaster.kill('SIGQUIT');
      await runningProcess?.closePromise;
      await rm(dataDirectory, {recursive: true});
    },
  };
};
