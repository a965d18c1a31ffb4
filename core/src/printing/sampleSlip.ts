import type {Currency} from '../model';
import {wholeUnit} from '../money';
import type {Wording} from '../reports';
import type {SaleSlip} from './saleSlip';

/** A made-up sale, for seeing a header and footer in place. */
export const sampleSlip = (
  currency: Currency,
  issuedAt: string,
  {t}: Wording,
): SaleSlip => ({
  trip: {
    routeCode: '1',
    routeName: t('ticketTemplate.sample.route'),
    vehicleNo: '',
    currency,
  },
  stages: [
    {name: t('ticketTemplate.sample.from')},
    {name: t('ticketTemplate.sample.to')},
  ],
  tickets: [
    {
      serial: 1,
      fromOrder: 1,
      toOrder: 2,
      type: 'adult',
      qty: 1,
      amount: 10 * wholeUnit(currency),
      payment: 'cash',
      paymentRef: null,
      issuedAt,
    },
  ],
  duplicate: false,
});
