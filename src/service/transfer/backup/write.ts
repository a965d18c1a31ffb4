import type {RecordOf} from '@farestub/core/model';
import {toInstant} from '@farestub/core/time';
import type {ServiceBase} from '../../base';
import {catalogKeys, readPasses, readRouteIndex} from '../../catalog/edition';
import {keys} from '../../ledger/layout';
import type {Ledger} from '../../ledger/ledger';
import type {TripDetail} from '../../ledger/reader';
import {numbersIn, splitIntoPages} from '../../ledger/serialRanges';
import {pingId} from '../../ledger/trips';
import type {WriteBytes} from '../../ports';
import {splitIntoChunks} from '../../storage/keyValue';
import type {ProgressReporter} from '../progress';
import {MAX_TABLE_ROWS, encodeTable} from './columnar';
import type {BackupEntry, EntryOf, TableKind} from './entries';
import {writeFrames} from './frames';

type EntryWriter = (entry: BackupEntry) => Promise<void>;

const createHeader = ({
  ledger,
  store,
  ports,
}: ServiceBase): EntryOf<'header'> => {
  const {device, queues} = ledger.head();
  const {theme, language, lastTrip} = store.getState().preferences;
  return {
    type: 'header',
    savedAt: toInstant(ports.clock.nowMs()),
    deviceId: device.id,
    model: ports.device.model,
    appVersion: ports.device.appVersion,
    unsyncedCount: Object.values(queues).reduce(
      (sum, {first, next}) => sum + next - first,
      0,
    ),
    printer: device.printer,
    preferences: {theme, language, lastTrip},
  };
};

const writeRecords = async <Kind extends TableKind>(
  writeEntry: EntryWriter,
  kind: Kind,
  records: RecordOf[Kind][],
): Promise<void> => {
  for (const rows of splitIntoChunks(records, MAX_TABLE_ROWS)) {
    await writeEntry({type: 'records', kind, table: encodeTable(rows)});
  }
};

const writeCatalog = async (
  writeEntry: EntryWriter,
  {ledger, ports: {storage}}: ServiceBase,
  owner: string,
): Promise<void> => {
  const edition = await ledger.read(catalogKeys.edition(owner));
  if (!edition) {
    return;
  }
  const {configVersion, settings} = edition;
  await writeEntry({type: 'catalog', owner, configVersion, settings});
  for (const indexEntry of await readRouteIndex(storage, edition)) {
    // `null` if a concurrent sync replaced it. That higher configVersion supersedes this one.
    const route = await ledger.read(catalogKeys.route(indexEntry));
    if (route) {
      await writeEntry({type: 'route', route});
    }
  }
  for (const passes of splitIntoChunks(await readPasses(storage, edition))) {
    await writeEntry({type: 'passes', passes});
  }
};

const writeTrip = async (
  writeEntry: EntryWriter,
  ledger: Ledger,
  {trip, book}: TripDetail,
): Promise<void> => {
  const {deviceId, operatorId} = book;
  const writeRecordsById = async (
    kind: TableKind,
    ids: string[],
  ): Promise<void> =>
    writeRecords(writeEntry, kind, await ledger.records(kind, ids));

  await writeEntry({type: 'trip', trip, deviceId, operatorId});
  await ledger.visitTickets(book, tickets =>
    writeRecords(writeEntry, 'tickets', tickets),
  );
  await writeRecordsById('expenses', book.expenseIds);
  await writeRecordsById('inspections', book.inspectionIds);
  const pingCount = (await ledger.read(keys.pingCount(trip.id))) ?? 0;
  for (const page of splitIntoPages([0, pingCount - 1])) {
    const pingIds = numbersIn(page).map(index => pingId(trip.id, index));
    await writeRecordsById('pings', pingIds);
  }
};

/** Streams the configuration and every record, one page at a time. Never reads the keychain. */
export const writeBackup = (
  base: ServiceBase,
  writeBytes: WriteBytes,
  reportProgress: ProgressReporter,
): Promise<void> =>
  writeFrames<BackupEntry>(writeBytes, async writeValue => {
    const {ledger, catalog} = base;
    const {registered} = ledger.head();
    const tripCount = registered.trips ?? 0;
    let writtenTripCount = 0;
    let previousStagesJson = '';
    const writeEntry: EntryWriter = entry => {
      reportProgress(writtenTripCount / (tripCount + 1));
      return writeValue(entry);
    };

    await writeEntry(createHeader(base));
    for (const owner of new Set([catalog.edition().owner, 'standalone'])) {
      await writeCatalog(writeEntry, base, owner);
    }
    await ledger.visitRegistered(
      'trips',
      async trips => {
        for (const {id} of trips) {
          const detail = await ledger.trip(id);
          const stagesJson = JSON.stringify(detail.stages);
          if (stagesJson !== previousStagesJson) {
            await writeEntry({type: 'itinerary', stages: detail.stages});
            previousStagesJson = stagesJson;
          }
          await writeTrip(writeEntry, ledger, detail);
          writtenTripCount++;
        }
      },
      tripCount,
    );
    for (const kind of ['cashUps', 'walletAttempts', 'audits'] as const) {
      await ledger.visitRegistered(
        kind,
        records => writeRecords(writeEntry, kind, records),
        registered[kind] ?? 0,
      );
    }
    reportProgress(1);
  });
