import {expect} from '@playwright/test';
import type {Phone} from './phone';

type Kind = 'Adult' | 'Child' | 'Concession' | 'Luggage';
export type Party = Partial<Record<Kind, number>>;

interface TripChoice {
  /** Its code or name. The last trip's route, or the only one, needs no choosing. */
  route?: string;
  direction?: 'Forward' | 'Reverse';
  vehicleNo?: string;
  notes?: string;
}

export const payCash = (phone: Phone) => phone.button(/^Pay Cash/);

export const currentStage = (phone: Phone) => phone.button(/^Stage \d+ of/);

export const destination = (phone: Phone, stop: string) =>
  phone.screen
    .getByRole('group', {name: 'Destinations'})
    .getByRole('button', {name: `${stop},`});

/** From the Route picker to Ticketing. */
export const startTrip = async (phone: Phone, choice: TripChoice = {}) => {
  if (choice.route) {
    const change = phone.button(/^Change route/);
    await change.or(phone.field('Search routes')).waitFor();
    if (await change.isVisible()) {
      await change.click();
    }
    await phone.field('Search routes').fill(choice.route);
    await phone.button(choice.route).first().click();
  }
  await phone.field('Vehicle number').waitFor();
  if (choice.direction) {
    await phone.screen.getByRole('radio', {name: choice.direction}).click();
  }
  if (choice.vehicleNo) {
    await phone.field('Vehicle number').fill(choice.vehicleNo);
  }
  if (choice.notes) {
    await phone.field('Notes').fill(choice.notes);
  }
  await phone.button('Start trip').click();
  await expect(currentStage(phone)).toBeVisible();
};

/** Fills a blank form, and stops short of payment. One adult, unless told otherwise. */
export const enterSale = async (phone: Phone, stop: string, party?: Party) => {
  await destination(phone, stop).click();
  if (party) {
    await phone.button('Adult: one fewer').click();
    for (const [kind, count] of Object.entries(party)) {
      for (let added = 0; added < count; added++) {
        await phone.button(`${kind}: one more`).click();
      }
    }
  }
};

/** Resolves once the sale is saved. */
export const sell = async (phone: Phone, stop: string, party?: Party) => {
  await enterSale(phone, stop, party);
  await payCash(phone).click();
  await expect(payCash(phone)).toBeDisabled();
};

export const nextStage = async (phone: Phone, times = 1) => {
  for (let moved = 0; moved < times; moved++) {
    const before = await currentStage(phone).textContent();
    await phone.button('Next stage').click();
    await expect(currentStage(phone)).not.toHaveText(before!);
  }
};

export const openFromMenu = async (
  phone: Phone,
  item:
    'Tickets' | 'Check report' | 'Expenses' | 'Reports' | 'Home' | 'End trip',
) => {
  await phone.button('Trip menu').click();
  await phone.screen
    .getByRole('dialog')
    .getByRole('button', {name: item, exact: true})
    .click();
};
