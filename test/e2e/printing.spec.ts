import {expect, test} from './support';
import type {Phone} from './support';
import {sell} from './support/selling';
import {openSettings} from './support/settings';

const OFFLINE = 'Printer offline – reprint later';

const radio = (phone: Phone, name: string) =>
  phone.screen.getByRole('radio', {name});

test('acceptance 9: with the printer off, a ticket is saved and waits in the reprint queue', async ({
  phone,
  page,
}) => {
  await phone.setUp();
  await phone.set({printer: 'off'});
  await sell(phone, 'Harbor');
  await expect(phone.text(OFFLINE)).toBeVisible();
  await expect(phone.button('Queue (1)')).toBeVisible();

  await phone.relaunch();
  await phone.button('Queue (1)').click();
  await expect(phone.heading('Reprint queue')).toBeVisible();
  await expect(phone.text('#1 · ₱17.00')).toBeVisible();

  await phone.set({printer: 'on'});
  await phone.button('Reconnect').click();
  await expect(phone.text('Ready')).toBeVisible();
  await phone.button('Print #1').dblclick();
  await expect(phone.text('Nothing is waiting to print')).toBeVisible();
  await expect(page.getByTestId('printout')).toHaveText([
    /^Ticket +#1\n[^]*To: Harbor[^]*P17\.00/,
  ]);

  await phone.button('Back').click();
  await expect(phone.button('Repeat')).toBeVisible();
  await expect(phone.text(OFFLINE)).toBeHidden();
});

test('acceptance 12: a test page ends with the footer and the cutter code', async ({
  phone,
  page,
}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Header and footer');
  const cutter = phone.field('Cutter code');
  await phone.field('Footer').fill('Thank you');
  await expect(
    phone.screen.getByRole('group', {name: 'Preview'}),
  ).toContainText('Thank you');

  for (const [typed, kept, message] of [
    ['1D560', '1D 56 0', 'Each byte takes two hex digits'],
    ['010203040506070809', '01 02 03 04 05 06 07 08 09', 'At most 8 bytes'],
    ['1D56OO', '1D56OO', 'Use only 0-9 and A-F'],
  ]) {
    await cutter.fill(typed);
    await phone.button('Save').click();
    await expect(phone.text(message)).toBeVisible();
    await expect(cutter).toHaveValue(kept);
  }

  await cutter.clear();
  await cutter.pressSequentially('1D5600');
  await phone.button('Save').click();
  await expect(phone.text('Saved', {exact: true})).toBeVisible();
  await phone.button('Back').click();
  await phone.button(/^Printer/).click();
  await expect(phone.heading('Printer')).toBeVisible();
  await phone.button('Print test page').click();

  await expect
    .poll(
      async () =>
        (await phone.bytes()).toString('latin1').split('Thank you')[1],
    )
    .toBe('\n\n\n\n\n\x1d\x56\x00');
  await page.getByRole('button', {name: 'Hex'}).click();
  await expect(page.getByTestId('printout-hex')).toHaveText(/1D 56 00$/);
});

test('a printer is paired once Bluetooth is allowed, set up, and given up', async ({
  phone,
}) => {
  await phone.setUp({pin: true, trip: null, printer: null});
  await openSettings(phone, 'Printer');
  for (const [printer, message] of [
    ['unsupported', 'Printing needs Android'],
    ['denied', 'Bluetooth permission denied'],
    ['bluetoothOff', 'Bluetooth is off'],
    ['off', 'No printers found'],
  ] as const) {
    await phone.set({printer});
    await phone.button('Scan for printers').click();
    await expect(phone.text(message)).toBeVisible();
  }

  await phone.set({printer: 'on'});
  await phone.button('Scan for printers').click();
  await radio(phone, 'Pocket printer').click();
  for (const name of ['80 mm', 'ESC/P dot-matrix']) {
    await radio(phone, name).click();
    await expect(radio(phone, name)).toBeChecked();
  }
  await phone.button('Print test page').click();
  await expect
    .poll(() => phone.lastPrintout('escp'))
    .toMatch(/Test page[^]*\n\d{48}$/);

  await radio(phone, 'No printer').click();
  await expect(phone.button('Print test page')).toBeHidden();
});
