import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAppNavigation, useAppSelector} from '../../hooks';
import {
  selectAwaitingPrint,
  selectPrinterFault,
} from '../../redux/printerSlice';

/** For while `selectShowPrinterBanner` holds. */
export const PrinterBanner = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const fault = useAppSelector(selectPrinterFault);
  const waiting = useAppSelector(selectAwaitingPrint);
  return (
    <Banner
      tone={fault ? 'warning' : 'primary'}
      icon={fault ? 'printer-off-outline' : 'printer-outline'}
      title={t(`printer.banner.${fault ?? 'waiting'}`)}
      action={{
        label:
          waiting > 0
            ? t('printer.banner.queue', {waiting})
            : t('printer.banner.check'),
        onPress: () => navigation.navigate('ReprintQueue'),
      }}
    />
  );
};
