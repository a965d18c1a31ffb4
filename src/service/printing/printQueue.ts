import type {PrinterSettings} from '@farestub/core/model';
import {encodeDocument} from '@farestub/core/printing';
import type {PrintDocument} from '@farestub/core/printing';
import {Refusal} from '@farestub/core/refusal';
import {printerChanged} from '../../redux/printerSlice';
import type {ServiceBase} from '../base';
import {PrinterRefusal} from './link';
import type {Link} from './link';
import type {Pacer} from './pacer';

export type Send = (document: PrintDocument) => Promise<void>;

export interface PrintJob {
  /** Runs once the printer is connected. A job without it only connects. */
  print?(send: Send, printer: PrinterSettings): Promise<void>;
  /**
   * The conductor tears off each sale's slip before the next, which is all the
   * pacing that sales need, unless they have bunched up behind a longer job.
   */
  handPaced?: boolean;
  connectLimitMs?: number;
}

/** Everything that goes to the printer, one job at a time. */
export interface PrintQueue {
  run(job: PrintJob): Promise<void>;
  /** A job would start at once: the printer is connected and nothing is ahead. */
  isFree(): boolean;
  /** Resolves once no job is left. */
  idle(): Promise<void>;
}

interface Waiting extends PrintJob {
  resolve(): void;
  reject(error: unknown): void;
}

export const createPrintQueue = (
  {ledger, store}: ServiceBase,
  link: Link,
  pace: Pacer,
): PrintQueue => {
  const jobs: Waiting[] = [];
  let draining = Promise.resolve();

  const paired = (): PrinterSettings | null => ledger.head().device.printer;

  const perform = async (
    {print, handPaced, connectLimitMs}: PrintJob,
    printer: PrinterSettings | null,
  ): Promise<void> => {
    if (!printer) {
      throw new Refusal('noPrinter', 'No printer is paired');
    }
    await link.connect(printer.address, connectLimitMs);
    if (print) {
      store.dispatch(printerChanged({activity: 'printing'}));
      await print(
        document =>
          pace(encodeDocument(document, printer), printer, {
            holdsUpNext: !handPaced,
          }),
        printer,
      );
    }
  };

  const drain = async (): Promise<void> => {
    for (let job = jobs[0]; job; job = jobs[0]) {
      const printer = paired();
      try {
        await perform(job, printer);
        jobs.shift()?.resolve();
      } catch (error) {
        // Those behind would each wait out the same dead printer.
        const failsAll =
          error instanceof PrinterRefusal &&
          paired()?.address === printer?.address;
        jobs
          .splice(0, failsAll ? jobs.length : 1)
          .forEach(failed => failed.reject(error));
      }
    }
    store.dispatch(printerChanged({activity: null}));
  };

  return {
    run: job =>
      new Promise((resolve, reject) => {
        const handPaced = job.handPaced && jobs.every(ahead => ahead.handPaced);
        if (jobs.push({...job, handPaced, resolve, reject}) === 1) {
          draining = drain();
        }
      }),
    isFree: () => jobs.length === 0 && link.isConnectedTo(paired()?.address),
    idle: () => draining,
  };
};
