import {expect, test} from './support';

test('records that cannot be read are never taken for a fresh install', async ({
  phone,
  page,
}) => {
  await phone.setUp({trip: null});
  await page.addInitScript(() => {
    const {get} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.get = function (key) {
      if (!sessionStorage.diskMended) {
        throw new DOMException('I/O error', 'UnknownError');
      }
      return get.call(this, key);
    };
  });
  await page.reload();
  await expect(phone.text('Your records could not be opened')).toBeVisible();

  await page.evaluate(() => (sessionStorage.diskMended = 'yes'));
  await phone.button('Retry').click();
  await expect(phone.screen.getByRole('tab', {name: 'Home'})).toBeVisible();
});
