import * as account from '@farestub/core/api/account';
import * as bookings from '@farestub/core/api/bookings';
import type {Endpoint} from '@farestub/core/api/endpoint';
import * as flags from '@farestub/core/api/flags';
import * as network from '@farestub/core/api/network';
import * as payments from '@farestub/core/api/payments';
import * as people from '@farestub/core/api/people';
import * as phone from '@farestub/core/api/phone';
import * as reports from '@farestub/core/api/reports';
import {sync} from '@farestub/core/api/sync';
import {health, openApi} from '../../../server/src/meta/routes';
import {TODAY} from '../../support/payments';
import {aBatch} from '../../support/records';
import {PESO, testRoute} from '../../support/routes';
import {testPass} from '../../support/serverNetwork';
import type {World} from './world';

export type Case = [Endpoint, {params?: object; query?: object; body?: object}];

const NEW_PASSWORD = 'another long password';
const OTHER_MERCHANT_QR =
  '00020101021128440011ph.ppmi.p2m0111XMPLPHM0XXX0310SAMPLE00025204413153036085802PH5905OTHER6006MANILA63047454';
const PERIOD = {query: {from: TODAY, to: TODAY}};
const SPARE = {params: {id: 'spare'}};
const STRANGER = {email: 'stranger@example.com'};

const plain = (...endpoints: Endpoint[]): Case[] =>
  endpoints.map(endpoint => [endpoint, {}]);

/** What a stranger can send to the endpoints that take no token, and the status due. */
export const publicCases = ({
  operator,
  device,
  ref,
}: World): [...Case, number][] => {
  const password = 'only a guess';
  const token = 'guessed';
  const phoneItself = {id: device.id, model: '', appVersion: '', token};
  const notice = {
    format: 1,
    transactionId: 'T2',
    reference: ref,
    amount: '17.00',
    currency: 'PHP',
  };
  return [
    [health, {}, 200],
    [openApi, {}, 200],
    [
      phone.login,
      {body: {...device.staff.credentials, password, device: phoneItself}},
      401,
    ],
    [account.adminLogin, {body: {email: operator.admin.email, password}}, 401],
    [account.forgotPassword, {body: STRANGER}, 200],
    [account.resetPassword, {body: {token, password}}, 400],
    [account.readInvitation, {body: {token}}, 400],
    [account.acceptInvitation, {body: {token, name: 'Eve', password}}, 400],
    [
      payments.paymentCallback,
      {params: {operatorId: operator.id}, body: notice},
      401,
    ],
  ];
};

/** For every other endpoint, a request that succeeds, in this order, for `world`'s own people. */
export const guardedCases = (world: World): Case[] => {
  const {operator, device, ids, ref} = world;
  const byId = (id: string) => ({params: {id}});
  const booking = {params: {code: world.bookingCode}};
  const revised = Object.entries(world.records).map(([kind, records]) => [
    kind,
    records.map(record => ({...record, rev: 2})),
  ]);
  const ride = {
    routeId: 'route-1',
    fromOrder: 1,
    toOrder: 2,
    travelDate: TODAY,
  };
  const boarding = {
    routeId: 'route-1',
    direction: 'forward',
    stageCount: 4,
    lockedBelowOrder: 1,
    tripDay: TODAY,
    today: TODAY,
    nextSerial: 2,
  };
  const member = {
    staffId: 'N1',
    name: 'Noel',
    role: 'driver',
    password: NEW_PASSWORD,
  };
  return [
    ...plain(
      account.getAccount,
      account.listAdmins,
      account.listApiKeys,
      bookings.listBookings,
      bookings.listBookingKeys,
      flags.listFlags,
      network.getSettings,
      network.listRoutes,
      network.listPasses,
      payments.getMerchant,
      payments.listPayments,
      people.listStaff,
      people.listDevices,
      phone.getConfig,
      reports.getFleet,
    ),
    [reports.getSales, PERIOD],
    [reports.listTrips, PERIOD],
    [reports.listCashUps, PERIOD],
    [reports.listInspections, PERIOD],
    [reports.listAudits, PERIOD],
    ...reports.EXPORTS.map((name): Case => [
      reports.exportCsv,
      {...PERIOD, params: {name}},
    ]),
    [reports.getTrip, byId(ids.trip)],
    [reports.listTickets, byId(ids.trip)],
    [network.getRoute, SPARE],
    [network.getPass, SPARE],
    [bookings.getBooking, booking],
    [payments.getPayment, {params: {ref}}],

    [sync, {body: aBatch(Object.fromEntries(revised))}],
    [flags.settleFlag, {...byId(ids.flag), body: {note: 'Seen'}}],
    [
      bookings.createBooking,
      {body: {...ride, passengerName: 'Noel', requestId: 'order 1'}},
    ],
    [bookings.mailBooking, {...booking, body: STRANGER}],
    [bookings.redeemBooking, {...booking, body: boarding}],
    [bookings.cancelBooking, {params: {code: world.spareBookingCode}}],
    [bookings.removeBookingKey, byId(ids.retiredKey)],
    [
      payments.createPaymentQr,
      {body: {ref, tripId: ids.trip, amount: world.amount, currency: PESO}},
    ],
    [payments.setMerchant, {body: {qrText: OTHER_MERCHANT_QR}}],
    [phone.verifyPinCode, {body: {code: world.pinCode}}],
    ...plain(
      phone.requestPinCode,
      bookings.rotateBookingKey,
      payments.rotateCallbackSecret,
      payments.removeMerchant,
    ),
    [network.saveSettings, {body: {...world.settings, name: 'Renamed'}}],
    [
      network.saveRoute,
      {body: {route: testRoute(), version: world.versions.route}},
    ],
    [
      network.savePass,
      {body: {pass: testPass(), version: world.versions.pass}},
    ],
    [
      network.importRoutes,
      {body: {dryRun: false, groups: [], routes: [testRoute({baseFare: 1})]}},
    ],
    [network.deleteRoute, SPARE],
    [network.deletePass, SPARE],
    [account.inviteAdmin, {body: STRANGER}],
    [account.cancelInvitation, byId(ids.invitation)],
    [account.removeAdmin, byId(ids.colleague)],
    [account.createApiKey, {body: {name: 'Another'}}],
    [account.revokeApiKey, byId(ids.apiKey)],
    [
      account.changePassword,
      {body: {current: operator.admin.password, password: NEW_PASSWORD}},
    ],
    [people.createStaff, {body: member}],
    [
      people.updateStaff,
      {
        ...byId(device.staff.id),
        body: {staffId: 'N2', name: 'Ana', active: true},
      },
    ],
    [people.updateDevice, {...byId(ids.spareDevice), body: {revoked: true}}],
    [phone.logout, {}],
  ];
};

export const nameOf = ({
  method,
  path,
}: Pick<Endpoint, 'method' | 'path'>): string => `${method} ${path}`;
