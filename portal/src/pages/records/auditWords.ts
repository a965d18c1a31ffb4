import {currencySchema, instantField} from '@farestub/core/model';
import type {AuditEntry, AuditKind} from '@farestub/core/model';
import type {Format} from '../../format';

export const AUDIT_LABELS: Record<AuditKind, string> = {
  void: 'Ticket voided',
  stageBack: 'Stage moved back',
  lockReset: 'Stage lock reset',
  fareEdit: 'Fares edited',
  configEdit: 'Settings edited',
  clockJump: 'Clock jumped back',
  clockAccepted: 'Clock accepted',
  modeChange: 'Mode changed',
  restore: 'Backup restored',
  powerCut: 'Power cut',
};

const SUBJECTS = new Map<unknown, string>([
  ['rules', 'fare rules'],
  ['groups', 'route groups'],
  ['expenseTypes', 'expense types'],
  ['template', 'ticket header and footer'],
  ['radius', 'stage radius'],
]);

type Details = AuditEntry['details'];

const edit = ({subject = 'settings', action, name}: Details): string =>
  `${action === 'deleted' ? 'Deleted' : 'Changed'} the ${SUBJECTS.get(subject) ?? subject}${name ? ` "${name}"` : ''}`;

const clockChange = ({from, to}: Details, format: Format): string => {
  const [before, after] = [from, to].map(value => {
    const instant = instantField.safeParse(value).data;
    return instant ? format.dateTime(instant) : 'an unknown time';
  });
  return `From ${before} to ${after}`;
};

// The API takes any details from a phone, so each is checked before it is formatted.
const DESCRIBERS: Record<
  AuditKind,
  (details: Details, format: Format) => string
> = {
  void: ({serial, amount, currency, decimals, reason}, {money}) =>
    `Serial ${serial}, ${money(Number(amount), currencySchema.safeParse({code: currency, decimals}).data)}${reason ? `: ${reason}` : ''}`,
  stageBack: ({from, to}) => `From ${from} back to ${to}`,
  lockReset: ({stage}) => `At ${stage}`,
  fareEdit: edit,
  configEdit: edit,
  clockJump: clockChange,
  clockAccepted: clockChange,
  modeChange: ({mode, operator}) =>
    mode === 'linked' ? `Linked to ${operator}` : 'Set to standalone',
  restore: ({records}, {count}) =>
    `${count(Number(records), 'record')} restored`,
  powerCut: ({commits, lost}, {count}) =>
    `${count(Number(commits), 'save')} recovered, ${lost || 'none'} lost`,
};

export const describeAudit = (
  {kind, details}: Pick<AuditEntry, 'kind' | 'details'>,
  format: Format,
): string => DESCRIBERS[kind](details, format);
