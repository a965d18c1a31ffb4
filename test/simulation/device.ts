import {TEST_PRINTER} from '../support/phone';
import {
  InvariantViolation,
  assertMatch,
  assertOutcomeMatchesStorage,
} from './checks/invariants';
import {verifyPrintouts} from './checks/paper';
import {createTally} from './checks/tally';
import type {SaleLine} from './checks/tally';
import type {Counters} from './counters';
import {createAppDriver} from './environment/appDriver';
import type {Operation, OperationOptions} from './environment/appDriver';
import type {Backend} from './environment/backend';
import {createHardware} from './environment/hardware';
import {createNetwork} from './environment/network';
import type {Operator} from './environment/operator';
import {createWallClock} from './environment/wallClock';
import type {Random} from './random';

export interface SimulationContext {
  backend: Backend;
  operator: Operator;
  counters: Counters;
}

interface VerifiedOperationOptions extends OperationOptions {
  /** For a sale: the lines that its tickets must have. */
  expectedSale?: SaleLine[];
}

/** One simulated phone. Its storage and printouts are compared with its tally after every operation. */
export const createDevice = (
  context: SimulationContext,
  vehicleNo: string,
  random: Random,
) => {
  const {backend, operator, counters} = context;
  const {operations} = counters;
  const hardware = createHardware(random.forkStream('hardware'), counters);
  const network = createNetwork(
    hardware,
    backend,
    random.forkStream('network'),
    counters,
  );
  const driver = createAppDriver(
    hardware,
    network,
    random.forkStream('driver'),
  );
  const tally = createTally();

  const recordSale = (lines: SaleLine[]) => {
    const expectedTickets = tally.addSale(lines);
    for (const expected of expectedTickets) {
      const stored = device.readTicket(expected.serial);
      const invariant = stored ? 'phone matches tally' : 'serials are gapless';
      assertMatch(invariant, `ticket ${expected.serial}`, stored, expected);
      operations.passes += Number(expected.payment === 'pass');
    }
    device.saleCount++;
    operations.sales++;
    operations.tickets += lines.length;
    operations.walletSales += Number(lines[0].payment === 'ewallet');
    operations.bookings += Number(lines[0].payment === 'prebooked');
    return expectedTickets;
  };

  /**
   * Every new serial must belong to `expectedSale` or to a paid wallet sale.
   * Returns the tickets of `expectedSale`, or `null` if it was not stored.
   */
  const verifyNewSerials = (expectedSale?: SaleLine[]) => {
    const {nextSerial} = driver.app.ledger.head();
    let saleTickets = null;
    while (tally.nextSerial < nextSerial) {
      const paymentRef = device.readTicket(tally.nextSerial)?.paymentRef;
      if (tally.unissuedPayments.has(paymentRef)) {
        recordSale(tally.unissuedPayments.get(paymentRef));
        tally.unissuedPayments.delete(paymentRef);
      } else if (expectedSale && !saleTickets) {
        saleTickets = recordSale(expectedSale);
      } else {
        throw new InvariantViolation(
          'serials are gapless',
          `serial ${tally.nextSerial} belongs to no sale`,
        );
      }
    }
    assertMatch(
      'acknowledged writes are stored',
      'nextSerial',
      nextSerial,
      tally.nextSerial,
    );
    return saleTickets;
  };

  const device = {
    ...context,
    vehicleNo,
    random,
    hardware,
    network,
    driver,
    tally,
    clock: createWallClock(hardware.phone),
    id: '',
    credentials: null,
    saleCount: 0,
    /** The text of each report that the last operation printed. */
    printedReports: [] as string[],
    getTicketId: (serial: number) => `${device.id}-${serial}`,
    readTicket: (serial: number) =>
      hardware.readValue(`tickets:${device.getTicketId(serial)}`),

    async runOperation<Value>(
      operation: Operation<Value>,
      options: VerifiedOperationOptions = {},
    ) {
      const outcome = await driver.runOperation(operation, options);
      const saleTickets = verifyNewSerials(options.expectedSale);
      if (options.expectedSale) {
        assertOutcomeMatchesStorage('sale', outcome, saleTickets !== null);
        operations.failedSales += Number(saleTickets === null);
        if (outcome.status === 'succeeded') {
          // A booking returns one ticket, and other sales an array.
          const returnedTickets = [outcome.value].flat();
          assertMatch(
            'phone matches tally',
            'returned tickets',
            returnedTickets,
            saleTickets,
          );
        }
      }
      device.printedReports = verifyPrintouts(
        hardware.printer.received(),
        tally,
        counters,
      );
      hardware.printer.clear();
      return outcome;
    },

    /** Runs `operation` while no fault is active, and returns its value. */
    async requireSuccess<Value>(operation: Operation<Value>) {
      const outcome = await device.runOperation(operation);
      if (outcome.status !== 'succeeded') {
        throw new InvariantViolation(
          'operations complete',
          `${operation} was ${outcome.status}`,
        );
      }
      return outcome.value;
    },

    advanceTime: (delayMs: number) =>
      device.runOperation(() => undefined, {delayMs}),

    async linkAndPairPrinter() {
      const {credentials} = await operator.createStaff(`Crew of ${vehicleNo}`);
      device.credentials = credentials;
      // The driver launches the app at the end of the first operation.
      await device.advanceTime(0);
      device.id = driver.app.ledger.head().device.id;
      await device.requireSuccess(app =>
        app.session.link(backend.server.url, credentials),
      );
      await device.requireSuccess(app => app.printing.pair(TEST_PRINTER));
      hardware.flushDisk();
    },
  };
  return device;
};

export type Device = ReturnType<typeof createDevice>;
