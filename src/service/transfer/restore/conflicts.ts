import type {CashUp, Ticket, Trip} from '@farestub/core/model';

/** Merges two versions of a record. Returns `local` itself if nothing must be written. */
export type ConflictResolver<Value> = (local: Value, incoming: Value) => Value;

export const resolveByRevision = <Value extends {rev: number}>(
  local: Value,
  incoming: Value,
): Value => (incoming.rev > local.rev ? incoming : local);

/** Two devices can revise a ticket independently after a restore. Keeps the changes of both. */
export const resolveTicket: ConflictResolver<Ticket> = (local, incoming) => {
  const newer = resolveByRevision(local, incoming);
  const older = newer === local ? incoming : local;
  const merged = {
    printed: newer.printed || older.printed,
    duplicates: Math.max(newer.duplicates, older.duplicates),
    mistake: newer.mistake ?? older.mistake,
    voided: newer.voided || older.voided,
    voidReason: newer.voidReason ?? older.voidReason,
  };
  const fields = Object.keys(merged) as (keyof typeof merged)[];
  const isUnchanged = fields.every(field => merged[field] === newer[field]);
  return isUnchanged ? newer : {...newer, ...merged, rev: newer.rev + 1};
};

/** Breaks a revision tie by the time of the count. */
export const resolveCashUp: ConflictResolver<CashUp> = (local, incoming) =>
  incoming.rev === local.rev && incoming.at > local.at
    ? incoming
    : resolveByRevision(local, incoming);

/** Sales and sync do not increment a trip's `rev`, so a tie is broken by `endedAt` and `status`. */
export const resolveTrip: ConflictResolver<Trip> = (local, incoming) => {
  if (incoming.rev !== local.rev) {
    return resolveByRevision(local, incoming);
  }
  const endedLater = (incoming.endedAt ?? '') > (local.endedAt ?? '');
  const syncedLater = incoming.status === 'synced' && local.status === 'closed';
  return endedLater || syncedLater ? incoming : local;
};
