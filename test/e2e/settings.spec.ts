import {expect, test} from './support';
import type {Phone} from './support';
import {
  enterSale,
  nextStage,
  openFromMenu,
  payCash,
  startTrip,
} from './support/selling';
import {
  answerAlert,
  expectFieldError,
  fillFields,
  getExactButton,
  openSettings,
  readSettings,
  saveForm,
} from './support/settings';

const selectRuleKind = (phone: Phone, ruleType: string, kind: string) =>
  phone.screen
    .getByRole('group', {name: ruleType})
    .getByRole('radio', {name: kind})
    .click();

const selectCurrency = async (phone: Phone, code: string) => {
  await phone.field('Search currencies').fill(code);
  await phone.button(code).click();
};

test('acceptance 2: a child rule of 20% makes the fare of 17 into 14', async ({
  phone,
}) => {
  await phone.setUp({pin: true, trip: null, settings: {rules: []}});
  await openSettings(phone, 'Fare rules');
  await selectRuleKind(phone, 'Child', 'Percent');
  await phone.field('Child discount').fill('20');
  await saveForm(phone);

  await phone.openTab('Home');
  await phone.button('Start trip').click();
  await startTrip(phone, {vehicleNo: 'BUS-1'});
  await enterSale(phone, 'Harbor', {Child: 1});
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱14.00');
  await payCash(phone).click();
  await expect.poll(() => phone.lastPrintout()).toMatch(/Child[^]*P14\.00/);
});

test.describe('Fare rules', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp({pin: true, trip: null});
    await openSettings(phone, 'Fare rules');
  });

  test('invalid values get errors at their fields', async ({phone}) => {
    await selectRuleKind(phone, 'Luggage', 'Percent');
    await fillFields(phone, {
      'Child discount': '120',
      'Round to a multiple of': '0',
    });
    await getExactButton(phone, 'Save').click();
    await expectFieldError(phone, 'Child discount', '120', 'from 0 to 100');
    await expectFieldError(phone, 'Share of the adult fare', '', 'Required');
    await expectFieldError(
      phone,
      'Round to a multiple of',
      '0.00',
      'at least ₱0.01',
    );
  });

  test('the example uses the unsaved discount and rounding step', async ({
    phone,
  }) => {
    await selectRuleKind(phone, 'Child', 'Amount');
    await fillFields(phone, {
      'Child discount': '2.30',
      'Round to a multiple of': '.25',
      'Try an adult fare': '17',
    });
    await expect(phone.text('Pays ₱14.75 instead of ₱17.00')).toBeAttached();
  });

  test('each rule is saved with its selected kind', async ({phone}) => {
    await selectRuleKind(phone, 'Child', 'Amount');
    await selectRuleKind(phone, 'Concession', 'Off');
    await selectRuleKind(phone, 'Luggage', 'Percent');
    await fillFields(phone, {
      'Child discount': '2.10',
      'Share of the adult fare': '50%',
      'Round to a multiple of': '.25',
    });
    await saveForm(phone);
    expect(await readSettings(phone)).toMatchObject({
      roundingStep: 25,
      rules: [
        {type: 'child', valueKind: 'flat', value: 210},
        {type: 'luggage', valueKind: 'percent', value: 50},
      ],
    });
  });
});

test.describe('Currency, with routes stored', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp({pin: true, trip: null});
    await openSettings(phone, 'Currency');
  });

  test('changes to a currency with the same decimals', async ({phone}) => {
    await selectCurrency(phone, 'EUR');
    await answerAlert(phone, 'Change');
    await expect(phone.button(/^Currency/)).toContainText('EUR');
  });

  test('rejects a currency with different decimals', async ({phone}) => {
    await selectCurrency(phone, 'JPY');
    await expect(
      phone.text('JPY has a different number of decimals'),
    ).toBeVisible();
    expect((await readSettings(phone)).currency.code).toBe('PHP');
  });
});

test('Reset stage lock unlocks the passed stages', async ({phone}) => {
  await phone.setUp({pin: true});
  await nextStage(phone, 2);
  await openFromMenu(phone, 'Home');
  await openSettings(phone);
  await phone.button('Locked before School').click();
  await answerAlert(phone, 'Reset');
  await expect(phone.text('No stage is locked')).toBeVisible();
});

test('accepting a clock that went back clears the warning', async ({
  phone,
  page,
}) => {
  await page.clock.install({time: '2031-05-01T02:00:00Z'});
  await phone.setUp({pin: true, trip: null});
  await page.clock.setSystemTime('2027-05-01T02:00:00Z');
  await phone.relaunch();
  await openSettings(phone);
  await expect(phone.text('It once showed May 1, 2031')).toBeVisible();
  await phone.button('Review').click();
  await answerAlert(phone, 'Accept');
  await expect(phone.button('Lock Settings')).toBeVisible();
  await expect(phone.button('Review')).toBeHidden();
});
