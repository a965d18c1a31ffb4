import {useTranslation} from 'react-i18next';
import type {Ride} from '@farestub/core/stages';
import {useAppSelector, useFormat} from '../../hooks';
import {selectJourney} from '../Ticketing/journey';

interface SaleWords {
  getStopLabel(order: number): string;
  money(amount: number): string;
  ride(ride: Ride): string;
}

/** Amounts and stops as the open trip has them. */
export const useSaleWords = (): SaleWords => {
  const {t} = useTranslation();
  const format = useFormat();
  const journey = useAppSelector(selectJourney);
  const getStopLabel = (order: number): string =>
    journey?.stopAt(order).label ?? '';
  return {
    getStopLabel,
    money: amount =>
      journey ? format.money(amount, journey.tariff.currency) : '',
    ride: ({fromOrder, toOrder}) =>
      t('wallet.ride', {
        from: getStopLabel(fromOrder),
        to: getStopLabel(toOrder),
      }),
  };
};
