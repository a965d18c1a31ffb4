import fc from 'fast-check';
import {TEST_PRINTER, readyPhone} from './phone';
import {draftOf, lineOfStops, testRoute} from './routes';

export const STOPS = lineOfStops(6);
const HOUR_MS = 3_600_000;

const pick = fc.nat(1000);
const quantity = fc.nat(3);
const entry = fc.record({
  typeId: fc.constantFrom('fuel', 'toll'),
  amount: fc.integer({min: 1, max: 500_000}),
  note: fc.constant(''),
});
const step = (kind, fields = {}) =>
  fc.record({kind: fc.constant(kind), pick, ...fields});
const sale = step('sell', {
  tender: fc.constantFrom('cash', 'cash', 'ewallet', 'pass', 'prebooked'),
  quantities: fc.record({
    adult: fc.integer({min: 1, max: 50}),
    child: quantity,
    concession: quantity,
    luggage: quantity,
  }),
});
const steps = fc.oneof(
  {arbitrary: sale, weight: 8},
  ...['advance', 'void', 'reprint', 'switchPrinter', 'removeExpense'].map(
    kind => step(kind),
  ),
  {arbitrary: step('addExpense', {entry}), weight: 2},
  step('editExpense', {entry}),
);
export const tripPlans = fc.array(
  fc.record({
    afterHours: fc.constantFrom(1, 1, 9, 24, 100, 400),
    staff: fc.constantFrom('Ana', 'Ben'),
    direction: fc.constantFrom('forward', 'reverse'),
    steps: fc.array(steps, {maxLength: 25, size: 'max'}),
  }),
  {minLength: 1, maxLength: 6, size: 'max'},
);

/** Straight off the disk, past every index and stored total. */
export const stored = (phone, kind) =>
  [...phone.disk.values]
    .filter(([key]) => key.startsWith(`${kind}:`))
    .map(([, json]) => JSON.parse(json));

const sell = async (app, from, to, {tender, quantities}) => {
  const paymentRef = `REF${app.ledger.head().nextSerial}`;
  if (tender === 'pass' || tender === 'prebooked') {
    const type = tender === 'pass' ? 'concession' : tender;
    const lines = [{type, qty: 1, amount: 0, payment: tender, paymentRef}];
    return app.selling.issue({fromOrder: from, toOrder: to, total: 0, lines});
  }
  const wallet =
    tender === 'ewallet' ? {payment: tender, paymentRef} : undefined;
  return app.selling.issue(
    await app.selling.quote(draftOf(from, to, quantities), wallet),
  );
};

const perform = async (phone, app, action) => {
  const {direction, currentStageOrder: here} = app.ledger.view().open.trip;
  const sign = direction === 'forward' ? 1 : -1;
  const stagesLeft = sign > 0 ? STOPS.length - here : here - 1;
  const oneOf = items => items[action.pick % items.length];
  const ticket = oneOf(stored(phone, 'tickets').filter(({voided}) => !voided));
  const expense = oneOf(await app.expenses.list());
  const printerOn = phone.printer.mode() === 'on';
  const done = {
    sell: () =>
      sell(app, here, here + sign * (1 + (action.pick % stagesLeft)), action),
    advance: () => stagesLeft > 1 && app.trips.advanceTo(here + sign),
    void: () => ticket && app.selling.voidTicket(ticket.id, 'Wrong stop'),
    reprint: () => ticket && printerOn && app.printing.reprint(ticket.id),
    switchPrinter: () => phone.printer.setMode(printerOn ? 'off' : 'on'),
    addExpense: () => app.expenses.add(action.entry),
    editExpense: () => expense && app.expenses.edit(expense.id, action.entry),
    removeExpense: () => expense && app.expenses.remove(expense.id),
  }[action.kind]();
  await Promise.all([done, phone.clock.advance(20_000)]);
};

/** Runs the planned trips through the real services. The last stays open. */
export const runTrips = async (plans, printer) => {
  const {phone, app} = await readyPhone({
    routes: [testRoute({stages: STOPS})],
    printer: {...TEST_PRINTER, ...printer},
    trip: null,
  });
  for (const [index, plan] of plans.entries()) {
    phone.clock.jump(plan.afterHours * HOUR_MS);
    const staff = {
      id: plan.staff,
      name: plan.staff,
      role: 'conductor',
      operatorId: null,
    };
    await app.ledger.transact(tx => tx.updateHead({staff}));
    await app.trips.start({
      routeId: 'route-1',
      direction: plan.direction,
      vehicleNo: 'BUS-1',
      notes: '',
    });
    for (const action of plan.steps) {
      await perform(phone, app, action);
    }
    if (index < plans.length - 1) {
      await app.trips.end();
    }
  }

  phone.printer.setMode('on');
  return {phone, app};
};
