import {
  printTemplateSchema,
  printerSettingsSchema,
  ticketId,
} from '@farestub/core/model';
import type {
  PrintTemplate,
  PrinterSettings,
  Ticket,
} from '@farestub/core/model';
import {reportDocument, testPageDocument} from '@farestub/core/printing';
import type {ReportSheet} from '@farestub/core/reports';
import {toInstant} from '@farestub/core/time';
import {printerChanged} from '../../redux/printerSlice';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {SerialRange} from '../ledger/serialRanges';
import {leaveReprintQueue} from '../ledger/slips';
import {createOncePerTap} from './doubleTap';
import {TIMEOUTS_MS, createLink} from './link';
import type {ScanResult} from './link';
import {createPacer} from './pacer';
import {createPrintQueue} from './printQueue';
import {isQueued, readQueuePage} from './reprintQueue';
import type {QueuePage} from './reprintQueue';
import {printSlip} from './slipJob';
import type {SlipRequest} from './slipJob';
import {createTimers} from './timers';
import {wordingOf} from './wording';

/** A method that prints resolves at its last byte, or rejects with a `Refusal`. */
export interface Printing {
  /** Returns at once and never throws. A slip that fails stays in the reprint queue. */
  printSale(tickets: Ticket[]): void;
  /** The ticket's whole sale: the original if no byte of it was ever sent, else DUPLICATE. */
  reprint(ticketId: string): Promise<void>;
  printReport(sheet: ReportSheet): Promise<void>;
  /** With the saved header, footer and cutter code, unless others are given. */
  printTestPage(template?: PrintTemplate): Promise<void>;
  queuedSlips(limit: number, below?: number): Promise<QueuePage>;
  /** The reprint queue, oldest first. New sales print in between. */
  printAll(): Promise<void>;
  /** Ends `printAll` after the slip that is coming out. */
  stopPrintAll(): void;
  /** Takes these serials, or all, off the reprint queue. They stay counted as unprinted. */
  dismiss(serials?: SerialRange): Promise<void>;
  scan(): Promise<ScanResult>;
  /** Saves the printer, then connects. It stays paired if that fails. */
  pair(printer: PrinterSettings): Promise<void>;
  /** The "No printer" setting. It empties the reprint queue. */
  forget(): Promise<void>;
  reconnect(): Promise<void>;
  /** Resolves once nothing is on its way to the printer. */
  idle(): Promise<void>;
}

export const createPrinting = (base: ServiceBase): Printing => {
  const {ledger, catalog, store, ports} = base;
  const wording = wordingOf(base.localization);
  const timers = createTimers(base);
  const link = createLink(base, timers);
  const queue = createPrintQueue(base, link, createPacer(link, timers));
  const oncePerTap = createOncePerTap(timers.nowMs);
  let printingAll: Promise<void> | null = null;
  let printAllBelow = 0;

  const noteStranded = (): void =>
    void store.dispatch(
      printerChanged({stranded: ledger.view().awaitingPrint > 0}),
    );

  const runSlip = (request: SlipRequest, handPaced = false): Promise<void> =>
    queue.run({handPaced, print: send => printSlip(base, link, request, send)});

  const reprint = async (anyTicketId: string): Promise<void> => {
    const head = ledger.head();
    const ticket = await ledger.read(keys.record('tickets', anyTicketId));
    const serial = ticket?.serial ?? 0;
    const waits =
      anyTicketId === ticketId(head.device.id, serial) &&
      isQueued(head, [serial, serial]);
    await runSlip({anyTicketId, whileQueued: waits ? [serial, serial] : null});
  };

  const printAll = async (): Promise<void> => {
    const oldest = (): number => ledger.head().reprintQueue[0]?.[0] ?? Infinity;
    for (let serial = oldest(); serial < printAllBelow; serial = oldest()) {
      await runSlip({
        anyTicketId: ticketId(ledger.head().device.id, serial),
        whileQueued: [serial, serial],
      });
    }
  };

  const savePrinter = (printer: PrinterSettings | null): Promise<void> =>
    ledger.transact(tx =>
      tx.updateHead({
        device: {...tx.head.device, printer},
        reprintQueue: printer ? tx.head.reprintQueue : [],
      }),
    );

  if (ledger.head().device.printer) {
    noteStranded();
    // The store shows a failure.
    queue.run({}).catch(() => undefined);
  }

  return {
    printSale(tickets) {
      const [first] = tickets;
      if (first && ledger.head().device.printer) {
        const last = first.serial + tickets.length - 1;
        runSlip(
          {anyTicketId: first.id, whileQueued: [first.serial, last]},
          true,
        ).catch(noteStranded);
      }
    },
    reprint: id => oncePerTap(id, () => reprint(id)),
    printReport: sheet =>
      oncePerTap(JSON.stringify(sheet), () =>
        queue.run({
          print: send =>
            send(reportDocument(sheet, catalog.edition().settings.template)),
        }),
      ),
    async printTestPage(typed = catalog.edition().settings.template) {
      const template = printTemplateSchema.parse(typed);
      const {currency} = catalog.edition().settings;
      const at = toInstant(ports.clock.nowMs());
      await queue.run({
        handPaced: true,
        print: (send, printer) =>
          send(testPageDocument({printer, currency, at}, template, wording)),
      });
    },
    queuedSlips: (limit, below) => readQueuePage(ledger, limit, below),
    printAll() {
      printAllBelow = ledger.head().nextSerial;
      printingAll ??= printAll().finally(() => (printingAll = null));
      return printingAll;
    },
    stopPrintAll() {
      printAllBelow = 0;
    },
    dismiss: (serials = [1, ledger.head().nextSerial - 1]) =>
      ledger.transact(tx => leaveReprintQueue(tx, serials)),
    scan: link.scan,
    async pair(printer) {
      await savePrinter(printerSettingsSchema.parse(printer));
      await queue.run({connectLimitMs: TIMEOUTS_MS.pair});
    },
    async forget() {
      await savePrinter(null);
      link.disconnect();
    },
    reconnect: () => queue.run({}),
    idle: queue.idle,
  };
};
