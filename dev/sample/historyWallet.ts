import type {PaymentState} from '@farestub/core/api/payments';
import {sumAmounts} from '@farestub/core/fares';
import type {Ticket, WalletAttempt} from '@farestub/core/model';
import {plainAmount} from '@farestub/core/money';
import {randomBytes} from 'node:crypto';
import {notifyPayment} from '../server/walletBank';
import type {BankLink} from '../server/walletBank';
import type {TripRecords} from './historyTrip';

/** A sale is paid by e-wallet when its `saleId` is a multiple of this. */
const WALLET_SALE_INTERVAL = 20;

const isValidCashTicket = ({payment, voided}: Ticket): boolean =>
  payment === 'cash' && !voided;

/** Returns `records` with a share of the cash sales converted to e-wallet sales. */
export const addWalletSales = (records: TripRecords): TripRecords => {
  const attemptsBySaleId = new Map<number, WalletAttempt>();
  for (const {saleId, tripId, issuedAt} of records.tickets) {
    const saleTickets = records.tickets.filter(
      ticket => ticket.saleId === saleId,
    );
    if (
      saleId % WALLET_SALE_INTERVAL === 0 &&
      saleTickets.every(isValidCashTicket)
    ) {
      attemptsBySaleId.set(saleId, {
        id: randomBytes(8).toString('hex').toUpperCase(),
        rev: 2,
        tripId,
        amount: sumAmounts(saleTickets),
        status: 'issued',
        createdAt: issuedAt,
      });
    }
  }
  return {
    ...records,
    walletAttempts: [...attemptsBySaleId.values()],
    tickets: records.tickets.map(ticket => {
      const attempt = attemptsBySaleId.get(ticket.saleId);
      return attempt
        ? {...ticket, payment: 'ewallet', paymentRef: attempt.id}
        : ticket;
    }),
  };
};

/** Uses the wallet stand-in's `transactionId`, so a callback from both counts once. */
export const sendBankCallback = async (
  bankLink: BankLink,
  {ref, amount, currency}: PaymentState,
): Promise<void> => {
  const response = await notifyPayment(bankLink, {
    transactionId: `SAMPLE-${ref.slice(0, 8)}`,
    reference: ref,
    amount: plainAmount(amount, currency),
    currency: currency.code,
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(
      `Callback for payment ${ref} returned ${response.status}: ${responseText}`,
    );
  }
};
