import express from 'express';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {promisify} from 'node:util';

const ROOT = join(__dirname, '../../..');

const CONFIGS = {
  preview: 'dev/preview/vite.config.ts',
  portal: 'portal/vite.config.ts',
};

/** Makes a production build under `folder`, unless it is there already. Resolves to its path. */
export const buildSite = async (site: keyof typeof CONFIGS, folder: string) => {
  const outDir = join(folder, site);
  if (!existsSync(join(outDir, 'index.html'))) {
    await promisify(execFile)(
      process.execPath,
      [
        'node_modules/vite/bin/vite.js',
        'build',
        '--config',
        CONFIGS[site],
        '--outDir',
        outDir,
        '--logLevel',
        'error',
      ],
      {cwd: ROOT, env: {...process.env, NODE_ENV: 'production'}},
    );
  }
  return outDir;
};

export const serveFolder = async (folder: string) => {
  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
};
