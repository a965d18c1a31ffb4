import {RECEIPT_OUTCOMES} from '@farestub/core/api/payments';
import type {Payment} from '@farestub/core/model';
import {toInstant} from '@farestub/core/time';
import {and, eq, inArray, lte, or, sql} from 'drizzle-orm';
import {reconcileBookings} from '../bookings/store';
import type {Queryable} from '../db/connect';
import {devices} from '../people/schema';
import {trips} from '../reports/schema';
import {walletAttempts} from '../sync/schema';
import type {PaymentRecords} from '../sync/types';
import {applyChecks} from './checks';
import {judgePayment} from './judge';
import {groupByRef, lockReferences, ticketsReferringTo} from './references';
import {payments, receipts, ticketReferences} from './schema';
import {appendSettlementNotes} from './settlements';

export const paymentOfReceipt = and(
  eq(payments.operatorId, receipts.operatorId),
  eq(payments.ref, receipts.ref),
);

const tripOfPayment = and(
  eq(trips.id, payments.tripId),
  eq(trips.deviceKey, payments.deviceKey),
);

const deviceJoinCondition = eq(devices.key, payments.deviceKey);

// A phone with a backlog sends a closed trip's header before that trip's tickets.
const isTripSynced = sql<boolean>`(${trips.status} = 'closed' and ${devices.backlog} = 0) is true`;

/** Brings outcomes and flags into line with the facts. The caller has locked the references. */
export const reconcilePayments = async (
  tx: Queryable,
  operatorId: string,
  refs: string[],
): Promise<void> => {
  if (refs.length === 0) {
    return;
  }
  const requestsOf = groupByRef(
    await tx
      .select({
        ref: payments.ref,
        amount: payments.amount,
        currency: payments.currency,
        deviceKey: payments.deviceKey,
        deviceId: payments.deviceId,
        tripId: payments.tripId,
        attemptStatus: walletAttempts.status,
        isTripSynced,
      })
      .from(payments)
      .innerJoin(devices, deviceJoinCondition)
      .leftJoin(
        walletAttempts,
        and(
          eq(walletAttempts.id, payments.ref),
          eq(walletAttempts.deviceKey, payments.deviceKey),
        ),
      )
      .leftJoin(trips, tripOfPayment)
      .where(
        and(eq(payments.operatorId, operatorId), inArray(payments.ref, refs)),
      ),
  );
  const receiptsOf = groupByRef(
    await tx
      .select()
      .from(receipts)
      .where(
        and(
          eq(receipts.operatorId, operatorId),
          inArray(receipts.ref, refs),
          // Money that nobody asked for is judged once: thousands can share an empty reference.
          or(
            inArray(
              receipts.ref,
              refs.filter(ref => requestsOf(ref).length > 0),
            ),
            eq(receipts.outcome, 'awaitingTicket'),
          ),
        ),
      )
      .orderBy(receipts.id),
  );
  const ticketsOf = await ticketsReferringTo(tx, operatorId, 'ewallet', refs);

  const verdicts = refs.map(ref =>
    judgePayment({
      request: requestsOf(ref)[0],
      receipts: receiptsOf(ref),
      tickets: ticketsOf(ref),
    }),
  );
  const changed = verdicts
    .flatMap(verdict => verdict.outcomes)
    .filter(({receipt, outcome}) => receipt.outcome !== outcome);
  for (const outcome of RECEIPT_OUTCOMES) {
    const ids = changed
      .filter(change => change.outcome === outcome)
      .map(({receipt}) => receipt.id);
    if (ids.length > 0) {
      await tx.update(receipts).set({outcome}).where(inArray(receipts.id, ids));
    }
  }
  const checks = await appendSettlementNotes(
    tx,
    operatorId,
    verdicts.flatMap(verdict => verdict.checks),
  );
  await applyChecks(tx, operatorId, checks);
};

const reconcileOperatorBatches = async (
  tx: Queryable,
  operatorId: string,
  batches: PaymentRecords[],
): Promise<void> => {
  const tickets = batches.flatMap(batch =>
    batch.tickets.map(ticket => ({...ticket, deviceKey: batch.deviceKey})),
  );
  const attempts = batches.flatMap(batch => batch.walletAttempts);
  const refsOf = (payment: Payment): string[] =>
    tickets.flatMap(ticket =>
      ticket.payment === payment ? [ticket.paymentRef ?? ''] : [],
    );
  const refs = [
    ...new Set([...refsOf('ewallet'), ...attempts.map(({id}) => id)]),
  ];
  const codes = [...new Set(refsOf('prebooked'))];
  if (tickets.length > 0) {
    await tx
      .insert(ticketReferences)
      .values(
        tickets.map(({paymentRef, deviceKey, serial}) => ({
          operatorId,
          ref: paymentRef ?? '',
          deviceKey,
          serial,
        })),
      )
      .onConflictDoNothing();
  }
  await lockReferences(tx, operatorId, [...refs, ...codes]);
  await reconcilePayments(tx, operatorId, refs);
  await reconcileBookings(tx, operatorId, codes);
};

/** Runs once in a sync transaction, after the rows of all its batches are written. */
export const reconcileBatches = async (
  tx: Queryable,
  batches: PaymentRecords[],
): Promise<void> => {
  const operatorIds = new Set(batches.map(batch => batch.operatorId));
  for (const operatorId of [...operatorIds].sort()) {
    await reconcileOperatorBatches(
      tx,
      operatorId,
      batches.filter(batch => batch.operatorId === operatorId),
    );
  }
};

/** How long a phone has to send the ticket for money that has come. */
const TICKET_GRACE_MS = 15 * 60_000;
const REVIEWED_AT_ONCE = 1_000;

/**
 * Looks again at money whose phone has stayed silent or whose trip has closed.
 * It runs before flags or payments are read, so no process needs a timer.
 */
export const reviewUnticketedMoney = async (
  db: Queryable,
  operatorId: string,
  nowMs: number,
): Promise<void> => {
  const isOwn = eq(receipts.operatorId, operatorId);
  const isOverdue = and(
    eq(receipts.outcome, 'awaitingTicket'),
    lte(receipts.receivedAt, toInstant(nowMs - TICKET_GRACE_MS)),
  );
  const due = await db
    .select({ref: payments.ref})
    .from(receipts)
    .innerJoin(payments, paymentOfReceipt)
    .innerJoin(devices, deviceJoinCondition)
    .leftJoin(trips, tripOfPayment)
    .where(
      and(
        isOwn,
        inArray(receipts.outcome, ['awaitingTicket', 'noTicket']),
        or(isOverdue, isTripSynced),
      ),
    )
    .orderBy(receipts.outcome)
    .limit(REVIEWED_AT_ONCE);
  const refs = due.map(({ref}) => ref);
  if (refs.length > 0) {
    await db.transaction(async tx => {
      await lockReferences(tx, operatorId, refs);
      await tx
        .update(receipts)
        .set({overdue: true})
        .where(and(isOwn, inArray(receipts.ref, refs), isOverdue));
      await reconcilePayments(tx, operatorId, refs);
    });
  }
};
