import fc from 'fast-check';
import {formatAmount} from '@farestub/core/money';
import {periodOf} from '@farestub/core/time';
import {paperTexts} from '../../../dev/standins/printerPaper';
import {
  STOPS,
  runTrips,
  stored,
  tripPlans,
} from '../../../test/support/randomTrips';
import {PESO} from '../../../test/support/routes';
import {shownIn} from '../../../test/support/sheets';

const LABELS = {
  adult: 'Adult',
  child: 'Child',
  concession: 'Concession',
  luggage: 'Luggage',
  prebooked: 'Pre-booked',
  cash: 'Cash',
  ewallet: 'E-wallet',
  pass: 'Pass',
};

const printers = fc.record({
  commandSet: fc.constantFrom('escpos', 'epsonImpact', 'escp', 'starImpact'),
  widthMm: fc.constantFrom(58, 80),
});

const peso = amount => formatAmount(amount, PESO, 'en-PH');
const count = value => value.toLocaleString('en-PH');
const sum = (items, field) =>
  items.reduce((total, item) => total + item[field], 0);
const isRider = ({type}) => type !== 'luggage';
const riders = tickets => sum(tickets.filter(isRider), 'qty');
const groupedBy = (
  items,
  labelOf,
  show = group => peso(sum(group, 'amount')),
) =>
  Object.fromEntries(
    items
      .map(labelOf)
      .map(label => [
        label,
        show(items.filter(item => labelOf(item) === label)),
      ]),
  );

const recordsOf = (phone, trips) => {
  const within = kind =>
    stored(phone, kind).filter(({tripId}) =>
      trips.some(({id}) => id === tripId),
    );
  const issued = within('tickets');
  return {
    issued,
    sold: issued.filter(({voided}) => !voided),
    expenses: within('expenses').filter(({deleted}) => !deleted),
  };
};

const expectExceptions = (report, {issued, sold, expenses}) => {
  const voids = issued.filter(({voided}) => voided);
  expect(shownIn(report, 'expenses')).toEqual(
    groupedBy(expenses, ({typeName}) => typeName),
  );
  expect(shownIn(report, 'voids')).toEqual(
    groupedBy(voids, ({serial}) => `#${serial}`),
  );
  expect(shownIn(report, 'exceptions')).toMatchObject({
    Voids: count(voids.length),
    Duplicates: count(sum(issued, 'duplicates')),
    Unprinted: count(sold.filter(({printed}) => !printed).length),
  });
};

const expectSales = (report, records) => {
  const {sold, expenses} = records;
  expect(shownIn(report, 'summary')).toEqual({
    Tickets: count(sold.length),
    Passengers: count(riders(sold)),
    Sales: peso(sum(sold, 'amount')),
    Expenses: peso(sum(expenses, 'amount')),
    Net: peso(sum(sold, 'amount') - sum(expenses, 'amount')),
  });
  expect(shownIn(report, 'payments')).toEqual(
    groupedBy(sold, ({payment}) => LABELS[payment]),
  );
  expect(shownIn(report, 'types')).toEqual(
    groupedBy(sold, ({type}) => LABELS[type]),
  );
  expect(shownIn(report, 'stages')).toEqual({
    ...groupedBy(
      sold.filter(isRider),
      ({toOrder}) => STOPS[toOrder - 1].name,
      () => peso(0),
    ),
    ...groupedBy(sold, ({fromOrder}) => STOPS[fromOrder - 1].name),
  });
  expectExceptions(report, records);
};

const expectCashUp = (report, records) => {
  const cash = sum(
    records.sold.filter(({payment}) => payment === 'cash'),
    'amount',
  );
  const spent = sum(records.expenses, 'amount');
  expect(shownIn(report, 'summary')).toEqual({
    'Cash sales': peso(cash),
    Expenses: peso(spent),
    'Cash to hand in': peso(cash - spent),
  });
  expect(report.figures).toMatchObject({
    firstSerial: records.issued[0]?.serial ?? null,
    lastSerial: records.issued.at(-1)?.serial ?? null,
  });
  expectExceptions(report, records);
};

const expectCheck = (report, {sold}) => {
  const {direction, currentStageOrder: here} = report.trip;
  const aboard = sold.filter(({fromOrder, toOrder}) =>
    direction === 'forward'
      ? fromOrder <= here && here < toOrder
      : fromOrder >= here && here > toOrder,
  );
  expect(shownIn(report, 'summary')).toEqual({
    'On board': count(riders(aboard)),
    'Alighted at this stage': count(
      riders(sold.filter(({toOrder}) => toOrder === here)),
    ),
    'Dropped so far': count(riders(sold) - riders(aboard)),
  });
  STOPS.forEach((_, index) =>
    expect(shownIn(report, `to:${index + 1}`)).toEqual(
      groupedBy(
        aboard.filter(({toOrder}) => toOrder === index + 1),
        ({type, payment}) => LABELS[payment === 'pass' ? payment : type],
        group => count(sum(group, 'qty')),
      ),
    ),
  );
};

/** Paper differs from the screen only in spacing, rules, brackets and the peso sign. */
const lettersOf = text =>
  text
    .replace(/^-+$/gm, '')
    .replace(/[\s()_]/g, '')
    .replaceAll('₱', 'P');

const expectPrintedAsShown = async (phone, app, report) => {
  phone.printer.clear();
  await Promise.all([app.reports.print(report), phone.clock.advance(120_000)]);
  const {commandSet} = app.ledger.head().device.printer;
  let rest = lettersOf(paperTexts(phone.printer.received(), commandSet).join());
  const take = (...readings) => {
    const wanted = readings.map(lettersOf);
    expect(wanted).toContain(rest.slice(0, wanted[0].length));
    rest = rest.slice(wanted[0].length);
  };
  expect(rest).not.toContain('sheet.');
  take(report.sheet.title);
  for (const {title, rows} of report.sheet.sections) {
    take(title ?? '');
    rows.forEach(({label, value, note = ''}) =>
      take(label + value + note, label + note + value),
    );
  }
  expect(rest).toBe(lettersOf(report.sheet.signatures?.join('') ?? ''));
};

test('over random days, every report is a plain sum of the records, and prints as it is shown', async () => {
  const property = fc.asyncProperty(
    tripPlans,
    printers,
    async (plans, printer) => {
      const {phone, app} = await runTrips(plans, printer);
      const trips = stored(phone, 'trips');
      const verify = async (report, expectSums, covers) => {
        expectSums(report, recordsOf(phone, trips.filter(covers)));
        await expectPrintedAsShown(phone, app, report);
      };
      const isOpen = ({status}) => status === 'open';
      await verify(app.reports.liveTrip(), expectSales, isOpen);
      await verify(await app.reports.check(), expectCheck, isOpen);
      for (const trip of trips) {
        await verify(
          await app.reports.trip(trip.id),
          expectSales,
          ({id}) => id === trip.id,
        );
      }
      for (const day of new Set(trips.map(trip => trip.day))) {
        for (const kind of ['day', 'week', 'month']) {
          const {from, to} = periodOf(kind, day);
          const [report] = await app.reports.period(kind, day);
          await verify(
            report,
            expectSales,
            trip => from <= trip.day && trip.day <= to,
          );
        }
        const cashUps = await app.reports.cashUps(day);
        for (const staffId of new Set(
          trips.filter(trip => trip.day === day).map(trip => trip.staffId),
        )) {
          const report = cashUps.find(
            ({figures}) => figures.staffId === staffId,
          );
          await verify(
            report,
            expectCashUp,
            trip => trip.day === day && trip.staffId === staffId,
          );
        }
      }
    },
  );
  await fc.assert(property, {seed: 1200, numRuns: 20, endOnFailure: true});
});
