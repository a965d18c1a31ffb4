import {useTranslation} from 'react-i18next';
import {stageName} from '@farestub/core/stages';
import type {Ride} from '@farestub/core/stages';
import {useAppSelector, useFormat} from '../../hooks';
import {selectTariff} from '../../redux/ledgerSlice';

interface SaleWords {
  money(amount: number): string;
  ride(ride: Ride): string;
}

/** Amounts and stops as the open trip has them. */
export const useSaleWords = (): SaleWords => {
  const {t} = useTranslation();
  const format = useFormat();
  const tariff = useAppSelector(selectTariff);
  const stages = tariff?.route.stages ?? [];
  return {
    money: amount => (tariff ? format.money(amount, tariff.currency) : ''),
    ride: ({fromOrder, toOrder}) =>
      t('wallet.ride', {
        from: stageName(stages, fromOrder),
        to: stageName(stages, toOrder),
      }),
  };
};
