import {draftOf} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  expectFigures,
  expectPrinted,
  recordTwoTrips,
  sellDrafts,
  setClockToMorning,
  startNextTrip,
} from './support/reports';
import {openFromMenu} from './support/selling';
import {getExactButton, selectRadio} from './support/settings';

const openCashUp = async (phone: Phone) => {
  await openFromMenu(phone, 'Reports');
  await phone.button('Cash up').click();
};

const saveCashCount = async (phone: Phone, amount: string) => {
  await phone.button(/^Count (cash|again)/).click();
  await phone.field('Cash counted').fill(amount);
  await getExactButton(phone, 'Save').click();
  await expect(phone.field('Cash counted')).toBeHidden();
};

test.beforeEach(async ({phone}) => {
  await setClockToMorning(phone, '2040-02-28');
  await phone.setUp();
  await recordTwoTrips(phone);
});

test('the cash-up shows cash sales less expenses, the serial range and the exceptions', async ({
  phone,
}) => {
  await openCashUp(phone);
  await expectFigures(phone, [
    'Cash to hand in: ₱53.00',
    'Serials: #1-5',
    'Voids: 1',
    'Duplicates: 0',
    'Unprinted: 0',
  ]);
});

test('each conductor has a separate cash-up', async ({phone}) => {
  await startNextTrip(phone, 'Ben Santos');
  await sellDrafts(phone, [draftOf(1, 4)]);
  await openCashUp(phone);
  await expectFigures(phone, ['Cash to hand in: ₱17.00', 'Serials: #6']);
  await selectRadio(phone, 'Ana Reyes');
  await expectFigures(phone, ['Cash to hand in: ₱53.00', 'Serials: #1-5']);
});

test("an earlier day's cash-up can be opened", async ({phone}) => {
  await setClockToMorning(phone, '2040-02-29');
  await startNextTrip(phone);
  await openCashUp(phone);
  await phone.button('Previous day').click();
  await expectFigures(phone, ['Cash to hand in: ₱53.00']);
});

test('the difference is shown while the count is typed', async ({phone}) => {
  await openCashUp(phone);
  await phone.button('Count cash').click();
  await phone.field('Cash counted').fill('55');
  await expect(phone.text('₱2.00 over')).toBeVisible();
});

test('the waybill prints the count and the shortage', async ({phone}) => {
  await openCashUp(phone);
  await saveCashCount(phone, '50');
  await expectFigures(phone, ['Counted: ₱50.00', 'Short: ₱3.00']);
  await phone.button('Print waybill').click();
  await expectPrinted(phone, [
    'Ana Reyes',
    'Cash to hand in P53.00',
    'Counted P50.00',
    'Short P3.00',
    'Received by',
  ]);
});

test('a second count replaces the first', async ({phone}) => {
  await openCashUp(phone);
  await saveCashCount(phone, '50');
  await saveCashCount(phone, '53');
  await expectFigures(phone, ['Times counted: 2', 'Balanced: ₱0.00']);
});

test('a sale after the count marks the count as outdated', async ({phone}) => {
  await openCashUp(phone);
  await saveCashCount(phone, '53');
  await sellDrafts(phone, [draftOf(1, 4)]);
  await expect(
    phone.text('The figures have changed since the count'),
  ).toBeVisible();
});
