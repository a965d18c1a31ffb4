import type {RefusedRecord, SyncRequest} from '@farestub/core/api/sync';
import type {RecordBatch, Ticket, WalletAttempt} from '@farestub/core/model';

/** The phone behind a token. */
export interface Sender {
  operatorId: string;
  deviceId: string;
  deviceKey: number;
}

/** A batch whose records have passed every check that needs no database. */
export interface Batch extends Pick<
  SyncRequest,
  'sentAt' | 'configVersion' | 'backlog'
> {
  sender: Sender;
  receivedAtMs: number;
  records: RecordBatch;
  refused: RefusedRecord[];
  /** How many `records` there are. */
  size: number;
}

/** What a batch added or revised that concerns wallets and bookings. */
export interface PaymentRecords extends Sender {
  tickets: Ticket[];
  walletAttempts: WalletAttempt[];
}
