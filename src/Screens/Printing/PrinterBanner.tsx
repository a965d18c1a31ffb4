import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../Components';
import {SPACE} from '../../constant';
import {useAppNavigation, useAppSelector} from '../../hooks';
import {
  selectAwaitingPrint,
  selectPrinterFault,
  selectShowPrinterBanner,
} from '../../redux/printerSlice';

export const PrinterBanner = (): ReactNode =>
  useAppSelector(selectShowPrinterBanner) && <VisibleBanner />;

/** A separate component, so that the queue length is subscribed to only while it is shown. */
const VisibleBanner = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const fault = useAppSelector(selectPrinterFault);
  const waiting = useAppSelector(selectAwaitingPrint);
  return (
    <Banner
      compact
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
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: {marginHorizontal: -SPACE.gap},
});
