import express from 'express';
import {execFile} from 'node:child_process';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {join} from 'node:path';
import {promisify} from 'node:util';

const ROOT = join(__dirname, '../../..');

const CONFIGS = {
  preview: 'dev/preview/vite.config.ts',
  portal: 'portal/vite.config.ts',
};

/** Makes a production build of `site` under `parentDirectory`, and resolves to its path. */
export const buildSite = async (
  site: keyof typeof CONFIGS,
  parentDirectory: string,
) => {
  const outputDirectory = join(parentDirectory, site);
  await promisify(execFile)(
    process.execPath,
    [
      'node_modules/vite/bin/vite.js',
      'build',
      '--config',
      CONFIGS[site],
      '--outDir',
      outputDirectory,
      '--logLevel',
      'error',
    ],
    {cwd: ROOT, env: {...process.env, NODE_ENV: 'production'}},
  );
  return outputDirectory;
};

export const serveDirectory = async (directory: string) => {
  const server = express()
    .use(express.static(directory))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
};
