import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildSite} from './sites';

/** Builds the preview and the portal once for all workers, and removes them after the run. */
export default async () => {
  const buildDirectory = await mkdtemp(join(tmpdir(), 'farestub-e2e-'));
  process.env.E2E_PREVIEW_DIRECTORY = await buildSite(
    'preview',
    buildDirectory,
  );
  process.env.E2E_PORTAL_DIRECTORY = await buildSite('portal', buildDirectory);
  return () => rm(buildDirectory, {recursive: true, force: true});
};
