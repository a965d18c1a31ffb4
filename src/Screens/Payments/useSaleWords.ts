import {useTranslation} from 'react-i18next';
import type {Ride} from '@farestub/core/stages';
import {useAppSelector, useFormat} from '../../hooks';
import {selectJourney} from '../Ticketing/journey';

interface SaleWords {
  getStopLabel(order: number): string;
  formatMoney(amount: number): string;
  ride(ride: Ride): string;
}

/** Returns formatters that use the open trip's currency and stop labels. */
export const useSaleWords = (): SaleWords => {
  const {t} = useTranslation();
  const format = useFormat();
  const journey = useAppSelector(selectJourney);
  const getStopLabel = (order: number): string =>
    journey?.stopAt(order).label ?? '';
  return {
    getStopLabel,
    formatMoney: amount =>
      journey ? format.money(amount, journey.tariff.currency) : '',
    ride: ({fromOrder, toOrder}) =>
      t('wallet.ride', {
        from: getStopLabel(fromOrder),
        to: getStopLabel(toOrder),
      }),
  };
};
