import {strToU8} from 'fflate';
import {periodQuery} from '@farestub/core/api/reports';
import {SALES_COLUMNS, csvHeader, csvRows, salesRow} from '@farestub/core/csv';
import type {Currency} from '@farestub/core/model';
import {listDays} from '@farestub/core/time';
import type {Period} from '@farestub/core/time';
import type {Ledger} from '../ledger/ledger';
import type {FilesPort} from '../ports';
import {readDays} from '../reports/days';
import {splitIntoChunks} from '../storage/keyValue';
import {createProgressReporter} from './progress';
import type {JobOptions} from './progress';

const DAYS_PER_READ = 31;

interface CurrencyTotal {
  amount: number;
  currency: Currency;
}

export interface SalesSummary {
  tripIds: string[];
  /** Includes voided tickets, so it equals the export's row count. */
  ticketCount: number;
  totals: CurrencyTotal[];
}

export interface SalesExport {
  /** Reads stored day totals, not tickets. */
  summarizeSales(period: Period): Promise<SalesSummary>;
  /** Resolves to `false` if the user cancels the save dialog. */
  exportSales(period: Period, options?: JobOptions): Promise<boolean>;
}

const summarizeSales = async (
  ledger: Ledger,
  period: Period,
): Promise<SalesSummary> => {
  const tripIds: string[] = [];
  const totalsByCurrency = new Map<string, CurrencyTotal>();
  let ticketCount = 0;
  const allDays = listDays(periodQuery.parse(period));
  for (const days of splitIntoChunks(allDays, DAYS_PER_READ)) {
    const {trips} = await readDays(ledger, days);
    for (const {trip, totals} of trips) {
      const {currency} = trip;
      const subtotal = totalsByCurrency.get(currency.code)?.amount ?? 0;
      const amount = subtotal + totals.sales.amount;
      totalsByCurrency.set(currency.code, {currency, amount});
      ticketCount += totals.sales.tickets + totals.voids.length;
      tripIds.push(trip.id);
    }
  }
  return {tripIds, ticketCount, totals: [...totalsByCurrency.values()]};
};

const formatFileName = ({from, to}: Period): string =>
  from === to
    ? `farestub-sales-${from}.csv`
    : `farestub-sales-${from}-to-${to}.csv`;

export const createSalesExport = (
  ledger: Ledger,
  files: FilesPort,
): SalesExport => ({
  summarizeSales: period => summarizeSales(ledger, period),
  async exportSales(period, options) {
    const reportProgress = createProgressReporter(options);
    const {tripIds, ticketCount} = await summarizeSales(ledger, period);
    const file = {name: formatFileName(period), mimeType: 'text/csv'};
    return files.save(file, async writeBytes => {
      let rowCount = 0;
      await writeBytes(strToU8(csvHeader(SALES_COLUMNS)));
      for (const tripId of tripIds) {
        const {trip, stages, book} = await ledger.trip(tripId);
        await ledger.visitTickets(book, async tickets => {
          const rows = tickets.map(ticket => salesRow(trip, stages, ticket));
          await writeBytes(strToU8(csvRows(rows)));
          rowCount += rows.length;
          reportProgress(rowCount / ticketCount);
        });
      }
    });
  },
});
