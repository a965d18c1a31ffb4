import {cashUpSchema} from '@farestub/core/model';
import type {CashUp} from '@farestub/core/model';
import {Refusal} from '@farestub/core/refusal';
import {cashUpReport} from '@farestub/core/reports';
import type {CashUpReport, Shift, Wording} from '@farestub/core/reports';
import {keys} from '../ledger/layout';
import type {Ledger} from '../ledger/ledger';
import {addCashUpToDay, saveRecord} from '../ledger/records';
import {readDays} from './days';

/** Trips sold for different operators never share a cash-up, so none learns of another's money. */
export const readCashUps = async (
  ledger: Ledger,
  day: string,
  wording: Wording,
): Promise<CashUpReport[]> => {
  const {trips, cashUpIds} = await readDays(ledger, [day]);
  const [counts, books] = await Promise.all([
    ledger.records('cashUps', cashUpIds),
    Promise.all(trips.map(({trip}) => ledger.read(keys.book(trip.id)))),
  ]);
  const shifts = new Map<string, Shift>();
  trips.forEach((summary, index) => {
    const {staffId, currency} = summary.trip;
    const key = [books[index]?.operatorId, staffId, currency.code].join(' ');
    const earlier = shifts.get(key);
    shifts.set(key, earlier ? [...earlier, summary] : [summary]);
  });
  return [...shifts.values()].map(shift =>
    cashUpReport(shift, counts, wording),
  );
};

export const countCash = (
  ledger: Ledger,
  id: string,
  counted: number,
  wording: Wording,
): Promise<CashUpReport> =>
  ledger.transact(async tx => {
    const {day} = await tx.require(keys.record('trips', id));
    const reports = await readCashUps(ledger, day, wording);
    const report = reports.find(candidate => candidate.id === id);
    if (!report) {
      throw new Refusal('recordMissing', 'That record is not on this phone');
    }
    const count = cashUpSchema.parse({
      ...report.figures,
      id,
      rev: (report.count?.rev ?? 0) + 1,
      counted,
      at: tx.now,
    } satisfies CashUp);
    // Its id is one of its trips', so it goes where that trip's records go.
    await saveRecord(tx, 'cashUps', count, id);
    if (!report.count) {
      await addCashUpToDay(tx, day, id);
    }
    return cashUpReport(report.trips, [count], wording);
  });
