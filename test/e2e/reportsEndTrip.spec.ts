import {NOW, payingOperator} from '../support/payments';
import {expect, test} from './support';
import type {Phone} from './support';
import {expectFigures, expectPrinted} from './support/reports';
import {currentStage, destination, openFromMenu, sell} from './support/selling';
import {getExactButton} from './support/settings';

const swipeToEndTrip = async (phone: Phone) => {
  await phone.swipe('Swipe to end trip');
  await expect(phone.heading('Trip ended')).toBeVisible();
};

test.describe('ending a trip with one sale', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp();
    await sell(phone, 'Harbor');
    await openFromMenu(phone, 'End trip');
    await expectFigures(phone, ['Sales: ₱17.00', 'Tickets: 1', 'Net: ₱17.00']);
  });

  test('a tap on the swipe control leaves the trip open', async ({phone}) => {
    await phone.button('Swipe to end trip').click();
    await getExactButton(phone, 'Back').click();
    await sell(phone, 'Market');
    await expect(phone.button(/^Last sale/)).toContainText('#2');
  });

  test('a swipe prints the final trip report', async ({phone}) => {
    await swipeToEndTrip(phone);
    await expect(phone.text('Trip report sent to the printer')).toBeVisible();
    await expectPrinted(phone, ['Sales P17.00', 'Net P17.00']);
    expect(await phone.lastPrintout()).not.toContain('Still open');
  });

  test('Ticketing is removed from the navigation stack', async ({phone}) => {
    await swipeToEndTrip(phone);
    await expect(phone.screen.getByLabel('Trip menu')).toHaveCount(0);
  });

  test('one tap starts the return trip with the same vehicle', async ({
    phone,
  }) => {
    await swipeToEndTrip(phone);
    await phone.button('Start return trip').click();
    await expect(currentStage(phone)).toContainText('Harbor');
    await sell(phone, 'Terminal');
    await expectPrinted(phone, ['#2', 'BUS-1', 'P17.00']);
  });

  test("Cash up opens the day's cash-up", async ({phone}) => {
    await swipeToEndTrip(phone);
    await phone.button('Cash up').click();
    await expectFigures(phone, ['Cash to hand in: ₱17.00']);
  });
});

test.describe('ending a trip with the printer off', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp();
    await phone.set({printer: 'off'});
    await sell(phone, 'Harbor');
    await openFromMenu(phone, 'End trip');
  });

  test('the summary warns of unprinted tickets', async ({phone}) => {
    await expect(phone.text('1 ticket is not printed')).toBeVisible();
  });

  test('Retry prints the trip report after the printer is switched on', async ({
    phone,
  }) => {
    await swipeToEndTrip(phone);
    await expect(phone.text('The trip report was not printed')).toBeVisible();
    await phone.set({printer: 'on'});
    await phone.button('Retry').click();
    await expect(phone.text('Trip report sent to the printer')).toBeVisible();
    expect((await phone.printouts()).join()).toMatch(/Net +P17.00/);
  });
});

test.describe('ending a trip on a linked phone', () => {
  test.beforeEach(async ({phone, backend}) => {
    backend.clock.set(NOW);
    await phone.page.clock.setSystemTime(NOW);
    const {staff} = await payingOperator(backend);
    await phone.run(async ({services, world}, credentials) => {
      await services.session.link(world.ports.http.defaultApiUrl, credentials);
      await services.sync.now();
      await services.trips.start({
        routeId: 'route-1',
        direction: 'forward',
        vehicleNo: '',
        notes: '',
      });
    }, staff.credentials);
    await phone.button('Resume trip').click();
  });

  test('the summary warns of a pending e-wallet payment', async ({phone}) => {
    await destination(phone, 'Harbor').click();
    await phone.button('Pay E-wallet').click();
    await expect(
      phone.screen.getByRole('img', {name: 'Payment QR code'}),
    ).toBeVisible();
    await phone.button('Keep selling').click();
    await openFromMenu(phone, 'End trip');
    await expect(
      phone.text('1 e-wallet payment is still waiting'),
    ).toBeVisible();
  });

  test('a trip ended offline is shown as synced after reconnecting', async ({
    phone,
  }) => {
    await phone.set({network: 'off'});
    await openFromMenu(phone, 'End trip');
    await swipeToEndTrip(phone);
    await getExactButton(phone, 'Home').click();
    await phone.button(/^R1 Terminal/).click();
    await expect(phone.button('Waiting to sync')).toBeVisible();
    await phone.set({network: 'on'});
    await expect(getExactButton(phone, 'Synced')).toBeVisible();
  });
});
