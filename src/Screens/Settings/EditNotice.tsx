import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAppSelector} from '../../hooks';
import {selectDevice, selectTrip} from '../../redux/ledgerSlice';

export const LinkedNotice = (): ReactNode => {
  const {t} = useTranslation();
  return (
    useAppSelector(selectDevice).mode === 'linked' && (
      <Banner icon="link-variant" title={t('settings.notice.linked')} />
    )
  );
};

export const TripNotice = (): ReactNode => {
  const {t} = useTranslation();
  return (
    useAppSelector(state => selectTrip(state) !== null) && (
      <Banner icon="bus-clock" title={t('settings.notice.trip')} />
    )
  );
};
