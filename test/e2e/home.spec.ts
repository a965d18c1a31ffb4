import {expect, test} from './support';
import type {Phone} from './support';
import {account, signOut, tile} from './support/access';
import {openFromMenu, payCash, sell} from './support/selling';

/** Leaves the phone on Home, after a closed trip with one ticket of 17.00. */
const completeTrip = async (phone: Phone) => {
  await phone.setUp();
  await sell(phone, 'Harbor');
  await phone.run(({services}) => services.trips.end());
  await expect(payCash(phone)).toBeHidden();
};

test('Home shows that a standalone phone does not sync', async ({phone}) => {
  await phone.setUp({trip: null});
  await expect(tile(phone, 'Mode')).toContainText('Standalone');
  await expect(tile(phone, 'Sync')).toContainText('Not used');
  await expect(tile(phone, 'Config')).toContainText('On this phone');
});

test('the Printer tile reconnects an offline printer without the PIN', async ({
  phone,
}) => {
  await phone.setUp({pin: true});
  await phone.set({printer: 'off'});
  await openFromMenu(phone, 'Home');
  await expect(tile(phone, 'Printer')).toContainText('Offline');
  await phone.set({printer: 'on'});
  await tile(phone, 'Printer').click();
  await expect(tile(phone, 'Printer')).toContainText('Ready');
});

test("the takings card shows today's sales", async ({phone}) => {
  await completeTrip(phone);
  await expect(phone.button("Today's takings")).toContainText('₱17.00');
});

test('the takings card opens Reports', async ({phone}) => {
  await completeTrip(phone);
  await phone.button("Today's takings").click();
  await expect(
    phone.screen.getByRole('tab', {name: 'Reports', selected: true}),
  ).toBeVisible();
});

test('a recent trip opens its report', async ({phone}) => {
  await completeTrip(phone);
  await phone.button(/R1 Terminal - Harbor.*1 ticket/).click();
  await expect(phone.heading('Trip report')).toBeVisible();
});

test('the account sheet opens Cash-up', async ({phone}) => {
  await phone.setUp({trip: null});
  await account(phone).click();
  await phone.button('Cash-up').click();
  await expect(phone.heading('Cash-up')).toBeVisible();
});

test('language and theme choices persist after a relaunch', async ({phone}) => {
  const darkOption = phone.screen.getByRole('radio', {name: 'Dark'});
  await phone.setUp({trip: null});
  await account(phone).click();
  await phone.field('Language').selectOption({label: 'English'});
  await darkOption.click();
  await phone.screen.getByRole('button', {name: 'Close', exact: true}).click();
  await expect(darkOption).toBeHidden();

  await phone.relaunch();
  await account(phone).click();
  await expect(phone.field('Language')).toHaveValue('en');
  await expect(darkOption).toBeChecked();
});

test('sign-in offers the staff name of a recent trip', async ({phone}) => {
  await completeTrip(phone);
  await signOut(phone);
  await phone.button('Ana Reyes').click();
  await expect(account(phone)).toContainText('Ana Reyes');
});

test('Home warns of a clock that went back until it is corrected', async ({
  phone,
  page,
}) => {
  await page.clock.install({time: '2027-05-02T02:00:00Z'});
  await phone.setUp({trip: null});
  await page.clock.setSystemTime('2027-05-01T02:00:00Z');
  await phone.relaunch();
  await phone.button(/^Fix$/).click();
  await phone.button('Check again').click();
  await expect(phone.text('The clock is still earlier')).toBeVisible();

  await page.clock.setSystemTime('2027-05-02T03:00:00Z');
  await phone.button('Check again').click();
  await expect(phone.text("The phone's clock has gone back")).toHaveCount(0);
});
