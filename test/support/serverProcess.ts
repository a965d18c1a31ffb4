import {build} from 'esbuild';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, rm} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import type {AddressInfo, Socket} from 'node:net';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pipeline} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import {Client} from 'pg';
import {MIGRATIONS_DIR} from '../../server/src/paths';

export const until = async (isTrue: () => unknown): Promise<void> => {
  for (let tries = 0; !(await isTrue()); tries++) {
    if (tries > 2000) {
      throw new Error(`Never true: ${isTrue}`);
    }
    await sleep(20);
  }
};

/** The production bundle, in a folder of its own with no node_modules. */
export const bundleServer = async () => {
  const directory = await mkdtemp(join(tmpdir(), 'farestub-server-'));
  const outfile = join(directory, 'dist/main.js');
  await cp(MIGRATIONS_DIR, join(directory, 'migrations'), {recursive: true});
  await build({
    entryPoints: [join(__dirname, '../../server/src/main.ts')],
    bundle: true,
    platform: 'node',
    outfile,
  });
  return {
    remove: () => rm(directory, {recursive: true}),
    run(variables: Record<string, string>) {
      const {PGPASSWORD, HOME, USER} = process.env;
      const child = spawn(process.execPath, [outfile], {
        env: {PGPASSWORD, HOME, USER, ...variables},
      });
      let output = '';
      child.stdout.on('data', chunk => (output += chunk));
      child.stderr.on('data', chunk => (output += chunk));
      const exitCode = once(child, 'close').then(([code]) => code);
      return {child, exitCode, output: () => output};
    },
  };
};

/** A line to the database that a test can cut and mend, as a restart would. */
export const databaseLine = async (databaseUrl: string) => {
  const {host, port} = new Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = new Set<Socket>();
  const relay = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  const open = (on: number) => once(relay.listen(on, '127.0.0.1'), 'listening');
  await open(0);
  const relayPort = (relay.address() as AddressInfo).port;
  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${relayPort}`})
      .href,
    mend: () => open(relayPort),
    cut() {
      relay.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
};
