import type {z} from 'zod';
import {TICKET_TYPES, inspectionSchema} from '../model';
import type {Inspection, Stop, Ticket, Trip} from '../model';
import {isUnderWay, stageName} from '../stages';
import {voidSection} from './salesSections';
import {
  fixedRows,
  getKindLabelKey,
  sectionOf,
  serialSpan,
  ticketKind,
  tripFacts,
} from './sheet';
import type {ReportSheet, SheetRow, Wording} from './sheet';
import {passengersOf} from './totals';
import {loadOf, stageRows} from './tripFigures';
import type {Load, TripFigures} from './tripFigures';

/** What an inspector enters. */
export const inspectionEntrySchema = inspectionSchema.pick({
  inspector: true,
  headCount: true,
});
export type InspectionEntry = z.infer<typeof inspectionEntrySchema>;

export interface TripUnderCheck {
  trip: Trip;
  stages: Stop[];
  figures: TripFigures;
  tickets: Ticket[];
  inspections: Inspection[];
  at: string;
}

export interface Destination {
  order: number;
  name: string;
  passengers: number;
  /** Luggage included. */
  tickets: Ticket[];
}

export interface CheckReport extends Load {
  trip: Trip;
  stageName: string;
  /** Passengers ticketed to the current stage. */
  alightedHere: number;
  /** Of those on board, nearest first. */
  destinations: Destination[];
  inspections: Inspection[];
  sheet: ReportSheet;
}

const rowsByKind = (tickets: Ticket[], wording: Wording): SheetRow[] =>
  [...TICKET_TYPES, 'pass' as const]
    .map(id => ({id, held: tickets.filter(one => ticketKind(one) === id)}))
    .filter(({held}) => held.length > 0)
    .map(({id, held}) => ({
      id,
      label: wording.t(getKindLabelKey(id)),
      value: wording.number(held.reduce((sum, {qty}) => sum + qty, 0)),
      note: held
        .map(({serial, qty}) => `#${serial}${qty > 1 ? `x${qty}` : ''}`)
        .join(', '),
    }));

const checkSheet = (
  {trip, stages, figures, inspections, at}: TripUnderCheck,
  report: Omit<CheckReport, 'sheet'>,
  wording: Wording,
): ReportSheet => {
  const {t, number, time, dateTime} = wording;
  const {serials, totals} = figures;
  const row = fixedRows(wording);
  const aboard = report.destinations.flatMap(({tickets}) => tickets);
  const sections = [
    sectionOf('facts', null, [
      ...tripFacts(trip, wording),
      row('time', dateTime(at)),
      row('stage', report.stageName),
      serials && row('serials', serialSpan(serials.first, serials.last)),
    ]),
    sectionOf('summary', t('sheet.passengers'), [
      row('onBoard', number(report.onBoard), {strong: true}),
      row('alightedHere', number(report.alightedHere)),
      row('dropped', number(report.dropped)),
    ]),
    sectionOf(
      'types',
      t('sheet.onBoardByType'),
      rowsByKind(aboard, wording).map(({note, ...kind}) => kind),
    ),
    ...report.destinations.map(({order, name, passengers, tickets}) =>
      sectionOf(
        `to:${order}`,
        t('sheet.goingTo', {stop: name, shown: number(passengers)}),
        rowsByKind(tickets, wording),
      ),
    ),
    voidSection({currency: trip.currency, totals}, wording),
    sectionOf(
      'inspections',
      t('sheet.inspections'),
      inspections.map(inspection => ({
        id: inspection.id,
        label: inspection.inspector,
        value: time(inspection.at),
        note: t('sheet.inspectionResult', {
          counted: number(inspection.headCount),
          ticketed: number(inspection.onBoard),
          stop: stageName(stages, inspection.stageOrder),
        }),
      })),
    ),
  ];
  return {title: t('sheet.titles.check'), sections: sections.flat()};
};

const groupByDestination = (tickets: Ticket[]): Map<number, Ticket[]> => {
  const groups = new Map<number, Ticket[]>();
  for (const ticket of tickets) {
    const group = groups.get(ticket.toOrder) ?? [];
    group.push(ticket);
    groups.set(ticket.toOrder, group);
  }
  return groups;
};

export const checkReport = (
  checked: TripUnderCheck,
  wording: Wording,
): CheckReport => {
  const {trip, stages, figures, inspections} = checked;
  const aboard = checked.tickets.filter(
    ticket => !ticket.voided && isUnderWay(trip, ticket),
  );
  const ticketsByDestination = groupByDestination(aboard);
  const destinations = stageRows(trip, stages, figures)
    .map(({order, name}): Destination => {
      const tickets = ticketsByDestination.get(order) ?? [];
      const passengers = tickets.reduce(
        (sum, ticket) => sum + passengersOf(ticket),
        0,
      );
      return {order, name, passengers, tickets};
    })
    .filter(({tickets}) => tickets.length > 0);
  const report = {
    ...loadOf(trip, figures),
    trip,
    stageName: stageName(stages, trip.currentStageOrder),
    alightedHere: figures.byOrder[trip.currentStageOrder]?.alighted ?? 0,
    destinations,
    inspections,
  };
  return {...report, sheet: checkSheet(checked, report, wording)};
};
