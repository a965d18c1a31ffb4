import {listBookings} from '@farestub/core/api/bookings';
import {formatBookingCode} from '@farestub/core/bookings';
import {
  SAMPLE_MERCHANT_QR,
  notifyPayment,
} from '../../../dev/server/walletBank';
import {readQr} from '../../support/readQr';
import {expect, test} from './support';

test('a counter booking is made, printed, mailed and cancelled', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/bookings');
  await portal.press('New booking');
  await portal.press('Book');
  await expect(portal.field('Route')).toHaveAccessibleDescription('Required');
  await portal.choose('Route', 'harbor');
  await portal.choose('From', 'School');
  await portal.choose('To', 'School');
  await portal.press('Book');
  await expect(portal.field('To')).toHaveAccessibleDescription(
    'Choose two different stops',
  );
  await portal.choose('To', 'Terminal');
  await portal.fill({'Passenger (optional)': 'Mia Tan'});
  await portal.expectAccessible();
  await portal.press('Book');

  const qr = page.getByRole('img', {name: 'Booking QR code'});
  await expect(qr).toBeVisible();
  await portal.expectAccessible();
  const booking = (await fleet.asAdmin(listBookings, {})).items[0]!;
  expect(booking).toMatchObject({
    fromOrder: 3,
    toOrder: 1,
    travelDate: '2027-01-08',
  });
  await page.emulateMedia({media: 'print', colorScheme: 'dark'});
  await expect(page.getByRole('button')).toHaveCount(0);
  expect(readQr(await qr.screenshot())).toBe(booking.qrText);
  await page.emulateMedia({media: 'screen'});

  await portal.press('Mail');
  await portal.fill({"Passenger's e-mail": 'mia@example.com'});
  await portal.press('Send');
  await expect(qr).toBeVisible();
  expect(backend.mails).toMatchObject([{to: ['mia@example.com']}]);
  await portal.press('Close');

  await portal.press(`Cancel booking ${formatBookingCode(booking.code)}`);
  await portal.press('Cancel booking', portal.dialog);
  await expect(portal.row('Mia Tan')).toContainText('Cancelled');
});

test('the signing key is rotated, and the retired one removed', async ({
  portal,
  fleet,
}) => {
  await portal.signIn(fleet.operator, '/bookings/keys');
  const first = await portal.row('Signing').locator('code').innerText();
  await portal.press('Rotate key');
  await portal.press('Rotate', portal.dialog);
  await expect(portal.row('Retired')).toContainText(first);
  await portal.press(`Remove key ${first}`);
  await portal.press('Remove', portal.dialog);
  await expect(portal.row('Retired')).toBeHidden();
});

test('a merchant QR is entered, and stray money is settled with a note', async ({
  page,
  portal,
  backend,
  fleet,
}) => {
  // A callback's signature is checked against the real time.
  backend.clock.set(Date.now());
  await portal.signIn(fleet.operator, '/payments');
  await portal.press('Enter merchant QR');
  await portal.fill({'Text of the QR': 'my bank account'});
  await portal.press('Save');
  await expect(portal.field('Text of the QR')).toHaveAccessibleDescription(
    /not a payment QR/,
  );
  await portal.fill({'Text of the QR': `${SAMPLE_MERCHANT_QR}\n`});
  await portal.press('Save');
  const firstSecret = await portal.field('Callback secret').inputValue();
  await portal.press('I have copied it');
  await portal.press('Replace secret');
  await portal.press('Replace secret', portal.dialog);
  const callbackSecret = await portal.field('Callback secret').inputValue();
  expect(callbackSecret).not.toBe(firstSecret);
  await portal.press('I have copied it');
  const callbackUrl = await portal.field('Callback address').inputValue();

  await notifyPayment(
    {callbackUrl, callbackSecret},
    {transactionId: 'TX-1', reference: '', amount: '17.00', currency: 'PHP'},
  );
  await page.reload();
  await expect(portal.row('TX-1')).toContainText('₱17.00');
  await portal.expectAccessible();

  await page.getByRole('link', {name: 'Needs attention 1'}).click();
  await page.getByRole('button', {name: /^Settle: /}).click();
  await portal.press('Settle', portal.dialog);
  await expect(portal.field('What was done')).toHaveAccessibleDescription(
    'Required',
  );
  await portal.fill({'What was done': 'Refunded as RF-88'});
  await portal.press('Settle', portal.dialog);
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'Needs attention', exact: true}),
  ).toBeVisible();
  await portal.segment('Settled');
  await expect(page.getByRole('listitem')).toContainText(
    /₱17\.00.*Olive Admin.*Refunded as RF-88/,
  );
});
