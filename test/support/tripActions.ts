import {recordPing} from '../../src/service/ledger/trips';
import {closeAttempt, openAttempt} from '../../src/service/wallet/attempts';
import {draftOf} from './routes';
import type {TestDevice} from './transfer';

export const HOUR_MS = 3_600_000;

export const startTrip = ({app}: TestDevice) =>
  app.trips.start({
    routeId: 'route-1',
    direction: 'forward',
    vehicleNo: 'BUS-1',
    notes: '',
  });

/** Issues `count` tickets of 17.00 in one sale. */
export const sellTickets = async ({app}: TestDevice, count = 1) => {
  const sale = await app.selling.quote(draftOf(1, 4));
  return app.selling.issue({...sale, lines: Array(count).fill(sale.lines[0])});
};

export const sellPrepaidTicket = (
  {app}: TestDevice,
  payment: 'pass' | 'prebooked',
  paymentRef: string,
) => {
  const type = payment === 'pass' ? 'concession' : payment;
  return app.selling.issue({
    fromOrder: 1,
    toOrder: 3,
    total: 0,
    lines: [{type, qty: 1, amount: 0, payment, paymentRef}],
  });
};

export const startWalletPayment = async (
  {app}: TestDevice,
  paymentRef: string,
) => {
  const sale = await app.selling.quote(draftOf(1, 2), {
    payment: 'ewallet',
    paymentRef,
  });
  await app.ledger.transact(tx => openAttempt(tx, paymentRef, sale));
  return sale;
};

export const sellWalletTicket = async (
  device: TestDevice,
  paymentRef: string,
) => {
  const sale = await startWalletPayment(device, paymentRef);
  return device.app.selling.issue(sale, {
    alongside: tx => closeAttempt(tx, paymentRef, 'issued'),
  });
};

export const addPing = ({app}: TestDevice) =>
  app.ledger.transact(tx =>
    recordPing(tx, {lat: 14.5, lng: 121, accuracyM: 5}),
  );

/** Adds six tickets and a record of every other kind to the open trip, then ends it. */
export const completeTrip = async (device: TestDevice) => {
  const {app} = device;
  const [firstTicket] = await sellTickets(device, 3);
  await sellPrepaidTicket(device, 'pass', 'P-1');
  await sellPrepaidTicket(device, 'prebooked', `BOOKING${firstTicket.serial}`);
  await sellWalletTicket(device, firstTicket.id.replace('-', ''));
  await app.selling.voidTicket(firstTicket.id, 'Parañaque, not 駅 🚌');
  await app.expenses.add({typeId: 'toll', amount: 500, note: ''});
  await app.reports.recordInspection({inspector: 'Ben Cruz', headCount: 5});
  await addPing(device);
  await addPing(device);
  const trip = await app.trips.end();
  const cashUp = (await app.reports.cashUps(trip.day)).at(-1)!;
  await app.reports.countCash(cashUp.id, 2900);
  return trip;
};
