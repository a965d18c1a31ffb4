import {
  printTemplateSchema,
  printerSettingsSchema,
  ticketId,
} from '@farestub/core/model';
import type {
  PrintTemplate,
  PrinterSettings,
  Settings,
  Ticket,
} from '@farestub/core/model';
import {
  encodeDocument,
  reportDocument,
  saleSlipDocument,
  sampleSlip,
  testPageDocument,
} from '@farestub/core/printing';
import type {PrintDocument, PrinterKind} from '@farestub/core/printing';
import type {ReportSheet} from '@farestub/core/reports';
import {toInstant} from '@farestub/core/time';
import {printerChanged} from '../../redux/printerSlice';
import type {ServiceBase} from '../base';
import {keys} from '../ledger/layout';
import type {SerialRange} from '../ledger/serialRanges';
import {leaveReprintQueue} from '../ledger/slips';
import type {Slip} from '../ledger/slips';
import type {Transaction} from '../ledger/transaction';
import {createOncePerTap} from './doubleTap';
import {TIMEOUTS_MS, createLink} from './link';
import type {ScanResult} from './link';
import {createPacer} from './pacer';
import {createPrintQueue} from './printQueue';
import {isQueued, nextQueued, readQueuePage} from './reprintQueue';
import type {QueuePage} from './reprintQueue';
import {createSlipJobs} from './slipJobs';
import {createTimers} from './timers';
import {wordingOf} from './wording';

/** A method that prints resolves at its last byte, or rejects with a `Refusal`. */
export interface Printing {
  /**
   * With the printer free, begins the slip in its sale's own commit, so that
   * paper waits for one write and not two. Hand the result to `printSale`.
   */
  beginWithSale(tx: Transaction, tickets: Ticket[]): Promise<Slip | null>;
  /** Returns at once and never throws. A slip that fails stays in the reprint queue. */
  printSale(tickets: Ticket[], begun?: Slip | null): void;
  /** The ticket's whole sale: the original if no byte of it was ever sent, else DUPLICATE. */
  reprint(ticketId: string): Promise<void>;
  printReport(sheet: ReportSheet): Promise<void>;
  /** With the saved header, footer and cutter code, unless others are given. */
  printTestPage(template?: PrintTemplate): Promise<void>;
  /** A made-up sale with this header and footer, to draw on screen. */
  sampleSlip(template: PrintTemplate): PrintDocument;
  queuedSlips(limit: number): Promise<QueuePage>;
  /** The reprint queue, oldest first. New sales print in between. */
  printAll(): Promise<void>;
  /** Ends `printAll` after the slip that is coming out. */
  stopPrintAll(): void;
  /** Takes these serials, or all, off the reprint queue. They stay counted as unprinted. */
  dismiss(serials?: SerialRange): Promise<void>;
  scan(): Promise<ScanResult>;
  /** Saves the printer, then connects. It stays paired if that fails. */
  pair(printer: PrinterSettings): Promise<void>;
  /** Changes the paired printer's width or command set. It need not be on. */
  configure(changes: Partial<PrinterKind>): Promise<void>;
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
  const slips = createSlipJobs(base, link, queue);
  const oncePerTap = createOncePerTap(timers.nowMs);
  let printAllBelow = 0;

  const settings = (): Settings => catalog.edition().settings;
  const now = (): string => toInstant(ports.clock.nowMs());

  const noteStranded = (): void =>
    void store.dispatch(
      printerChanged({stranded: ledger.view().awaitingPrint > 0}),
    );

  const reprint = async (anyTicketId: string): Promise<void> => {
    const head = ledger.head();
    const ticket = await ledger.read(keys.record('tickets', anyTicketId));
    const serial = ticket?.serial ?? 0;
    const waits =
      anyTicketId === ticketId(head.device.id, serial) &&
      isQueued(head, [serial, serial]);
    await slips.print({
      anyTicketId,
      whileQueued: waits ? [serial, serial] : null,
    });
  };

  const printAll = async (): Promise<void> => {
    const after = (serial: number): number => nextQueued(ledger.head(), serial);
    for (
      let serial = after(0);
      serial < printAllBelow;
      serial = after(serial)
    ) {
      await slips.print({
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

  const createSampleDocument = (template: PrintTemplate): PrintDocument =>
    saleSlipDocument(
      sampleSlip(settings().currency, now(), wording),
      template,
      wording,
    );

  /** Initializes the lazy date formatters and transliteration tables, so that the first sale doesn't wait for them. */
  const warmUpEncoder = (printer: PrinterSettings): void => {
    encodeDocument(createSampleDocument(settings().template), printer);
  };

  const pairedPrinter = ledger.head().device.printer;
  if (pairedPrinter) {
    noteStranded();
    // A connection failure is reported through the store.
    queue
      .run({})
      .then(() => warmUpEncoder(pairedPrinter))
      .catch(() => undefined);
  }

  return {
    beginWithSale: slips.beginWithSale,
    printSale(tickets, begun = null) {
      slips.printSale(tickets, begun).catch(noteStranded);
    },
    reprint: id => oncePerTap(id, () => reprint(id)),
    printReport: sheet =>
      oncePerTap(JSON.stringify(sheet), () =>
        queue.run({
          print: send => send(reportDocument(sheet, settings().template)),
        }),
      ),
    async printTestPage(typed = settings().template) {
      const template = printTemplateSchema.parse(typed);
      const {currency} = settings();
      const requestKey = JSON.stringify([
        template,
        ledger.head().device.printer,
      ]);
      await oncePerTap(requestKey, () =>
        queue.run({
          handPaced: true,
          print: (send, printer) =>
            send(
              testPageDocument(
                {printer, currency, at: now()},
                template,
                wording,
              ),
            ),
        }),
      );
    },
    sampleSlip: createSampleDocument,
    queuedSlips: limit => readQueuePage(ledger, limit),
    async printAll() {
      printAllBelow = ledger.head().nextSerial;
      store.dispatch(printerChanged({printingAll: true}));
      await printAll().finally(() =>
        store.dispatch(printerChanged({printingAll: false})),
      );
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
    configure: async changes =>
      savePrinter(
        printerSettingsSchema.parse({
          ...ledger.head().device.printer,
          ...changes,
        }),
      ),
    async forget() {
      await savePrinter(null);
      link.disconnect();
    },
    reconnect: () => queue.run({}),
    idle: queue.idle,
  };
};
