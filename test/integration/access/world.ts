import {
  acceptInvitation,
  createApiKey,
  inviteAdmin,
} from '@farestub/core/api/account';
import {createBooking, rotateBookingKey} from '@farestub/core/api/bookings';
import {listFlags} from '@farestub/core/api/flags';
import {createPaymentQr, setMerchant} from '@farestub/core/api/payments';
import {requestPinCode} from '@farestub/core/api/phone';
import {sync} from '@farestub/core/api/sync';
import {
  SAMPLE_MERCHANT_QR,
  notifyPayment,
} from '../../../dev/server/walletBank';
import {NOW, TODAY} from '../../support/payments';
import * as make from '../../support/records';
import {PESO, testSettings} from '../../support/routes';
import type {TestServer} from '../../support/server';
import {openOffice} from '../../support/serverNetwork';
import {tokenIn} from '../../support/serverSuite';

const MARK = 'Confidential';
const AMOUNT = 86_421_357;

/** Finds a world's names, money or merchant in an answer. */
export const MARKED = /Confidential|864213\.?57|HABAGAT/;

/** An operator with one token of each kind. */
export const signedInOperator = async (server: TestServer, name: string) => {
  const office = await openOffice(server, name);
  const apiKey = await office.ask(createApiKey, {body: {name}});
  const tokens = {
    staff: office.device.token,
    device: office.device.deviceToken,
    admin: office.operator.adminToken,
    apiKey: apiKey.secret,
  };
  return {...office, apiKey, tokens};
};

/** An operator that has some of everything, all of it marked. */
export const buildWorld = async (server: TestServer) => {
  const office = await signedInOperator(server, MARK);
  const {operator, device, tokens, ask} = office;
  const template = {header: MARK, footer: '', cutterHex: ''};
  const settings = await office.changeSettings(testSettings({template}));
  const route = await office.saveRoute({name: MARK});
  const pass = await office.savePass({holderNote: MARK});
  await office.saveRoute({id: 'spare', name: MARK});
  await office.savePass({id: 'spare', number: MARK});

  const invite = (who: string) =>
    ask(inviteAdmin, {body: {email: `${who}.${operator.admin.email}`}});
  await invite('colleague');
  const colleague = await server.call(acceptInvitation, {
    body: {
      token: tokenIn(server.mails.at(-1).text),
      name: MARK,
      password: MARK,
    },
  });
  const invitation = await invite('invited');
  await server.call(requestPinCode, {}, tokens.device);
  const [pinCode] = /\d{6}/.exec(server.mails.at(-1).text);

  const ride = {
    routeId: 'route-1',
    fromOrder: 1,
    toOrder: 4,
    travelDate: TODAY,
  };
  const book = async () => (await ask(createBooking, {body: ride})).code;
  const {keys} = await ask(rotateBookingKey, {});

  const trip = make.aTrip({
    staffName: MARK,
    day: TODAY,
    startedAt: NOW,
    configVersion: route.version,
  });
  const attempt = make.aWalletAttempt(trip, {amount: AMOUNT});
  const records = {
    trips: [trip],
    itineraries: [make.anItinerary(trip)],
    tickets: [make.aTicket(device.id, trip, 1, {amount: AMOUNT})],
    expenses: [make.anExpense(trip, {note: MARK})],
    pings: [make.aPing(trip)],
    inspections: [make.anInspection(trip, {inspector: MARK})],
    cashUps: [make.aCashUp(trip)],
    audits: [make.anAudit({staffName: MARK, at: NOW})],
    walletAttempts: [attempt],
  };
  await server.call(
    sync,
    {body: make.aBatch(records, {sentAt: NOW})},
    tokens.device,
  );
  const bank = await ask(setMerchant, {body: {qrText: SAMPLE_MERCHANT_QR}});
  const payment = {
    ref: attempt.id,
    tripId: trip.id,
    amount: AMOUNT,
    currency: PESO,
  };
  await server.call(createPaymentQr, {body: payment}, tokens.device);
  await notifyPayment(bank, {
    transactionId: MARK,
    reference: '',
    amount: '864213.57',
    currency: 'PHP',
  });

  return {
    operator,
    device,
    tokens,
    settings: {...settings, settings: testSettings()},
    records,
    pinCode,
    publicKey: keys[0].publicKey,
    ref: attempt.id,
    amount: AMOUNT,
    bookingCode: await book(),
    spareBookingCode: await book(),
    versions: {route: route.version, pass: pass.version},
    ids: {
      trip: trip.id,
      apiKey: office.apiKey.id,
      colleague: colleague.admin.id,
      invitation: invitation.id,
      flag: (await ask(listFlags, {})).items[0].id,
      retiredKey: keys.find(key => key.status === 'retired').id,
      spareDevice: (await server.linkDevice(operator, {staff: device.staff}))
        .id,
    },
  };
};

export type World = Awaited<ReturnType<typeof buildWorld>>;
