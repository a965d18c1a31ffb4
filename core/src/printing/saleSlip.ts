import {sumAmounts} from '../fares';
import type {PrintTemplate, Ticket, Trip} from '../model';
import {getKindLabelKey, routeLabel, serialSpan, ticketKind} from '../reports';
import type {Wording} from '../reports';
import {stageName} from '../stages';
import {RULE, centered, paragraph, row, withTemplate} from './document';
import type {Block, PrintDocument} from './document';

export type SlipTicket = Pick<
  Ticket,
  | 'serial'
  | 'fromOrder'
  | 'toOrder'
  | 'type'
  | 'qty'
  | 'amount'
  | 'payment'
  | 'paymentRef'
  | 'issuedAt'
>;

export interface SaleSlip {
  trip: Pick<Trip, 'routeCode' | 'routeName' | 'vehicleNo' | 'currency'>;
  stages: readonly {name: string}[];
  /** The lines of one sale. */
  tickets: SlipTicket[];
  duplicate: boolean;
}

const slipBody = (
  {trip, stages, tickets, duplicate}: SaleSlip,
  wording: Wording,
): Block[] => {
  const [first] = tickets;
  if (!first) {
    throw new RangeError('A slip needs a ticket');
  }
  const {t} = wording;
  const money = (amount: number): string =>
    wording.amount(amount, trip.currency);
  const last = tickets[tickets.length - 1] ?? first;
  const payments = new Set(tickets.map(ticket => ticket.payment));
  const walletRef = tickets.find(
    ticket => ticket.payment === 'ewallet',
  )?.paymentRef;

  const lineOf = (ticket: SlipTicket): Block => {
    const {serial, qty, amount, payment, paymentRef} = ticket;
    const paid = payment === 'cash' || payment === 'ewallet';
    return row(
      `#${serial} ${wording.t(getKindLabelKey(ticketKind(ticket)))}`,
      money(amount),
      {
        note: `${qty} x ${paid ? money(amount / qty) : paymentRef}`,
      },
    );
  };

  return [
    duplicate && centered(t('paper.duplicate'), 'large'),
    payments.has('prebooked') && centered(t('paper.boardingTicket'), 'bold'),
    row(t('paper.ticketNo'), serialSpan(first.serial, last.serial), {
      style: 'bold',
    }),
    paragraph(wording.dateTime(first.issuedAt)),
    paragraph(routeLabel(trip)),
    trip.vehicleNo !== '' && row(t('sheet.vehicle'), trip.vehicleNo),
    RULE,
    paragraph(t('paper.from', {stop: stageName(stages, first.fromOrder)})),
    paragraph(t('paper.to', {stop: stageName(stages, first.toOrder)}), 'bold'),
    RULE,
    ...tickets.map(lineOf),
    row(t('paper.total'), money(sumAmounts(tickets)), {style: 'large'}),
    row(
      t('paper.payment'),
      [...payments].map(payment => t(`paymentMethods.${payment}`)).join(', '),
    ),
    !!walletRef && row(t('paper.reference'), walletRef),
  ].filter(block => block !== false);
};

export const saleSlipDocument = (
  slip: SaleSlip,
  template: PrintTemplate,
  wording: Wording,
): PrintDocument => withTemplate(template, slipBody(slip, wording));
