import {expect} from '@playwright/test';
import type {Phone} from './phone';
import {TEST_PIN} from './setUp';

/** Waits for the boxes to be empty, as a person does. */
export const typeDigits = async (
  phone: Phone,
  label: string,
  digits: string,
) => {
  await expect(phone.field(label)).toHaveValue('');
  await phone.field(label).fill(digits);
};

export const enterPin = (phone: Phone, pin = TEST_PIN) =>
  typeDigits(phone, 'PIN', pin);

export const choosePin = async (phone: Phone, pin = TEST_PIN) => {
  await typeDigits(phone, 'New PIN', pin);
  await typeDigits(phone, 'Repeat PIN', pin);
};

export const shownRecoveryKey = (phone: Phone) =>
  phone.screen.getByRole('group', {name: 'Recovery key'}).innerText();

/** Opens the Settings tab with the PIN, and then one of its rows. */
export const openSettings = async (phone: Phone, row?: string) => {
  await phone.openTab('Settings');
  await enterPin(phone);
  await expect(phone.button('Lock Settings')).toBeVisible();
  if (row) {
    await phone.button(new RegExp(`^${row}`)).click();
  }
};
