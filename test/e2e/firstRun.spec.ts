import {TEST_PIN, expect, test} from './support';
import type {Phone} from './support';
import {
  chooseCurrency,
  finishStandalone,
  firstRunStandalone,
  signIn,
  tile,
} from './support/access';
import {destination, payCash, sell, startTrip} from './support/selling';
import {
  choosePin,
  createRoute,
  enterPin,
  expectFieldError,
  goBack,
  readSettings,
  shownRecoveryKey,
  typeDigits,
} from './support/settings';

/** Completes first run, creates a route, pairs a printer and sells one ticket, all through the screens. */
const sellFirstTicket = async (phone: Phone) => {
  await firstRunStandalone(phone, {currency: 'PHP'});

  await phone.button('Make a route').click();
  await enterPin(phone);
  await createRoute(phone);

  await phone.button('Pair a printer').click();
  await enterPin(phone);
  await phone.button('Scan for printers').click();
  await phone.screen.getByRole('radio', {name: 'Pocket printer'}).click();
  await goBack(phone);
  await expect(tile(phone, 'Printer')).toContainText('Ready');

  await phone.button('Start trip').click();
  await startTrip(phone, {vehicleNo: 'BUS-1'});
  await destination(phone, 'Harbor').click();
  await payCash(phone).click();
};

test('a new user goes from first run to a printed slip', async ({
  phone,
  page,
}) => {
  test.slow();
  const slip = page.getByTestId('printout');
  await sellFirstTicket(phone);
  await expect(slip).toContainText('#1');
  await expect(slip).toContainText('P17.00');
});

test("a relaunch after a new user's first sale resumes with the next serial", async ({
  phone,
  page,
}) => {
  test.slow();
  const slip = page.getByTestId('printout');
  await sellFirstTicket(phone);
  await expect(slip).toContainText('#1');

  await phone.relaunch();
  await sell(phone, 'Market');
  await expect(slip).toContainText('#2');
});

test("first run suggests the currency of the phone's region", async ({
  phone,
}) => {
  await phone.button('Use on its own').click();
  await expect(phone.text('Philippine Peso · PHP')).toBeVisible();
});

test('first run keeps the selected currency after going back', async ({
  phone,
}) => {
  await phone.button('Use on its own').click();
  await chooseCurrency(phone, 'JPY');
  await goBack(phone);

  await phone.button('Use on its own').click();
  await finishStandalone(phone);
  expect((await readSettings(phone)).currency).toEqual({
    code: 'JPY',
    decimals: 0,
  });
});

test('a repeated PIN that differs restarts the PIN step', async ({phone}) => {
  await phone.button('Use on its own').click();
  await phone.button('Continue').click();
  await typeDigits(phone, 'New PIN', TEST_PIN);
  await typeDigits(phone, 'Repeat PIN', '000000');
  await expect(phone.text('The two PINs differ')).toBeVisible();
  await expect(phone.field('New PIN')).toBeVisible();
});

test('a first run killed at the recovery key restarts, and issues a valid key', async ({
  phone,
}) => {
  await phone.button('Use on its own').click();
  await phone.button('Continue').click();
  await choosePin(phone, '111222');
  await shownRecoveryKey(phone);
  await phone.relaunch();

  const recoveryKey = await firstRunStandalone(phone);
  const recovery = phone.run(
    ({services}, key) => services.pin.recover(key, '333444'),
    recoveryKey,
  );
  await expect(recovery).resolves.toMatch(/^\w{4}(-\w{4}){3}$/);
});

test('standalone sign-in rejects a blank name', async ({phone}) => {
  await phone.setUp({staffName: null});
  await signIn(phone, ' ');
  await expectFieldError(phone, 'Your name', ' ', 'Required');
});
