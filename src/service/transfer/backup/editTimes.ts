import type {AuditEntry} from '@farestub/core/model';
import {codeKey} from '@farestub/core/text';

/** Maps an audit subject (a setting or a pass) to the timestamp of its last edit. */
export type EditTimes = Map<string, string>;

export const getPassSubject = (passNumber: string): string =>
  `pass ${codeKey(passNumber)}`;

export const updateEditTimes = (
  editTimes: EditTimes,
  audits: AuditEntry[],
): void => {
  for (const {details, at: editedAt} of audits) {
    if (details.subject === undefined) {
      continue;
    }
    const subject =
      details.subject === 'pass'
        ? getPassSubject(String(details.name))
        : String(details.subject);
    if (editedAt > (editTimes.get(subject) ?? '')) {
      editTimes.set(subject, editedAt);
    }
  }
};
