import type {Direction, Payment, TicketType, Trip} from '@farestub/core/model';

export const PAYMENT_LABELS: Record<Payment, string> = {
  cash: 'Cash',
  ewallet: 'E-wallet',
  pass: 'Pass',
  prebooked: 'Pre-booked',
};

export const TICKET_TYPE_LABELS: Record<TicketType, string> = {
  adult: 'Adult',
  child: 'Child',
  concession: 'Concession',
  luggage: 'Luggage',
  prebooked: 'Pre-booked',
};

export const vehicleOf = ({vehicleNo}: Pick<Trip, 'vehicleNo'>): string =>
  vehicleNo || 'No vehicle number';

export const routeOf = ({
  routeCode,
  routeName,
}: Pick<Trip, 'routeCode' | 'routeName'>): string =>
  `${routeCode} · ${routeName}`;

export const deviceLink = (deviceId: string): string =>
  `/devices?search=${deviceId}`;

export const DIRECTION_LABELS: Record<Direction, string> = {
  forward: 'Forward',
  reverse: 'Reverse',
};
