import {useEffect} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Row, Screen, Text} from '../../Components';
import {useAction, useConfirm, useServices} from '../../hooks';
import type {ScreenProps} from '../../Navigations/types';
import {PaymentCode} from './PaymentCode';
import {PaymentProblem} from './PaymentProblem';
import {useSaleWords} from './useSaleWords';
import {useWalletPayment} from './useWalletPayment';

export const WalletPayment = ({
  navigation,
  route,
}: ScreenProps<'WalletPayment'>): ReactNode => {
  const {t} = useTranslation();
  const {wallet} = useServices();
  const confirm = useConfirm();
  const words = useSaleWords();
  const {payment, sale, progress, finished, retry, cash} = useWalletPayment(
    route.params,
  );
  const underWay =
    progress.phase === 'preparing' || progress.phase === 'waiting';

  useEffect(() => {
    if (finished && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  const cancel = useAction(async (ref: string) => {
    const sure = await confirm({
      title: t('wallet.cancelTitle'),
      message: t('wallet.cancelMessage'),
      confirmLabel: t('wallet.cancel'),
      cancelLabel: t('wallet.cancelKeep'),
      destructive: true,
      icon: 'wallet-outline',
    });
    if (sure) {
      await wallet.abandon(ref);
    }
  });

  if (finished) {
    return <Screen title={t('wallet.title')} />;
  }

  const cashFirst = progress.phase === 'unavailable';
  return (
    <Screen
      title={t('wallet.title')}
      action={
        payment?.qr
          ? {label: t('common.cancel'), onPress: () => cancel.run(payment.ref)}
          : undefined
      }
      footer={
        <Row equal>
          {progress.phase === 'waiting' && (
            <Button label={t('wallet.setAside')} onPress={navigation.goBack} />
          )}
          {progress.phase !== 'waiting' && (
            <Button
              label={t('common.retry')}
              variant={cashFirst || underWay ? 'secondary' : 'primary'}
              disabled={underWay}
              onPress={retry}
            />
          )}
          {progress.phase !== 'unissued' && (
            <Button
              label={t('wallet.switchToCash')}
              variant={cashFirst ? 'primary' : 'secondary'}
              busy={cash.busy}
              onPress={cash.run}
            />
          )}
        </Row>
      }>
      <View style={styles.sale}>
        <Text
          variant="display"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {sale && words.formatMoney(sale.total)}
        </Text>
        <Text variant="label" color="muted" align="center" numberOfLines={2}>
          {sale && words.ride(sale)}
        </Text>
      </View>
      {progress.phase === 'preparing' || progress.phase === 'waiting' ? (
        <PaymentCode qr={payment?.qr ?? null} progress={progress} />
      ) : (
        <View role="alert" aria-live="polite" style={styles.problem}>
          <PaymentProblem progress={progress} />
        </View>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sale: {minHeight: 60},
  problem: {flexGrow: 1},
});
