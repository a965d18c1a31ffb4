import {feedZip} from '../../fixtures/import/files';
import {Phone} from '../support';
import {firstRunLinked, tile} from '../support/access';
import {expectFigures} from '../support/reports';
import {destination, openFromMenu, sell, startTrip} from '../support/selling';
import {
  getFareCell,
  chooseFile,
  clickLink,
  saveChanges,
} from './networkSupport';
import {expect, test} from './support';

const MINUTE_MS = 60_000;

// The phone counts a trip on its own local day.
test.use({timezoneId: 'Asia/Manila'});

test('an operator goes from an empty server to a selling bus, whose new fare waits for the next trip', async ({
  page,
  context,
  portal,
  backend,
  previewUrl,
}) => {
  test.slow();
  const operator = await backend.createOperator();
  const credentials = {
    operatorCode: operator.code,
    staffId: 'C7',
    password: 'first morning',
  };
  const phone = new Phone(await context.newPage());
  /** Advances the server and browser clocks past the sync interval. */
  const advanceToNextSync = () => {
    backend.clock.advance(MINUTE_MS);
    return context.clock.fastForward(MINUTE_MS);
  };

  await test.step('import a feed and add a conductor', async () => {
    await portal.signIn(operator);
    await clickLink(page, 'Import routes');
    await chooseFile(page, 'bay.zip', feedZip());
    await portal.press('Import 3 routes');
    await clickLink(page, 'Continue setting up');
    await clickLink(page, 'Add staff');
    await portal.press('Add staff');
    await portal.fill({
      Name: 'Rey Santos',
      'Staff ID': credentials.staffId,
      Password: credentials.password,
    });
    await portal.press('Add');
    await expect(portal.row('Rey Santos')).toBeVisible();
  });

  await test.step('sign in on the phone and sell', async () => {
    await phone.open(previewUrl);
    await firstRunLinked(phone, credentials);
    await phone.button('Start trip').click();
    await startTrip(phone, {route: '7/1', vehicleNo: 'BUS 42'});
    await sell(phone, 'Pier', {Adult: 2});
    await sell(phone, 'Market Hall');
    await advanceToNextSync();
  });

  await test.step('see the bus', async () => {
    await clickLink(page, 'Live fleet');
    await expect(async () => {
      await context.clock.fastForward(10_000);
      await expect(page.getByRole('listitem')).toContainText(
        /BUS 42.*Plaza.*3on board₱48\.00/,
        {timeout: 1000},
      );
    }).toPass();
  });

  await test.step('change a fare, which does not apply to the open trip', async () => {
    await clickLink(page, 'Routes');
    await portal.row('7/1').getByRole('link').click();
    await expect(getFareCell(page, 1, 4)).toHaveText('17.50');
    await getFareCell(page, 1, 4).click();
    await page.keyboard.type('20\n');
    await saveChanges(page);

    await advanceToNextSync();
    await openFromMenu(phone, 'Home');
    await expect(tile(phone, 'Config')).toContainText(
      'Applies after this trip',
    );
    await phone.button('Resume trip').click();
    await expect(destination(phone, 'Pier')).toContainText('17.50');
    await sell(phone, 'Pier');
  });

  await test.step('end the trip, with equal totals on phone and portal', async () => {
    await openFromMenu(phone, 'End trip');
    await expectFigures(phone, [
      'Sales: ₱65.50',
      'Tickets: 3',
      'Passengers: 4',
    ]);
    await phone.swipe('Swipe to end trip');
    await phone.button(/^Home$/).click();
    await advanceToNextSync();

    await expect(tile(phone, 'Sync')).toContainText('Nothing waiting');
    await clickLink(page, 'Sales');
    await expect(portal.tile('Sales')).toContainText('₱65.503 tickets');
    await expect(portal.tile('Passengers')).toContainText('Passengers4');
  });

  await test.step('the next trip sells at the new fare', async () => {
    await phone.button('Start trip').click();
    await startTrip(phone, {direction: 'Forward'});
    await expect(destination(phone, 'Pier')).toContainText('20.00');
  });
});
