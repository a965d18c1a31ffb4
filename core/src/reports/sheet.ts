import type {Currency, Ticket, Trip} from '../model';

/** The reader's language and locale. */
export interface Wording {
  t(key: string, values?: Record<string, string | number>): string;
  amount(minorUnits: number, currency: Currency): string;
  number(value: number): string;
  day(day: string): string;
  time(instant: string): string;
  dateTime(instant: string): string;
}

export interface SheetRow {
  /** Unique within its section. */
  id: string;
  label: string;
  value: string;
  note?: string;
  /** A total. */
  strong?: boolean;
}

export interface SheetSection {
  id: string;
  title: string | null;
  rows: SheetRow[];
}

/** A report in words, which screen and paper both draw, so that they cannot differ. */
export interface ReportSheet {
  title: string;
  sections: SheetSection[];
  /** Who signs the paper. */
  signatures?: string[];
}

/** The rows that apply, as no section at all when none does. */
export const sectionOf = (
  id: string,
  title: string | null,
  candidates: (SheetRow | false | null)[],
): SheetSection[] => {
  const rows = candidates.filter(row => !!row);
  return rows.length === 0 ? [] : [{id, title, rows}];
};

/** Makes rows whose id also names their label. */
export const fixedRows =
  ({t}: Wording) =>
  (id: string, value: string, more: Partial<SheetRow> = {}): SheetRow => ({
    id,
    label: t(`sheet.${id}`),
    value,
    ...more,
  });

export const serialSpan = (first: number, last: number): string =>
  first === last ? `#${first}` : `#${first}-${last}`;

export const routeLabel = (
  trip: Pick<Trip, 'routeCode' | 'routeName'>,
): string => `${trip.routeCode} ${trip.routeName}`;

/** A ticket's type, with riders on a pass apart from those who paid a concession fare. */
export type TicketKind = Ticket['type'] | 'pass';

export const ticketKind = ({
  type,
  payment,
}: Pick<Ticket, 'type' | 'payment'>): TicketKind =>
  payment === 'pass' ? payment : type;

export const getKindLabelKey = (
  kind: TicketKind,
): 'paymentMethods.pass' | `ticketTypes.${Ticket['type']}` =>
  kind === 'pass' ? 'paymentMethods.pass' : `ticketTypes.${kind}`;

export const tripFacts = (trip: Trip, wording: Wording): SheetRow[] => {
  const row = fixedRows(wording);
  return [
    row('route', routeLabel(trip)),
    row('direction', wording.t(`directions.${trip.direction}`)),
    row('vehicle', trip.vehicleNo),
    row('staff', trip.staffName),
    row('notes', trip.notes),
  ].filter(({value}) => value !== '');
};
