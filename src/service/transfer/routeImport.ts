import {utf8} from '@scure/base';
import {IMPORT_LIMITS, importText, planImport} from '@farestub/core/import';
import type {ImportPlan, ImportResult} from '@farestub/core/import';
import {Refusal} from '@farestub/core/refusal';
import {toInstant} from '@farestub/core/time';
import type {ServiceBase} from '../base';
import type {Editing} from '../editing/editing';
import type {FilesPort, PickedFile} from '../ports';

/** The text of a CSV file or of pasted spreadsheet cells. */
export interface ImportSource {
  name: string;
  text: string;
}

/** The destination of a source that names no route. Defaults to the best-matching route. */
export type ImportTarget = 'newRoute' | {routeId: string};

export interface RouteImport {
  /** Resolves to `null` if the user cancels the picker. */
  pickCsvFile(): Promise<ImportSource | null>;
  parseImport(source: ImportSource): ImportResult;
  /** Compares `result` with the catalog. Read-only. */
  planImport(result: ImportResult, target?: ImportTarget): Promise<ImportPlan>;
  /** Atomic. Resolves to the number of changed routes. Throws `importLinked` in linked mode. */
  applyImport(plan: ImportPlan): Promise<number>;
}

const readUtf8Text = async (file: PickedFile): Promise<string> => {
  const maxBytes = IMPORT_LIMITS.textBytes;
  if (file.sizeBytes > maxBytes) {
    throw new Refusal(
      'csvTooLarge',
      `File size ${file.sizeBytes} exceeds the limit of ${maxBytes} bytes`,
      {megabytes: maxBytes / 2 ** 20},
    );
  }
  const bytes = await file.read(0, file.sizeBytes);
  try {
    // In @scure/base, `encode` converts bytes to a string. Hermes has no TextDecoder.
    return utf8.encode(bytes);
  } catch (cause) {
    const message = `File "${file.name}" is not valid UTF-8`;
    throw new Refusal('csvNotUtf8', message, {}, {cause});
  }
};

export const createRouteImport = (
  {ports, ledger, catalog}: ServiceBase,
  files: FilesPort,
  editing: Pick<Editing, 'saveRoutes'>,
): RouteImport => ({
  async pickCsvFile() {
    const file = await files.pick();
    if (!file) {
      return null;
    }
    try {
      return {name: file.name, text: await readUtf8Text(file)};
    } finally {
      await file.close();
    }
  },
  parseImport({name, text}) {
    const {currency, defaultRadiusM: radiusM} = catalog.edition().settings;
    const now = toInstant(ports.clock.nowMs());
    return importText(text, {name, currency, radiusM, now});
  },
  planImport: async (result, target) =>
    planImport(result, {
      routes: await catalog.routes(),
      groups: catalog.edition().settings.groups,
      loadRoutes: async ids =>
        target === 'newRoute' ? [] : Promise.all(ids.map(catalog.route)),
      intoRouteId: target === 'newRoute' ? undefined : target?.routeId,
    }),
  async applyImport({changes, newGroups}) {
    if (ledger.head().device.mode === 'linked') {
      throw new Refusal(
        'importLinked',
        'Route import requires device mode "standalone", got "linked"',
      );
    }
    const routes = changes
      .filter(({action}) => action !== 'unchanged')
      .map(({route}) => route);
    await editing.saveRoutes(routes, newGroups);
    return routes.length;
  },
});
