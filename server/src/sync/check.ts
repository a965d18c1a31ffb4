import type {RefusedRecord, SyncRequest} from '@farestub/core/api/sync';
import {RECORD_KINDS, recordSchemas, ticketId} from '@farestub/core/model';
import type {RecordKind, RecordOf} from '@farestub/core/model';
import {z} from 'zod';
import type {Batch, Sender} from './types';

const SCHEMAS = Object.fromEntries(
  RECORD_KINDS.map(kind => [kind, z.compile<z.ZodType>(recordSchemas[kind])]),
) as {[Kind in RecordKind]: z.ZodType<RecordOf[Kind]>};

const REASON_LENGTH = 300;

/** As much of a bad record's name as can be read, so that the phone can find it. */
const nameSchema = z
  .object({id: z.string().max(200).catch(''), rev: z.number().catch(0)})
  .catch({id: '', rev: 0});

const reasonOf = ({issues}: z.ZodError): string =>
  issues
    .slice(0, 3)
    .map(({path, message}) =>
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ')
    .slice(0, REASON_LENGTH);

const checkKind = <Kind extends RecordKind>(
  kind: Kind,
  sent: unknown[],
  {deviceId}: Sender,
  refused: RefusedRecord[],
): RecordOf[Kind][] => {
  const refuse = (record: unknown, reason: string): void => {
    refused.push({kind, ...nameSchema.parse(record), reason});
  };
  const byId = new Map<string, RecordOf[Kind]>();
  for (const input of sent) {
    const parsed = SCHEMAS[kind].safeParse(input);
    if (!parsed.success) {
      refuse(input, reasonOf(parsed.error));
      continue;
    }
    const record: RecordOf[Kind] = parsed.data;
    if ('serial' in record && record.id !== ticketId(deviceId, record.serial)) {
      refuse(record, "The id is not this device's id with the ticket's serial");
      continue;
    }
    const twin = byId.get(record.id);
    const wins = !twin || record.rev > twin.rev;
    if (wins) {
      byId.set(record.id, record);
    }
    if (twin) {
      refuse(wins ? twin : record, 'The batch holds this record twice');
    }
  }
  return [...byId.values()];
};

/** Checks each record on its own, so that a bad one holds up no other. */
export const checkBatch = (
  request: SyncRequest,
  sender: Sender,
  receivedAtMs: number,
): Batch => {
  const {sentAt, configVersion, backlog} = request;
  const batch: Batch = {
    sender,
    sentAt,
    receivedAtMs,
    configVersion,
    backlog,
    records: {},
    refused: [],
    size: 0,
  };
  for (const kind of RECORD_KINDS) {
    const sent = request[kind];
    if (sent) {
      const records = checkKind(kind, sent, sender, batch.refused);
      Object.assign(batch.records, {[kind]: records});
      batch.size += records.length;
    }
  }
  return batch;
};
