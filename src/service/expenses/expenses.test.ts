import {readyPhone} from '../../../test/support/phone';
import {EXPENSES_PER_TRIP} from './expenses';

const FUEL = {typeId: 'fuel', amount: 50000, note: ' Full tank '};
const TOLL = {typeId: 'toll', amount: 4500, note: ''};
const codeOf = attempt =>
  attempt.then(
    () => 'accepted',
    error => error.code ?? error.issues[0].path[0],
  );

test('expenses are added, edited and deleted, and the totals follow', async () => {
  const {phone, app} = await readyPhone();
  const fuel = await app.expenses.add(FUEL);
  const toll = await app.expenses.add(TOLL);
  expect(await app.expenses.list()).toMatchObject([
    {typeName: 'Toll'},
    {typeName: 'Fuel', note: 'Full tank'},
  ]);

  await app.expenses.edit(fuel.id, {...TOLL, amount: 1000});
  await app.expenses.remove(toll.id);
  const relaunched = await phone.launch();
  expect(await relaunched.expenses.list()).toMatchObject([
    {id: fuel.id, typeName: 'Toll'},
  ]);
  expect(relaunched.reports.liveTrip().totals).toMatchObject({
    expenses: 1000,
    byExpenseType: [{name: 'Toll', amount: 1000}],
  });
});

test('a deleted expense goes up as deleted, and stays so', async () => {
  const {app} = await readyPhone({operatorId: 'acme'});
  const {id} = await app.expenses.add(FUEL);
  await app.expenses.remove(id);
  const {records} = await app.ledger.outbox.nextBatch('acme', 100);
  expect(records.expenses).toMatchObject([{id, rev: 2, deleted: true}]);
  expect(await codeOf(app.expenses.edit(id, FUEL))).toBe('expenseDeleted');
});

test('nothing changes once the trip has closed, even during the next', async () => {
  const {app} = await readyPhone();
  const {id} = await app.expenses.add(FUEL);
  const trip = await app.trips.end();
  expect(await codeOf(app.expenses.add(FUEL))).toBe('noOpenTrip');
  expect(await app.expenses.list()).toEqual([]);

  await app.trips.start({
    routeId: trip.routeId,
    direction: 'reverse',
    vehicleNo: '',
    notes: '',
  });
  expect(await codeOf(app.expenses.edit(id, TOLL))).toBe('expenseClosed');
  expect(await codeOf(app.expenses.remove(id))).toBe('expenseClosed');
  expect(await app.expenses.list(trip.id)).toMatchObject([{id, rev: 1}]);
});

test('a bad entry is refused at its field', async () => {
  const {app} = await readyPhone();
  for (const amount of [0, -100, 1.5]) {
    expect(await codeOf(app.expenses.add({...FUEL, amount}))).toBe('amount');
  }
  expect(await codeOf(app.expenses.add({...FUEL, typeId: 'snacks'}))).toBe(
    'expenseTypeMissing',
  );
  expect(await app.expenses.list()).toEqual([]);
});

test('an expense can be corrected after the operator removed its type', async () => {
  const {app} = await readyPhone();
  const {id} = await app.expenses.add(FUEL);
  await app.catalog.revise(({settings}) => ({
    fields: {settings: {...settings, expenseTypes: []}},
  }));
  expect(await app.expenses.edit(id, {...FUEL, amount: 100})).toMatchObject({
    typeName: 'Fuel',
    amount: 100,
  });
});

test('a trip takes a limited number', async () => {
  const {app} = await readyPhone();
  for (let count = 0; count < EXPENSES_PER_TRIP; count++) {
    await app.expenses.add(TOLL);
  }
  expect(await codeOf(app.expenses.add(TOLL))).toBe('tooManyExpenses');
});
