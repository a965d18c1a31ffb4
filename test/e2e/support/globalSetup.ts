import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Gives the run a folder for its builds, and removes it afterwards. */
export default async () => {
  const folder = await mkdtemp(join(tmpdir(), 'farestub-e2e-'));
  process.env.E2E_BUILDS = folder;
  return () => rm(folder, {recursive: true, force: true});
};
