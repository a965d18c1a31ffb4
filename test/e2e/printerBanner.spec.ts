import {expect, test} from './support';
import {destination, payCash, sell} from './support/selling';

test.beforeEach(async ({phone}) => {
  await phone.setUp();
  await sell(phone, 'Market');
  await expect.poll(() => phone.lastPrintout()).toContain('Market');
  await phone.run(({services}) => services.printing.idle());
});

test('Repeat sells again while the printer banner is shown', async ({
  phone,
}) => {
  await phone.set({printer: 'off'});
  await sell(phone, 'Harbor');
  await expect(phone.button('Queue (1)')).toBeVisible();
  await phone.button('Repeat').click();
  await expect(phone.button('Queue (2)')).toBeVisible();
});

test('the printer banner moves no selling control', async ({phone}) => {
  const getControlBounds = () =>
    Promise.all(
      [
        phone.button('Change due'),
        destination(phone, 'Harbor'),
        payCash(phone),
      ].map(control => control.boundingBox()),
    );
  const expectedBounds = await getControlBounds();
  await phone.set({printer: 'off'});
  await sell(phone, 'Harbor');
  await expect(phone.text('Printer offline – reprint later')).toBeVisible();
  expect(await getControlBounds()).toEqual(expectedBounds);
});
