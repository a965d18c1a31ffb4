import type {ReceiptOutcome} from '@farestub/core/api/payments';
import type {Currency, WalletAttempt} from '@farestub/core/model';
import {formatAmount, wholeUnit} from '@farestub/core/money';
import type {Check} from './checks';
import type {ReferringTicket} from './references';
import type {PaymentRow, ReceiptRow} from './schema';

interface Money {
  amount: number;
  currency: Currency;
}

/** What a phone asked for, and what it has since said of it. */
export interface Request extends Pick<
  PaymentRow,
  'amount' | 'currency' | 'deviceKey' | 'deviceId' | 'tripId'
> {
  attemptStatus: WalletAttempt['status'] | null;
  /** The trip is closed and its phone has no backlog, so no ticket can follow. */
  isTripSynced: boolean;
}

/** All that the server knows of one reference. Its lists are oldest first. */
export interface ReferenceFacts {
  request: Request | undefined;
  receipts: ReceiptRow[];
  tickets: ReferringTicket[];
}

export interface Verdict {
  outcomes: {receipt: ReceiptRow; outcome: ReceiptOutcome}[];
  checks: Check[];
}

/** An operator may count in fewer decimals than its bank does. */
export const isSameMoney = (a: Money, b: Money): boolean =>
  a.currency.code === b.currency.code &&
  a.amount * wholeUnit(b.currency) === b.amount * wholeUnit(a.currency);

const shown = ({amount, currency}: Money): string =>
  formatAmount(amount, currency, 'en');

/** The `cause` of every flag about one bank transaction. */
export const getReceiptCause = (transactionId: string): string =>
  `receipt ${transactionId}`;

const aboutReceipt = (
  {ref, transactionId, amount, currency}: ReceiptRow,
  request: Request | undefined,
): Omit<Check, 'kind' | 'fails' | 'message'> => ({
  cause: getReceiptCause(transactionId),
  details: {ref, transactionId},
  money: {amount, currency},
  deviceId: request?.deviceId,
  tripId: request?.tripId,
});

const arrived = (receipt: ReceiptRow): string =>
  `${shown(receipt)} arrived in transaction ${receipt.transactionId}`;

/** Money that no ticket can ever answer. */
const checkStray = (
  receipt: ReceiptRow,
  request: Request | undefined,
): Check => {
  const about = {...aboutReceipt(receipt, request), fails: true};
  if (!request) {
    const reference = receipt.ref
      ? `with the reference ${receipt.ref}, which no phone asked for`
      : 'with no reference';
    const message = `${arrived(receipt)} ${reference}.`;
    return {...about, kind: 'moneyWithoutTicket', message};
  }
  const fault = isSameMoney(receipt, request)
    ? 'for a fare that had already been paid'
    : `for a fare of ${shown(request)}, so it bought no ticket`;
  return {
    ...about,
    kind: 'refundDue',
    message: `${arrived(receipt)} ${fault}.`,
  };
};

const checkTicket = (
  ticket: ReferringTicket,
  currency: Currency | null,
  paidBy: ReceiptRow | undefined,
): Check[] => {
  const {ref, serial, amount, deviceId, tripId, voided} = ticket;
  const about = {
    cause: `ticket ${deviceId} ${serial}`,
    details: {ref, serial},
    money: currency && {amount, currency},
    deviceId,
    tripId,
  };
  const unpaid: Check = {
    ...about,
    kind: 'ticketWithoutMoney',
    fails: !paidBy && !voided,
    message: `Ticket ${serial} was sold by e-wallet, but no money has arrived for it under the reference ${ref}.`,
  };
  if (!paidBy || !voided) {
    return [unpaid];
  }
  const {transactionId} = paidBy;
  return [
    unpaid,
    {
      ...about,
      kind: 'refundDue',
      fails: true,
      details: {...about.details, transactionId},
      message: `Ticket ${serial} was paid in transaction ${transactionId} and then voided.`,
    },
  ];
};

/** The payment of the right amount, of which `unticketed` has no ticket. */
const judgeFare = (
  receipt: ReceiptRow,
  request: Request,
  unticketed: number,
): {outcome: ReceiptOutcome; checks: Check[]} => {
  const {attemptStatus, isTripSynced, currency} = request;
  const givenUp =
    unticketed === request.amount &&
    (attemptStatus === 'abandoned' ||
      (isTripSynced && attemptStatus !== 'issued'));
  let outcome: ReceiptOutcome = 'ticketed';
  if (givenUp) {
    outcome = 'refundDue';
  } else if (unticketed > 0) {
    outcome = receipt.overdue ? 'noTicket' : 'awaitingTicket';
  }
  const about = {
    ...aboutReceipt(receipt, request),
    money: {amount: unticketed, currency},
  };
  return {
    outcome,
    checks: [
      {
        ...about,
        kind: 'refundDue',
        fails: outcome === 'refundDue',
        message: `${arrived(receipt)} for a sale that was switched to cash, cancelled or ended with its trip.`,
      },
      {
        ...about,
        kind: 'moneyWithoutTicket',
        fails: outcome === 'noTicket',
        message: `${arrived(receipt)}, and the phone has not sent its ticket.`,
      },
    ],
  };
};

/**
 * Accounts for one reference's money. It reads only the facts, so the order in
 * which they arrived makes no difference.
 */
export const judgePayment = ({
  request,
  receipts,
  tickets,
}: ReferenceFacts): Verdict => {
  const fare = request && receipts.find(each => isSameMoney(each, request));
  const strays = receipts.filter(receipt => receipt !== fare);
  const checks = strays.map(receipt => checkStray(receipt, request));
  const outcomes: Verdict['outcomes'] = strays.map(receipt => ({
    receipt,
    outcome: request ? 'refundDue' : 'noTicket',
  }));

  let unticketed = fare ? request.amount : 0;
  let voided = false;
  for (const ticket of tickets.filter(({amount}) => amount > 0)) {
    const paid =
      ticket.deviceKey === request?.deviceKey && ticket.amount <= unticketed;
    if (paid) {
      unticketed -= ticket.amount;
      voided ||= ticket.voided;
    }
    const currency = ticket.currency ?? request?.currency ?? null;
    checks.push(...checkTicket(ticket, currency, paid ? fare : undefined));
  }

  if (fare) {
    const judged = judgeFare(fare, request, unticketed);
    checks.push(...judged.checks);
    outcomes.push({
      receipt: fare,
      outcome: voided && unticketed === 0 ? 'refundDue' : judged.outcome,
    });
  }
  return {outcomes, checks};
};
