import {expect, test} from './support';
import type {Phone} from './support';
import {firstRunLinked, getMailedCode} from './support/access';
import {
  choosePin,
  enterPin,
  expectFieldError,
  openSettings,
  shownRecoveryKey,
  typeDigits,
} from './support/settings';

const NEW_PIN = '730518';

/** Dismisses the recovery key screen, and resolves to the key that it showed. */
const acknowledgeRecoveryKey = async (phone: Phone) => {
  const recoveryKey = await shownRecoveryKey(phone);
  await phone.button('I have written it down').click();
  return recoveryKey;
};

/** Starts from the unlocked Settings menu. */
const submitRecoveryKey = async (phone: Phone, recoveryKey: string) => {
  await phone.button('Lock Settings').click();
  await phone.button('Forgot PIN?').click();
  await phone.field('Recovery key').fill(recoveryKey);
  await phone.button('Continue').click();
};

const expectPinUnlocksSettings = async (phone: Phone, pin: string) => {
  await phone.button('Lock Settings').click();
  await enterPin(phone, pin);
  await expect(phone.button('Lock Settings')).toBeVisible();
};

test.describe('the recovery key', () => {
  let recoveryKey: string;

  test.beforeEach(async ({phone}) => {
    await phone.setUp({pin: true, trip: null});
    await openSettings(phone, 'New recovery key');
    await enterPin(phone);
    recoveryKey = await acknowledgeRecoveryKey(phone);
  });

  test('resets the PIN without erasing routes', async ({phone}) => {
    await submitRecoveryKey(
      phone,
      recoveryKey.toLowerCase().replaceAll('-', ' '),
    );
    await choosePin(phone, NEW_PIN);
    await acknowledgeRecoveryKey(phone);
    await expectPinUnlocksSettings(phone, NEW_PIN);
    await expect(phone.button(/^Routes\s*1/)).toBeVisible();
  });

  test('is rejected on its second use', async ({phone}) => {
    await submitRecoveryKey(phone, recoveryKey);
    await choosePin(phone, NEW_PIN);
    await acknowledgeRecoveryKey(phone);

    await submitRecoveryKey(phone, recoveryKey);
    await choosePin(phone, '111222');
    await expectFieldError(
      phone,
      'Recovery key',
      recoveryKey,
      'Wrong recovery key',
    );
  });

  test('is rejected at its field when it is too short', async ({phone}) => {
    await submitRecoveryKey(phone, 'ABCD');
    await expectFieldError(
      phone,
      'Recovery key',
      'ABCD',
      '16 letters and digits',
    );
  });
});

test.describe('on a linked phone', () => {
  test.beforeEach(async ({phone, backend}) => {
    const staff = await backend.createStaff(await backend.createOperator());
    await firstRunLinked(phone, staff.credentials);
    await phone.openTab('Settings');
    await phone.button('Set a PIN').click();
    await phone.button('Mail the code').click();
    await choosePin(phone, NEW_PIN);
  });

  test('the mailed code sets the PIN', async ({phone, backend}) => {
    await typeDigits(phone, 'Mailed code', getMailedCode(backend));
    await expectPinUnlocksSettings(phone, NEW_PIN);
  });

  test('a wrong code sets no PIN', async ({phone, backend}) => {
    const wrongCode = getMailedCode(backend) === '000000' ? '000001' : '000000';
    await typeDigits(phone, 'Mailed code', wrongCode);
    await expect(phone.text('That is not the code')).toBeVisible();
    expect(await phone.run(({services}) => services.pin.isSet())).toBe(false);
  });
});
