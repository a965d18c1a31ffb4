import {TEST_PIN, expect, test} from './support';
import type {Phone} from './support';
import {currentStage, nextStage, openFromMenu} from './support/selling';
import {
  answerAlert,
  choosePin,
  enterPin,
  getExactButton,
  goBack,
  openSettings,
} from './support/settings';

const NEW_PIN = '730518';
const WRONG_PIN = '000001';

const setVisibility = (phone: Phone, state: 'hidden' | 'visible') =>
  phone.run((_, value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

const suspendApp = async (phone: Phone, durationMs: number) => {
  await setVisibility(phone, 'hidden');
  await phone.page.clock.fastForward(durationMs);
  await setVisibility(phone, 'visible');
};

const enterWrongPin = async (phone: Phone, expectedMessage: string) => {
  await enterPin(phone, WRONG_PIN);
  await expect(phone.text(expectedMessage)).toBeVisible();
};

test('acceptance 10: three wrong PINs lock the gate for 60 s', async ({
  phone,
  page,
}) => {
  await page.clock.install({time: '2027-03-01T08:00:00Z'});
  await phone.setUp({pin: true, trip: null});
  await phone.openTab('Settings');
  await enterWrongPin(phone, 'Wrong PIN. 2 tries left.');
  await enterWrongPin(phone, 'Wrong PIN. 1 try left.');
  await page.clock.pauseAt('2027-03-01T09:00:00Z');
  await enterWrongPin(phone, 'Too many wrong tries');

  const countdown = phone.screen.getByRole('timer');
  await expect(countdown).toHaveText('60 s');
  await page.clock.fastForward(59_000);
  await expect(countdown).toHaveText('1 s');
  await expect(phone.field('PIN')).toBeHidden();
  await page.clock.fastForward(1_000);
  await enterPin(phone);
  await expect(phone.button('Lock Settings')).toBeVisible();
});

test('the PIN is accepted in Arabic digits', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await phone.openTab('Settings');
  await enterPin(
    phone,
    TEST_PIN.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
  );
  await expect(phone.button('Lock Settings')).toBeVisible();
});

test('all PIN prompts share one failure counter', async ({phone}) => {
  await phone.setUp({pin: true});
  await nextStage(phone);
  await phone.button('Previous stage').click();
  await enterWrongPin(phone, '2 tries left');
  await getExactButton(phone, 'Close').click();

  await openFromMenu(phone, 'Home');
  await phone.openTab('Settings');
  await enterWrongPin(phone, '1 try left');
});

test('the lockout persists after a relaunch', async ({phone}) => {
  await phone.setUp({pin: true});
  await nextStage(phone);
  await phone.button('Previous stage').click();
  await enterWrongPin(phone, '2 tries left');
  await enterWrongPin(phone, '1 try left');
  await enterWrongPin(phone, 'Too many wrong tries');

  await phone.relaunch();
  await expect(currentStage(phone)).toContainText('Market');
  await phone.button('Previous stage').click();
  await expect(phone.screen.getByRole('timer')).toBeVisible();
  await expect(phone.field('PIN')).toBeHidden();
});

test('a keychain error offers a retry, not a new PIN', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await phone.run(({services: {ports}}) => {
    const originalGet = ports.secrets.get;
    ports.secrets.get = async name => {
      ports.secrets.get = originalGet;
      throw new Error(`Cannot decrypt keychain item ${name}`);
    };
  });
  await phone.openTab('Settings');
  await expect(
    phone.text("The phone's secure storage is not working"),
  ).toBeVisible();
  await expect(phone.button('Set a PIN')).toBeHidden();
  await phone.button('Retry').click();
  await expect(phone.field('PIN')).toBeVisible();
});

test('Change PIN replaces the old PIN', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone, 'Change PIN');
  await enterPin(phone);
  await choosePin(phone, NEW_PIN);
  await phone.button('Lock Settings').click();

  await enterPin(phone, TEST_PIN);
  await expect(phone.text('Wrong PIN')).toBeVisible();
  await enterPin(phone, NEW_PIN);
  await expect(phone.button('Lock Settings')).toBeVisible();
});

test('leaving the Settings tab locks it', async ({phone}) => {
  await phone.setUp({pin: true, trip: null});
  await openSettings(phone);
  await phone.openTab('Home');
  await phone.openTab('Settings');
  await expect(phone.field('PIN')).toBeVisible();
});

test.describe('an editor with unsaved input, after the app was in the background', () => {
  test.beforeEach(async ({phone, page}) => {
    await page.clock.install();
    await phone.setUp({pin: true, trip: null});
    await openSettings(phone, 'Routes');
    await phone.button('Add route').click();
    await phone.field('Route code').fill('R9');
  });

  test('stays unlocked after 1 s', async ({phone}) => {
    await suspendApp(phone, 1_000);
    await phone.field('Route name').click();
    await expect(phone.field('PIN')).toBeHidden();
  });

  test('is locked after 30 s, and the PIN restores its input', async ({
    phone,
  }) => {
    await suspendApp(phone, 30_000);
    await expect(phone.heading('New route')).toBeHidden();
    await enterPin(phone);
    await expect(phone.heading('New route')).toBeVisible();
    await expect(phone.field('Route code')).toHaveValue('R9');
  });

  test('can be discarded without unlocking Settings', async ({phone}) => {
    await suspendApp(phone, 30_000);
    await expect(phone.field('PIN')).toBeVisible();
    await goBack(phone);
    await answerAlert(phone, 'Discard');
    await expect(phone.heading('Settings is locked')).toBeVisible();
  });
});
