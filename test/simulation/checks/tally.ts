// The reference model. It imports nothing from the product, so it cannot share a bug with it.

const MANILA_OFFSET_MS = 8 * 3_600_000;

export interface Fares {
  baseFare: number;
  perStageFare: number;
  childPercent: number;
  concessionPercent: number;
  luggageFare: number;
}

export interface Ride {
  fromOrder: number;
  toOrder: number;
}

export interface SaleLine extends Ride {
  type: string;
  qty: number;
  amount: number;
  payment: string;
  paymentRef: string | null;
}

export interface TallyEntry {
  ticket: SaleLine & {
    serial: number;
    saleId: number;
    tripId: string;
    voided: boolean;
    mistake: string | null;
  };
  paper: {
    originalCount: number;
    duplicateCount: number;
    hasCompleteSlip: boolean;
  };
}

export interface TallyTrip {
  id: string;
  day: string;
  routeId: string;
  fares: Fares;
  entries: TallyEntry[];
  expenses: {id: string; amount: number; deleted: boolean}[];
}

/** Passenger fares are whole pesos. A child fare rounds half up, and a concession fare down. */
const calculateFare = (fares: Fares, type: string, ride: Ride) => {
  const stageCount = Math.abs(ride.toOrder - ride.fromOrder);
  const adultPesos =
    (fares.baseFare + fares.perStageFare * (stageCount - 1)) / 100;
  const applyDiscount = (percent: number) =>
    (adultPesos * (100 - percent)) / 100;
  const fareByType = {
    adult: adultPesos * 100,
    child: Math.round(applyDiscount(fares.childPercent)) * 100,
    concession: Math.floor(applyDiscount(fares.concessionPercent)) * 100,
    luggage: fares.luggageFare,
  };
  return fareByType[type];
};

export const createCashLines = (
  fares: Fares,
  ride: Ride,
  quantities: Record<string, number>,
): SaleLine[] =>
  Object.entries(quantities)
    .filter(([, qty]) => qty > 0)
    .map(([type, qty]) => ({
      type,
      qty,
      amount: qty * calculateFare(fares, type, ride),
      payment: 'cash',
      paymentRef: null,
      ...ride,
    }));

export const sumAmounts = (items: {amount: number}[]) =>
  items.reduce((total, {amount}) => total + amount, 0);

export const getManilaDay = (epochMs: number) =>
  new Date(epochMs + MANILA_OFFSET_MS).toISOString().slice(0, 10);

const createSubtotal = () => ({tickets: 0, qty: 0, amount: 0});

const createSubtotals = (names: string[]) =>
  Object.fromEntries(names.map(name => [name, createSubtotal()]));

const createTotals = () => ({
  sales: createSubtotal(),
  byPayment: createSubtotals(['cash', 'ewallet', 'pass', 'prebooked']),
  byType: createSubtotals([
    'adult',
    'child',
    'concession',
    'luggage',
    'prebooked',
  ]),
  passengers: 0,
  expenses: 0,
  mistakes: 0,
  voids: {tickets: 0, amount: 0},
});

/** Adds each ticket and expense of `trip` to `totals`, in place. */
export const accumulateTotals = (trip: TallyTrip, totals = createTotals()) => {
  for (const {ticket} of trip.entries) {
    const {type, payment, qty, amount} = ticket;
    if (ticket.voided) {
      totals.voids.tickets++;
      totals.voids.amount += amount;
      continue;
    }
    const {sales, byPayment, byType} = totals;
    for (const subtotal of [sales, byPayment[payment], byType[type]]) {
      subtotal.tickets++;
      subtotal.qty += qty;
      subtotal.amount += amount;
    }
    totals.passengers += type === 'luggage' ? 0 : qty;
    totals.mistakes += ticket.mistake ? 1 : 0;
  }
  totals.expenses += sumAmounts(trip.expenses.filter(({deleted}) => !deleted));
  return totals;
};

/** The expected state of one device. Reconciliation reduces its trips to `totalsByDay`. */
export const createTally = () => {
  const tally = {
    nextSerial: 1,
    trips: [] as TallyTrip[],
    entriesBySerial: new Map<number, TallyEntry>(),
    /** Wallet sales, by reference, that are paid and have no ticket. */
    unissuedPayments: new Map<string, SaleLine[]>(),
    totalsByDay: new Map<string, ReturnType<typeof createTotals>>(),

    /** Assigns the next serials on the latest trip, and returns the expected tickets. */
    addSale(lines: SaleLine[]) {
      const trip = tally.trips.at(-1);
      const saleId = tally.nextSerial;
      return lines.map(line => {
        const serial = tally.nextSerial++;
        const entry = {
          ticket: {
            serial,
            saleId,
            tripId: trip.id,
            voided: false,
            mistake: null,
            ...line,
          },
          paper: {originalCount: 0, duplicateCount: 0, hasCompleteSlip: false},
        };
        trip.entries.push(entry);
        tally.entriesBySerial.set(serial, entry);
        return entry.ticket;
      });
    },
  };
  return tally;
};

export type Tally = ReturnType<typeof createTally>;
