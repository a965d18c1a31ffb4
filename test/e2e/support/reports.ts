import {expect} from '@playwright/test';
import type {SaleDraft} from '@farestub/core/fares';
import {draftOf} from '../../support/routes';
import type {Phone} from './phone';

const PRINT_TIMEOUT_MS = 20_000;

/** Locates a report row by its accessible `name`, such as "Net: ₱12.00". */
export const getFigure = (phone: Phone, name: string) =>
  phone.screen.getByRole('group', {name, exact: true});

export const expectFigures = async (phone: Phone, names: string[]) => {
  for (const name of names) {
    await expect(getFigure(phone, name)).toBeVisible();
  }
};

export const showReport = (
  phone: Phone,
  name: 'Live trip' | 'Day' | 'Week' | 'Month',
) => phone.screen.getByRole('tab', {name, exact: true}).click();

/** Waits until the last printout, with whitespace collapsed, contains each of `expectedTexts`. */
export const expectPrinted = async (phone: Phone, expectedTexts: string[]) => {
  const readPrintout = async () =>
    (await phone.lastPrintout()).replace(/\s+/g, ' ');
  for (const text of expectedTexts) {
    await expect
      .poll(readPrintout, {timeout: PRINT_TIMEOUT_MS})
      .toContain(text);
  }
};

/** Sells `drafts` for cash through the services, and returns their tickets. */
export const sellDrafts = (phone: Phone, drafts: SaleDraft[]) =>
  phone.run(async ({services}, saleDrafts) => {
    const tickets = [];
    for (const draft of saleDrafts) {
      tickets.push(...(await services.selling.sellForCash(draft)));
    }
    await services.printing.idle();
    return tickets;
  }, drafts);

/** Replaces the open trip with a new one, as `staffName` if given, and relaunches into Ticketing. */
export const startNextTrip = async (phone: Phone, staffName?: string) => {
  await phone.run(async ({services}, name) => {
    const {routeId, direction, vehicleNo, notes} = await services.trips.end();
    if (name) {
      await services.session.signInByName(name);
    }
    await services.trips.start({routeId, direction, vehicleNo, notes});
    await services.ledger.durable();
  }, staffName);
  await phone.relaunch();
};

/** Sets the phone's running clock to 09:00 on `day` in Manila. */
export const setClockToMorning = (phone: Phone, day: string) =>
  phone.page.clock.setSystemTime(`${day}T09:00:00+08:00`);

/** Records ₱73 of sales (tickets #1-5, with #1 voided) and ₱20 of fuel. The second trip stays open. */
export const recordTwoTrips = async (phone: Phone) => {
  const [ticketToVoid] = await sellDrafts(phone, [
    draftOf(1, 2),
    draftOf(1, 4, {adult: 2, child: 1}),
  ]);
  await phone.run(async ({services}, ticketId) => {
    await services.selling.voidTicket(ticketId, 'Wrong stop');
    await services.expenses.add({typeId: 'fuel', amount: 2000, note: ''});
  }, ticketToVoid.id);
  await startNextTrip(phone);
  await sellDrafts(phone, [draftOf(2, 4, {adult: 1, luggage: 1})]);
};
