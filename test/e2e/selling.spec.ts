import {FareMatrix} from '@farestub/core/model';
import {lineOfStops, testRoute} from '../support/routes';
import {expect, test} from './support';
import type {Phone} from './support';
import {
  destination,
  enterSale,
  nextStage,
  payCash,
  sell,
} from './support/selling';

const lastSale = (phone: Phone) => phone.button(/^Last sale/);

const slipsOnceIdle = async (phone: Phone) => {
  await phone.run(async ({services}) => {
    await services.ledger.transact(() => undefined);
    await services.printing.idle();
  });
  return phone.printouts();
};

test('two taps sell, and a reload resumes with the next serial', async ({
  phone,
}) => {
  await phone.setUp();
  await expect(payCash(phone)).toBeInViewport({ratio: 1});
  await destination(phone, 'Harbor').click();
  await payCash(phone).click();
  await expect.poll(() => phone.lastPrintout()).toContain('P17.00');
  await expect(lastSale(phone)).toHaveAccessibleName('Last sale: #1, ₱17.00');
  await expect(payCash(phone)).toBeDisabled();
  expect(await phone.run(({world}) => world.requests.haptics)).toContain(
    'success',
  );

  await phone.relaunch();
  await sell(phone, 'Market');
  await expect(lastSale(phone)).toHaveAccessibleName('Last sale: #2, ₱13.00');
});

test('Pay Cash or Repeat tapped twice is one sale', async ({phone}) => {
  await phone.setUp();
  await enterSale(phone, 'Harbor');
  await payCash(phone).dblclick();
  await enterSale(phone, 'School');
  await payCash(phone).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(lastSale(phone)).toContainText('#2');
  await phone.button('Repeat').dblclick();
  await expect(phone.button('Repeat')).toBeEnabled();
  expect(await slipsOnceIdle(phone)).toHaveLength(3);
  await expect(lastSale(phone)).toHaveAccessibleName('Last sale: #3, ₱15.00');
});

test('once the bus has moved, Repeat shows the new fare and sells nothing', async ({
  phone,
}) => {
  await phone.setUp();
  await sell(phone, 'School', {Adult: 2});
  await nextStage(phone);
  await phone.button('Repeat').click();
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱26.00');
  expect(await slipsOnceIdle(phone)).toHaveLength(1);
});

test('full storage shows a clear error, prints nothing and keeps the form', async ({
  phone,
}) => {
  await phone.setUp();
  await enterSale(phone, 'Harbor', {Adult: 2});
  await phone.run(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('No space left', 'QuotaExceededError');
    };
    addEventListener('spaceFreed', () => (IDBObjectStore.prototype.put = put));
  });
  await payCash(phone).click();
  await expect(
    phone.text("Nothing was saved: the phone's storage is full"),
  ).toBeVisible();
  expect(await slipsOnceIdle(phone)).toEqual([]);

  await phone.run(() => dispatchEvent(new Event('spaceFreed')));
  await payCash(phone).click();
  await expect(lastSale(phone)).toHaveAccessibleName('Last sale: #1, ₱34.00');
});

test('a quantity of 51 gets a message at its field, and a label means one only', async ({
  phone,
}) => {
  await phone.setUp();
  await enterSale(phone, 'Harbor');
  await phone.button('Type quantities').click();
  await phone.field('Adult').fill('51');
  await phone.field('Luggage').fill('2');
  await phone.button('Done').click();
  await expect(phone.text('Must be at most 50')).toBeVisible();
  await expect(phone.field('Adult')).toHaveAttribute('aria-invalid', 'true');
  await expect(phone.field('Adult')).toHaveValue('51');

  await phone.field('Adult').fill('50');
  // Pay Cash lies under this button, and must not get the second tap.
  await phone.button('Done').dblclick();
  expect(await slipsOnceIdle(phone)).toEqual([]);
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱870.00');
  await expect(phone.button('Adult: one more')).toBeDisabled();

  await phone.button('Concession: 0').click();
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱13.00');
});

test('change is worked out for a note or a typed sum', async ({phone}) => {
  await phone.setUp();
  await sell(phone, 'Harbor', {Adult: 1, Child: 1});
  await phone.button('Change due').click();
  await phone.button('Received ₱100.00').click();
  const figure = (name: string) => phone.screen.getByRole('group', {name});
  await expect(figure('Change due')).toContainText('₱69.00');
  await phone.field('Cash received').fill('1,000');
  await expect(figure('Change due')).toContainText('₱969.00');
  await phone.field('Cash received').fill('30');
  await expect(figure('Still to pay')).toContainText('₱1.00');
});

test('a missing fare blocks the sale, and a far stop is found by search', async ({
  phone,
}) => {
  const fares = new FareMatrix(218, [
    {fromOrder: 1, toOrder: 200, amount: 45000},
  ]).pack();
  await phone.setUp({
    routes: [testRoute({fareMode: 'matrix', stages: lineOfStops(218), fares})],
    settings: {rules: []},
  });
  await enterSale(phone, 'Market');
  await expect(payCash(phone)).toContainText('Fare not set');
  await expect(payCash(phone)).toBeDisabled();
  await expect(phone.button(/^(Concession|Luggage)/)).toHaveCount(0);

  await phone.button('Search all stops').click();
  await phone.field('Stop name or number').fill('200');
  await phone.button('Stop 200').click();
  await expect(payCash(phone)).toHaveAccessibleName('Pay Cash ₱450.00');
});

test('a clock set back is warned of, and blocks no sale', async ({phone}) => {
  await phone.setUp();
  await phone.page.clock.setFixedTime('2020-01-01T00:00:00Z');
  await sell(phone, 'Harbor');
  await expect(phone.text("The phone's clock went back")).toBeVisible();
  await phone.button('Details').click();
  await phone.button('OK').click();
  await expect(lastSale(phone)).toContainText('#1');
});
