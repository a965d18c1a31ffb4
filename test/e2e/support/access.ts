import {expect} from '@playwright/test';
import type {Credentials} from '@farestub/core/api/phone';
import type {TestServer} from '../../support/server';
import type {Phone} from './phone';
import {choosePin, shownRecoveryKey} from './settings';

export const account = (phone: Phone) => phone.button(/^Account:/);

/** One of Home's status tiles. */
export const tile = (
  phone: Phone,
  label: 'Printer' | 'Sync' | 'Mode' | 'Config',
) =>
  phone.screen.getByRole(label === 'Config' ? 'group' : 'button', {
    name: new RegExp(`^${label}:`),
  });

export const enterCredentials = async (
  phone: Phone,
  {operatorCode, staffId, password}: Credentials,
) => {
  await phone.field('Operator code').last().fill(operatorCode);
  await phone.field('Staff ID').last().fill(staffId);
  await phone.field('Password').last().fill(password);
};

/** By name on a standalone phone. It doesn't wait for the outcome. */
export const signIn = async (phone: Phone, who: string | Credentials) => {
  await (typeof who === 'string'
    ? phone.field('Your name').fill(who)
    : enterCredentials(phone, who));
  await phone.button('Sign in').click();
};

/** From Home. */
export const signOut = async (phone: Phone) => {
  await account(phone).click();
  await phone.button('Sign out').click();
  await phone.screen
    .getByRole('alertdialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(phone.button('Sign in')).toBeVisible();
};

/** From the currency step to Home. Sets `TEST_PIN`, and resolves to the recovery key. */
export const finishStandalone = async (
  phone: Phone,
  staffName = 'Ana Reyes',
) => {
  await phone.button('Continue').click();
  await choosePin(phone);
  const recoveryKey = await shownRecoveryKey(phone);
  await phone.button('I have written it down').click();
  await signIn(phone, staffName);
  await expect(account(phone)).toBeVisible();
  return recoveryKey;
};

export const chooseCurrency = async (phone: Phone, code: string) => {
  await phone.button('Change currency').click();
  await phone.field('Search currencies').fill(code);
  await phone.button(new RegExp(`${code}$`)).click();
};

/** From a fresh install to Home. Resolves to the recovery key. */
export const firstRunStandalone = async (
  phone: Phone,
  {currency, staffName}: {currency?: string; staffName?: string} = {},
) => {
  await phone.button('Use on its own').click();
  if (currency) {
    await chooseCurrency(phone, currency);
  }
  return finishStandalone(phone, staffName);
};

/** From a fresh install to Home, with the `backend` fixture. */
export const firstRunLinked = async (
  phone: Phone,
  credentials: Credentials,
) => {
  await phone.button('Link to an operator').click();
  await enterCredentials(phone, credentials);
  await phone.button('Link this phone').click();
  await expect(account(phone)).toBeVisible();
};

/** Returns the PIN code in the latest mail that `backend` sent. */
export const getMailedCode = (backend: TestServer) =>
  /Code: (\d{6})/.exec(backend.mails.at(-1)!.text)![1];
