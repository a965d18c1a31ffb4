import {readFile, stat} from 'node:fs/promises';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {isBlocked} from '@farestub/core/import';
import {importFile} from '@farestub/core/importFiles';
import {unpackRoute} from '@farestub/core/model';
import {currencyOf} from '@farestub/core/money';

const USAGE = 'Usage: npm run -s routes:check -- FILE --currency CODE';

const main = async (): Promise<void> => {
  const {values, positionals} = parseArgs({
    options: {currency: {type: 'string'}},
    allowPositionals: true,
  });
  const [typedPath, extra] = positionals;
  if (!typedPath || extra || !values.currency) {
    throw new Error(USAGE);
  }
  // npm runs scripts from the project's root, and keeps the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '.', typedPath);
  const result = await importFile(
    {
      size: (await stat(path)).size,
      arrayBuffer: async () => new Uint8Array(await readFile(path)).buffer,
    },
    {
      name: basename(path),
      currency: currencyOf(values.currency),
      now: new Date().toISOString(),
    },
  );
  const routes = result.routes.map(route => ({
    code: route.code,
    name: route.name,
    stages: route.stages.map(({name, lat, lng}) => ({name, lat, lng})),
    fares: unpackRoute(route).fares.cells(),
  }));
  console.log(JSON.stringify({routes, problems: result.problems}));
  // Not process.exit, which would cut off output that a pipe has yet to take.
  process.exitCode = isBlocked(result) ? 1 : 0;
};

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
