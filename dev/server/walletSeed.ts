import {createBooking} from '@farestub/core/api/bookings';
import type {Booking} from '@farestub/core/api/bookings';
import {listRoutes} from '@farestub/core/api/network';
import {setMerchant} from '@farestub/core/api/payments';
import {localDay} from '@farestub/core/time';
import {getCallbackUrl, merchantOf} from '../../server/src/payments/merchant';
import {createApiClient} from './apiClient';
import type {WalletSetup} from './wallet';
import {SAMPLE_MERCHANT_QR} from './walletBank';
import type {BankLink} from './walletBank';

export const getBankLink = async ({
  deps,
  apiUrl,
  operatorId,
}: WalletSetup): Promise<BankLink> => {
  const merchant = await merchantOf(deps.db, operatorId);
  if (!merchant) {
    throw new Error(
      `Operator ${operatorId} has no merchant; call seedPayments first`,
    );
  }
  return {
    callbackUrl: getCallbackUrl(apiUrl, operatorId),
    callbackSecret: merchant.callbackSecret,
  };
};

/** Gives the sample operator a merchant QR once, and a booking on its first route each day. */
export const seedPayments = async ({
  deps,
  apiUrl,
  operatorId,
  adminToken,
}: WalletSetup): Promise<Booking | null> => {
  const api = createApiClient(apiUrl);
  if (!(await merchantOf(deps.db, operatorId))) {
    await api.call(
      setMerchant,
      {body: {qrText: SAMPLE_MERCHANT_QR}},
      adminToken,
    );
  }
  const [route] = (await api.call(listRoutes, {}, adminToken)).items;
  if (!route) {
    return null;
  }
  // The preview's phone keeps this computer's day, which may not be the operator's.
  const travelDate = localDay(Date.now(), -new Date().getTimezoneOffset());
  const body = {
    routeId: route.id,
    fromOrder: 1,
    toOrder: route.stageCount,
    travelDate,
    passengerName: 'Liza Santos',
    requestId: `${travelDate} ${route.stageCount} ${route.id}`.slice(0, 80),
  };
  return api.call(createBooking, {body}, adminToken);
};
