import type {TFunction} from 'i18next';
import type {TicketKind} from '@farestub/core/reports';

export const kindName = (t: TFunction, kind: TicketKind): string =>
  t(kind === 'pass' ? 'paymentMethods.pass' : `ticketTypes.${kind}`);
