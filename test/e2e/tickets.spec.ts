import {expect, test} from './support';
import {openFromMenu, sell} from './support/selling';
import {enterPin} from './support/settings';

test('a ticket is found by serial and reprinted once, as DUPLICATE', async ({
  phone,
}) => {
  await phone.setUp();
  await sell(phone, 'Harbor');
  await sell(phone, 'Market');
  await openFromMenu(phone, 'Tickets');
  await expect(phone.button(/^#/)).toHaveText([/^#2/, /^#1/]);
  await phone.field('Find by serial').fill('#001');
  await expect(phone.button(/^#/)).toHaveText([/^#1/]);
  await phone.button(/^#1/).click();
  await phone.button('Reprint as DUPLICATE').dblclick();
  await expect(phone.text('Sent to the printer')).toBeVisible();
  const slips = await phone.printouts();
  expect(slips.map(slip => slip.includes('DUPLICATE'))).toEqual([
    false,
    false,
    true,
  ]);
  expect(slips[2]).toContain('P17.00');
});

test('a mistake changes no total, and a void takes a reason and the PIN', async ({
  phone,
}) => {
  const sales = () =>
    phone.run(({services}) => services.reports.liveTrip()?.totals.sales.amount);
  await phone.setUp({pin: true});
  await sell(phone, 'Market');
  await sell(phone, 'Harbor');
  await phone.button(/^Last sale/).click();
  await phone.button(/^#2/).click();
  await phone.button('Mark a mistake').click();
  await phone.button('Mark ticket').click();
  await expect(phone.text('Required')).toBeVisible();
  await phone.button('Wrong stop').click();
  await phone.button('Mark ticket').click();
  await phone.screen.getByRole('radio', {name: 'Mistakes 1'}).click();
  await expect(phone.button(/^#/)).toHaveText([/^#2.*Mistake/]);

  await phone.button(/^#2/).click();
  await phone.button('Void').click();
  await expect(phone.field('Reason')).toHaveValue('Wrong stop');
  await phone.button('Void ticket').click();
  await expect(phone.text('To void ticket #2')).toBeVisible();
  expect(await sales()).toBe(3000);
  await enterPin(phone);
  await phone.screen.getByRole('radio', {name: 'Voids 1'}).click();
  await expect(phone.button(/^#/)).toHaveText([/^#2.*Void/]);
  expect(await sales()).toBe(1300);

  await phone.button('Back').click();
  await expect(
    phone.screen.getByRole('group', {name: 'On board: 1'}),
  ).toBeVisible();
  await expect(phone.button('Repeat')).toBeDisabled();
  await sell(phone, 'School');
  await expect(phone.button(/^Last sale/)).toContainText('#3');
});
