import type {Pass} from '@farestub/core/model';
import {test as base, expect} from './support';
import type {Phone} from './support';
import {enterSale, payCash} from './support/selling';

const test = base.extend({
  page: async ({page}, use) => {
    await page.clock.install({time: '2027-03-10T06:00:00+08:00'});
    await use(page);
  },
});

const pass = (number: string, changes: Partial<Pass> = {}): Pass => ({
  id: number,
  number,
  kind: 'monthly',
  allRoutes: true,
  routeIds: [],
  validFrom: '2027-02-10',
  validTo: '2027-03-10',
  holderNote: 'Liza Manalo',
  ...changes,
});

const check = async (phone: Phone, number: string, verdict: string) => {
  await phone.field('Pass number').fill(number);
  await phone.button('Check pass').click();
  await expect(phone.text(verdict, {exact: true})).toBeVisible();
};

test('acceptance 11: a pass that ended yesterday is expired, and no ticket is issued', async ({
  phone,
}) => {
  await phone.setUp({passes: [pass('M-1', {validTo: '2027-03-09'})]});
  await enterSale(phone, 'Harbor');
  await phone.button('Pass: 0').click();
  await check(phone, 'M-1', 'Pass expired');
  await phone.button('Back').click();
  await expect(phone.button('Pass: 0')).toBeVisible();
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱17.00');
  expect(
    await phone.run(({services}) => services.ledger.head().nextSerial),
  ).toBe(1);
  expect(await phone.printouts()).toEqual([]);
});

test('a good pass rides once at zero, and each refusal has its message', async ({
  phone,
}) => {
  await phone.setUp({
    passes: [
      pass('M-1'),
      pass('M-2', {validFrom: '2027-03-11', validTo: '2027-04-11'}),
      pass('M-3', {allRoutes: false}),
      pass('M-4'),
    ],
  });
  await phone.button('Pass: 0').click();
  await check(phone, 'M-9', 'Pass not found');
  await check(phone, 'M-2', 'Pass not valid yet');
  await check(phone, 'M-3', 'Pass not valid for this route');
  await check(phone, ' m 1', 'Pass accepted');
  await expect(phone.text('Liza Manalo')).toBeVisible();
  await check(phone, 'M1', 'This pass is already in the sale');
  await phone.button('Back').click();
  await enterSale(phone, 'Harbor');
  await phone.button('Issue ticket ₱0.00').click();
  await expect.poll(() => phone.lastPrintout()).toMatch(/total\s+P0\.00/i);

  await enterSale(phone, 'Harbor');
  await phone.button('Pass: one more').click();
  await check(phone, 'M-1', 'Pass already used on this trip');
  await check(phone, 'M-4', 'Pass accepted');
  await phone.button('Done').dblclick();
  await phone.button('Pay Cash ₱17.00').click();
  await expect(
    phone.screen.getByRole('group', {name: 'On board: 3'}),
  ).toBeVisible();
});
