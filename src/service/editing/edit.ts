import type {AuditEntry, Settings} from '@farestub/core/model';
import type {ListChanges} from '../catalog/edition';
import type {Transaction} from '../ledger/transaction';

export type EditAudit = Pick<AuditEntry, 'kind' | 'details'>;

/** A change to the configuration. One with nothing to audit changed nothing. */
export interface Edit extends ListChanges {
  audits: EditAudit[];
  settings?: Settings;
  /** Runs inside the commit, so that no sale can come between. It refuses by throwing. */
  guard?(tx: Transaction): Promise<void>;
}

const KINDS = {
  route: 'fareEdit',
  rules: 'fareEdit',
  currency: 'fareEdit',
  pass: 'configEdit',
  groups: 'configEdit',
  expenseTypes: 'configEdit',
  template: 'configEdit',
  radius: 'configEdit',
} as const;

export type Subject = keyof typeof KINDS;

export const audit = (
  subject: Subject,
  action: 'saved' | 'deleted',
  name = '',
): EditAudit => ({kind: KINDS[subject], details: {subject, action, name}});

/** For values that a schema has parsed, which puts their keys in one order. */
export const isSame = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a) === JSON.stringify(b);
