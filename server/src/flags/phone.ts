import type {AuditEntry} from '@farestub/core/model';
import {clockSkewMs} from '../sync/device';
import type {Batch, Sender} from '../sync/types';
import {digest} from '../auth/secrets';
import type {NewFlag} from './store';

const SUBJECTS = new Map<unknown, string>([
  ['route', 'the route'],
  ['rules', 'the discount and luggage rules'],
  ['currency', 'the currency'],
  ['pass', 'the pass'],
  ['groups', 'the route groups'],
  ['expenseTypes', 'the expense types'],
  ['template', 'the ticket header and footer'],
  ['radius', 'the stop radius'],
]);

/** One flag for each thing edited on a phone in a day, however often it is saved. */
export const localEditFlags = (
  {operatorId, deviceId}: Sender,
  added: readonly AuditEntry[],
): NewFlag[] =>
  added
    .filter(({kind}) => kind === 'fareEdit' || kind === 'configEdit')
    .map(({details, staffName, tripId, at}) => {
      const {subject, action, name} = details;
      const what =
        (SUBJECTS.get(subject) ?? 'the configuration') +
        (name ? ` "${name}"` : '');
      const signedIn = staffName ? `, while ${staffName} was signed in` : '';
      return {
        operatorId,
        kind: 'localEdit',
        cause: `${deviceId} ${at.slice(0, 10)} ${digest(what)}`,
        message: `Someone with the PIN ${action === 'deleted' ? 'deleted' : 'changed'} ${what} on phone ${deviceId}${signedIn}.`,
        details,
        deviceId,
        tripId,
      };
    });

const inWords = (minutes: number): string => {
  if (minutes < 120) {
    return `${minutes} minutes`;
  }
  const hours = Math.round(minutes / 60);
  return hours < 48 ? `${hours} hours` : `${Math.round(hours / 24)} days`;
};

/** One flag for as long as the clock stays wrong. `since` is the day on which that began. */
export const clockFlag = (batch: Batch, since: string): NewFlag => {
  const {operatorId, deviceId} = batch.sender;
  const aheadMinutes = Math.round(clockSkewMs(batch) / 60_000);
  return {
    operatorId,
    kind: 'clockSkew',
    cause: `${deviceId} ${since}`,
    message: `The clock of phone ${deviceId} was ${inWords(Math.abs(aheadMinutes))} ${aheadMinutes > 0 ? 'ahead' : 'behind'}, so its tickets may show the wrong time.`,
    details: {aheadMinutes},
    deviceId,
  };
};
