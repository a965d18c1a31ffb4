import {z} from 'zod';
import {LIMITS, RECORD_KINDS, countField, instantField} from '../model';
import type {RecordKind} from '../model';
import {endpoint} from './endpoint';

export const SYNC_FORMAT = 1;

const byKind = <Item extends z.ZodType>(
  item: Item,
): Record<RecordKind, z.ZodOptional<z.ZodArray<Item>>> =>
  Object.fromEntries(
    RECORD_KINDS.map(kind => [kind, z.array(item).optional()]),
  ) as Record<RecordKind, z.ZodOptional<z.ZodArray<Item>>>;

/** Records are checked one by one against `recordSchemas`, so a bad one holds up no other. */
export const syncRequestSchema = z
  .object({
    format: z.literal(SYNC_FORMAT),
    /** By the phone's clock. */
    sentAt: instantField,
    /** The configuration that the phone holds. */
    configVersion: countField,
    /** Records still queued behind this batch. */
    backlog: countField,
    ...byKind(z.unknown()),
  })
  .refine(
    batch =>
      RECORD_KINDS.reduce(
        (count, kind) => count + (batch[kind]?.length ?? 0),
        0,
      ) <= LIMITS.recordsPerBatch,
    `A batch holds at most ${LIMITS.recordsPerBatch} records`,
  );
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const revisionSchema = z.object({id: z.string(), rev: z.number()});

export const refusedRecordSchema = revisionSchema.extend({
  kind: z.enum(RECORD_KINDS),
  reason: z.string(),
});
export type RefusedRecord = z.infer<typeof refusedRecordSchema>;

export const syncResponseSchema = z.object({
  /** Each names the revision sent. The server now holds that one or a later. */
  accepted: z.object(byKind(revisionSchema)),
  refused: z.array(refusedRecordSchema),
  /** The operator's latest. A phone that holds a lower one pulls `/config`. */
  configVersion: countField,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const sync = endpoint({
  method: 'POST',
  path: '/sync',
  summary: "Store a batch of a phone's records, each exactly once",
  access: ['staff', 'device'],
  body: syncRequestSchema,
  maxBodyBytes: 2 * 1024 * 1024,
  response: syncResponseSchema,
});
