import {draftOf} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {expectFigures, sellDrafts} from './support/reports';
import {openFromMenu} from './support/selling';
import {
  answerAlert,
  enterPin,
  expectFieldError,
  fillFields,
  getExactButton,
  selectRadio,
} from './support/settings';

const enterExpense = async (
  phone: Phone,
  typeName: string,
  fields: Record<string, string>,
) => {
  await getExactButton(phone, 'Add expense').click();
  await selectRadio(phone, typeName);
  await fillFields(phone, fields);
};

const addExpense = async (
  phone: Phone,
  typeName: string,
  fields: Record<string, string>,
) => {
  await enterExpense(phone, typeName, fields);
  await getExactButton(phone, 'Save').click();
};

test.describe('on a trip with ₱170 of sales', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp();
    await sellDrafts(phone, [draftOf(1, 4, {adult: 10})]);
    await openFromMenu(phone, 'Expenses');
  });

  test('a new expense is listed and reduces the net', async ({phone}) => {
    await addExpense(phone, 'Fuel', {
      Amount: '1,200.50',
      'Note (optional)': '20 litres',
    });
    await expect(phone.button(/^Fuel.*20 litres.*₱1,200.50/)).toBeVisible();
    await expectFigures(phone, ['Net: -₱1,030.50']);
  });

  test('a double tap on Save adds one expense', async ({phone}) => {
    await enterExpense(phone, 'Fuel', {Amount: '50'});
    await getExactButton(phone, 'Save').dblclick();
    await expect(phone.field('Amount')).toBeHidden();
    await expect(phone.button(/^Fuel/)).toHaveCount(1);
  });

  test('an expense requires a type', async ({phone}) => {
    await phone.button('Add expense').click();
    await phone.field('Amount').fill('50');
    await getExactButton(phone, 'Save').click();
    await expect(phone.text('Required')).toBeVisible();
  });

  test('an amount of 0 is rejected at its field', async ({phone}) => {
    await addExpense(phone, 'Fuel', {Amount: '0'});
    await expectFieldError(phone, 'Amount', '0.00', 'Must be at least ₱0.01');
  });

  test('editing an expense updates the net', async ({phone}) => {
    await addExpense(phone, 'Fuel', {Amount: '1,200.50'});
    await phone.button(/^Fuel/).click();
    await expect(phone.field('Amount')).toHaveValue('1200.50');
    await selectRadio(phone, 'Toll');
    await phone.field('Amount').fill('45');
    await getExactButton(phone, 'Save').click();
    await expect(phone.button(/^Toll.*₱45.00/)).toBeVisible();
    await expectFigures(phone, ['Net: ₱125.00']);
  });

  test('a deleted expense is excluded from the report', async ({phone}) => {
    await addExpense(phone, 'Toll', {Amount: '45'});
    await phone.button(/^Toll/).click();
    await getExactButton(phone, 'Delete').click();
    await answerAlert(phone, 'Delete');
    await expect(phone.text('No expenses on this trip')).toBeVisible();
    await getExactButton(phone, 'Back').click();
    await openFromMenu(phone, 'Reports');
    await expectFigures(phone, ['Expenses: ₱0.00', 'Net: ₱170.00']);
  });
});

test('with no expense types, the empty state leads through the PIN to creating one', async ({
  phone,
}) => {
  await phone.setUp({pin: true, settings: {expenseTypes: []}});
  await openFromMenu(phone, 'Expenses');
  await phone.button('Make expense types').click();
  await enterPin(phone);
  await getExactButton(phone, 'Fuel').click();
  await getExactButton(phone, 'Back').click();
  await addExpense(phone, 'Fuel', {Amount: '300'});
  await expect(phone.button(/^Fuel.*₱300.00/)).toBeVisible();
});

test('with no open trip, the empty state leads to starting one', async ({
  phone,
}) => {
  await phone.setUp({trip: null});
  await phone.openTab('Expenses');
  await expect(phone.text('No trip is open')).toBeVisible();
  await phone.button('Start trip').click();
  await expect(phone.field('Vehicle number')).toBeVisible();
});

test.describe('in the de-DE locale', () => {
  test.use({locale: 'de-DE'});

  test('"12,50" is stored as 1250 minor units', async ({phone}) => {
    await phone.setUp({settings: {currency: {code: 'EUR', decimals: 2}}});
    await openFromMenu(phone, 'Expenses');
    await addExpense(phone, 'Toll', {Amount: '12,50'});
    await expect(phone.button(/^Toll.*12,50\s€/)).toBeVisible();
    expect(
      await phone.run(({services}) => services.expenses.list()),
    ).toMatchObject([{amount: 1250}]);
  });
});
