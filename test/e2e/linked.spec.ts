import {getFleet} from '@farestub/core/api/reports';
import {createFleet} from '../support/fleet';
import type {TestFleet} from '../support/fleet';
import {testRoute} from '../support/routes';
import type {TestServer} from '../support/server';
import {TEST_PIN, test as baseTest, expect} from './support';
import type {Phone} from './support';
import {
  account,
  enterCredentials,
  finishStandalone,
  firstRunLinked,
  getMailedCode,
  signIn,
  signOut,
  tile,
} from './support/access';
import {openFromMenu, sell, startTrip} from './support/selling';
import {planOf} from './support/setUp';
import {
  enterPin,
  expectFieldError,
  openSettings,
  saveForm,
} from './support/settings';

const test = baseTest.extend<{fleet: TestFleet}>({
  fleet: async ({backend}, use) => {
    await use(await createFleet(backend));
  },
});

const setPinByMailedCode = async (phone: Phone, backend: TestServer) => {
  await phone.run(({services}) => services.pin.requestCode());
  await phone.run(
    ({services}, {code, pin}) => services.pin.setWithCode(code, pin),
    {code: getMailedCode(backend), pin: TEST_PIN},
  );
};

const startOfflineTrip = async (phone: Phone) => {
  await phone.set({network: 'off'});
  await phone.button('Start trip').click();
  await startTrip(phone, {vehicleNo: 'BUS-7'});
};

const listBuses = async (fleet: TestFleet) =>
  (await fleet.asAdmin(getFleet, {query: {}})).items;

test.describe('sync', () => {
  test.beforeEach(({phone, fleet}) =>
    firstRunLinked(phone, fleet.staff.credentials),
  );

  test('acceptance 7: a cash ticket sold offline prints, and is synced after reconnecting', async ({
    phone,
    fleet,
  }) => {
    await phone.run(
      ({services}, printer) => services.printing.pair(printer),
      planOf({}).printer,
    );
    await startOfflineTrip(phone);
    await sell(phone, 'Harbor');
    await expect.poll(() => phone.lastPrintout()).toContain('P17.00');
    await openFromMenu(phone, 'Home');
    await expect(tile(phone, 'Sync')).toHaveAccessibleName(
      /Offline, \d+ waiting/,
    );
    expect(await listBuses(fleet)).toEqual([]);

    await phone.set({network: 'on'});
    await expect(tile(phone, 'Sync')).toContainText('Synced');
    const [bus] = await listBuses(fleet);
    expect(bus).toMatchObject({status: 'open', vehicleNo: 'BUS-7'});
    expect((await fleet.tickets(bus)).items).toMatchObject([
      {serial: 1, amount: 1700, payment: 'cash', printed: true},
    ]);
  });

  test('Home shows that a new configuration waits for the open trip', async ({
    phone,
    fleet,
  }) => {
    await startOfflineTrip(phone);
    await openFromMenu(phone, 'Home');
    const configVersion = await fleet.publish(testRoute({baseFare: 1500}));
    await phone.set({network: 'on'});
    await expect(tile(phone, 'Config')).toHaveAccessibleName(
      `Config: Version ${configVersion}, Applies after this trip`,
    );
  });

  test('Home shows that the configuration was edited locally', async ({
    phone,
    backend,
  }) => {
    await setPinByMailedCode(phone, backend);
    await openSettings(phone, 'Default stage radius');
    await phone.field('Radius').fill('80');
    await saveForm(phone);
    await phone.openTab('Home');
    await expect(tile(phone, 'Config')).toContainText('Edited on this phone');
  });

  test('Force sync in Settings pulls a new configuration', async ({
    phone,
    backend,
    fleet,
  }) => {
    await setPinByMailedCode(phone, backend);
    await openSettings(phone, 'Sync');
    await expect(phone.text('Everything is synced')).toBeVisible();
    const configVersion = await fleet.publish(testRoute({baseFare: 1500}));
    await phone.button('Force sync').click();
    await expect(phone.text(`Version ${configVersion}`)).toBeVisible();
  });

  test('Force sync reports an unreachable server', async ({phone}) => {
    await phone.set({network: 'off'});
    await tile(phone, 'Sync').click();
    await phone.button('Force sync').click();
    await expect(phone.text('The server cannot be reached')).toBeVisible();
  });
});

test.describe('linking at first run', () => {
  test.beforeEach(({phone}) => phone.button('Link to an operator').click());

  test("the server address defaults to the build's", async ({phone}) => {
    await expect(phone.field('Server address')).toHaveValue(/\/api$/);
  });

  test('each empty credential gets an error at its field', async ({phone}) => {
    await phone.button('Link this phone').click();
    for (const label of ['Operator code', 'Staff ID', 'Password']) {
      await expectFieldError(phone, label, '', 'Required');
    }
  });

  test('a link that failed offline succeeds on retry without retyping', async ({
    phone,
    fleet,
  }) => {
    await enterCredentials(phone, fleet.staff.credentials);
    await phone.set({network: 'off'});
    await phone.button('Link this phone').click();
    await expect(phone.text('The server cannot be reached')).toBeVisible();

    await phone.set({network: 'on'});
    await phone.button('Link this phone').click();
    await expect(tile(phone, 'Mode')).toContainText('Bayline Transit');
  });

  test('a wrong password is reported', async ({phone, fleet}) => {
    await enterCredentials(phone, {
      ...fleet.staff.credentials,
      password: 'wrong password',
    });
    await phone.button('Link this phone').click();
    await expect(
      phone.text('Wrong operator code, staff ID or password'),
    ).toBeVisible();
  });

  test('typed credentials are kept after going back', async ({phone}) => {
    await phone.field('Staff ID').fill('C101');
    await phone.button('Back').click();
    await phone.button('Link to an operator').click();
    await expect(phone.field('Staff ID')).toHaveValue('C101');
  });
});

test('sign-in falls back to cached credentials offline', async ({
  phone,
  fleet,
}) => {
  await firstRunLinked(phone, fleet.staff.credentials);
  await signOut(phone);
  await phone.set({network: 'off'});
  await signIn(phone, fleet.staff.credentials);
  await expect(phone.text('details saved on this phone')).toBeVisible();
  await expect(account(phone)).toBeVisible();
});

test('a standalone phone is linked from Settings', async ({phone, fleet}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Mode');
  await phone.button('Link to an operator').click();
  await enterCredentials(phone, fleet.staff.credentials);
  await phone.button('Link this phone').click();
  await expect(tile(phone, 'Mode')).toContainText('Bayline Transit');
});

test.describe('changing the mode of a linked phone', () => {
  test.beforeEach(async ({phone, backend, fleet}) => {
    await firstRunLinked(phone, fleet.staff.credentials);
    await setPinByMailedCode(phone, backend);
  });

  test('unsynced records cause a warning', async ({phone}) => {
    await startOfflineTrip(phone);
    await phone.run(({services}) => services.trips.end());
    await tile(phone, 'Mode').click();
    await enterPin(phone);
    await phone.button('Change operator or server').click();
    await expect(phone.screen.getByRole('alertdialog')).toContainText(
      'records have not reached Bayline Transit',
    );
  });

  test('an open trip disables both changes', async ({phone}) => {
    await startOfflineTrip(phone);
    await openFromMenu(phone, 'Home');
    await tile(phone, 'Mode').click();
    await enterPin(phone);
    await expect(phone.button('Change operator or server')).toBeDisabled();
    await expect(phone.button('Switch to standalone')).toBeDisabled();
  });

  test('the phone is linked to another operator', async ({phone, backend}) => {
    const otherOperator = await backend.createOperator({name: 'Hill Lines'});
    const otherStaff = await backend.createStaff(otherOperator);
    await tile(phone, 'Mode').click();
    await enterPin(phone);
    await phone.button('Change operator or server').click();
    await enterCredentials(phone, otherStaff.credentials);
    await phone.button('Link this phone').click();
    await expect(tile(phone, 'Mode')).toContainText('Hill Lines');
  });

  test('the phone is switched to standalone from Sign-in', async ({phone}) => {
    await signOut(phone);
    await phone.button('Change mode or operator').click();
    await enterPin(phone);
    await phone.button('Switch to standalone').click();
    await finishStandalone(phone, 'Ben Cruz');
    await expect(tile(phone, 'Mode')).toContainText('Standalone');
  });
});
