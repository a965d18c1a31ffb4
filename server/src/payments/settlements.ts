import {and, eq, inArray} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {flags} from '../flags/schema';
import type {Check} from './checks';
import {getReceiptCause} from './judge';

const isRefundDue = ({kind, fails}: Check): boolean =>
  kind === 'refundDue' && fails;

const getTransactionCause = ({details}: Check): string =>
  getReceiptCause(String(details?.transactionId));

/**
 * An administrator may have refunded a transaction under `moneyWithoutTicket`
 * before its phone synced. Appends that settlement to the message of each
 * `refundDue` for the same transaction, so that it is not refunded twice.
 */
export const appendSettlementNotes = async (
  tx: Queryable,
  operatorId: string,
  checks: Check[],
): Promise<Check[]> => {
  const causes = checks.filter(isRefundDue).map(getTransactionCause);
  if (causes.length === 0) {
    return checks;
  }
  const rows = await tx
    .select({cause: flags.cause, settled: flags.settled})
    .from(flags)
    .where(
      and(
        eq(flags.operatorId, operatorId),
        eq(flags.kind, 'moneyWithoutTicket'),
        inArray(flags.cause, causes),
      ),
    );
  const settlements = new Map(rows.map(row => [row.cause, row.settled]));
  return checks.map(check => {
    const settlement = isRefundDue(check)
      ? settlements.get(getTransactionCause(check))
      : undefined;
    if (!settlement) {
      return check;
    }
    const {by, note} = settlement;
    return {
      ...check,
      message: `${check.message} Check that it has not been refunded already. ${by} settled an earlier flag for this transaction: "${note}"`,
    };
  });
};
