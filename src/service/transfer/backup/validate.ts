import type {z} from 'zod';
import {LIMITS, recordSchemas, ticketId} from '@farestub/core/model';
import type {PackedRoute, Pass, RecordOf, Ticket} from '@farestub/core/model';
import type {Period} from '@farestub/core/time';
import type {PickedFile} from '../../ports';
import type {ProgressReporter} from '../progress';
import {decodeTable} from './columnar';
import type {Table} from './columnar';
import {updateEditTimes} from './editTimes';
import type {EditTimes} from './editTimes';
import {entrySchema} from './entries';
import type {BackupEntry, EntryOf, TableKind} from './entries';
import {assertIntegrity, createCorruptionError} from './errors';
import {readFrames} from './frames';

export interface BackupCatalog extends EntryOf<'catalog'> {
  routes: PackedRoute[];
  passes: Pass[];
}

/** Collected during validation. Its size depends on trips and routes, not on tickets. */
export interface BackupManifest {
  header: EntryOf<'header'>;
  catalogs: BackupCatalog[];
  tripIds: Set<string>;
  auditIds: Set<string>;
  editTimes: EditTimes;
  ticketCount: number;
  maxSerialByDevice: Map<string, number>;
  period: Period | null;
  hasOpenTrip: boolean;
}

const parseValue = <Value>(schema: z.ZodType<Value>, value: unknown): Value => {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createCorruptionError('schema validation failed', result.error);
  }
  return result.data;
};

const createManifest = (header: BackupEntry): BackupManifest => {
  assertIntegrity(
    header.type === 'header',
    `first entry has type "${header.type}"`,
  );
  return {
    header,
    catalogs: [],
    tripIds: new Set(),
    auditIds: new Set(),
    editTimes: new Map(),
    ticketCount: 0,
    maxSerialByDevice: new Map(),
    period: null,
    hasOpenTrip: false,
  };
};

const addCatalogItems = (
  {catalogs}: BackupManifest,
  entry: EntryOf<'route' | 'passes'>,
): void => {
  const catalog = catalogs.at(-1);
  assertIntegrity(catalog, `"${entry.type}" entry precedes its catalog`);
  if (entry.type === 'route') {
    catalog.routes.push(entry.route);
  } else {
    catalog.passes = catalog.passes.concat(entry.passes);
  }
  assertIntegrity(
    catalog.routes.length <= LIMITS.routes &&
      catalog.passes.length <= LIMITS.passes,
    `catalog "${catalog.owner}" exceeds the route or pass limit`,
  );
};

const addTrip = (manifest: BackupManifest, {trip}: EntryOf<'trip'>): void => {
  const {id, day} = trip;
  assertIntegrity(!manifest.tripIds.has(id), `duplicate trip ${id}`);
  const {from, to} = manifest.period ?? {from: day, to: day};
  manifest.tripIds.add(id);
  manifest.period = {from: day < from ? day : from, to: day > to ? day : to};
  manifest.hasOpenTrip ||= trip.status === 'open';
};

/** Validates each distinct value of a column once, which is faster than parsing each row. */
const parseRecords = <Kind extends TableKind>(
  kind: Kind,
  table: Table,
): RecordOf[Kind][] => {
  const rows = decodeTable(table);
  const fieldSchemas: Record<string, z.ZodType> = recordSchemas[kind].shape;
  for (const [field, schema] of Object.entries(fieldSchemas)) {
    for (const value of new Set(rows.map(row => row[field]))) {
      parseValue(schema, value);
    }
  }
  return rows as RecordOf[Kind][];
};

function assertParentTrip(
  parent: EntryOf<'trip'> | null,
  records: {tripId: string}[],
): asserts parent is EntryOf<'trip'> {
  assertIntegrity(
    parent && records.every(({tripId}) => tripId === parent.trip.id),
    "a record's tripId differs from the preceding trip entry",
  );
}

const addTickets = (
  manifest: BackupManifest,
  tickets: Ticket[],
  deviceId: string,
): void => {
  assertIntegrity(
    tickets.every(({id, serial}) => id === ticketId(deviceId, serial)),
    `a ticket's id does not match its serial and deviceId ${deviceId}`,
  );
  const previousMax = manifest.maxSerialByDevice.get(deviceId) ?? 0;
  const serials = tickets.map(({serial}) => serial);
  manifest.maxSerialByDevice.set(deviceId, Math.max(previousMax, ...serials));
  manifest.ticketCount += tickets.length;
};

const addRecords = (
  manifest: BackupManifest,
  {kind, table}: EntryOf<'records'>,
  parent: EntryOf<'trip'> | null,
): void => {
  if (kind === 'tickets') {
    const tickets = parseRecords(kind, table);
    assertParentTrip(parent, tickets);
    addTickets(manifest, tickets, parent.deviceId);
  } else if (kind === 'audits') {
    const audits = parseRecords(kind, table);
    audits.forEach(({id}) => manifest.auditIds.add(id));
    updateEditTimes(manifest.editTimes, audits);
  } else if (kind === 'cashUps' || kind === 'walletAttempts') {
    parseRecords(kind, table);
  } else {
    assertParentTrip(parent, parseRecords(kind, table));
  }
};

/** Validates every frame and record of `file`. Writes nothing. */
export const validateBackup = async (
  file: PickedFile,
  reportProgress: ProgressReporter,
): Promise<BackupManifest> => {
  let manifest: BackupManifest | undefined;
  let hasItinerary = false;
  let currentTrip: EntryOf<'trip'> | null = null;
  await readFrames(file, (value, fraction) => {
    const entry = parseValue(entrySchema, value);
    if (!manifest) {
      manifest = createManifest(entry);
      return;
    }
    switch (entry.type) {
      case 'header':
        throw createCorruptionError('duplicate header entry');
      case 'catalog':
        manifest.catalogs.push({...entry, routes: [], passes: []});
        break;
      case 'route':
      case 'passes':
        addCatalogItems(manifest, entry);
        break;
      case 'itinerary':
        hasItinerary = true;
        break;
      case 'trip':
        assertIntegrity(hasItinerary, `trip ${entry.trip.id} has no itinerary`);
        currentTrip = entry;
        addTrip(manifest, entry);
        break;
      case 'records':
        addRecords(manifest, entry, currentTrip);
        break;
    }
    reportProgress(fraction);
  });
  assertIntegrity(manifest, 'no entries');
  return manifest;
};
