import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';

export const usePairPrinter = (): (() => Promise<void>) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return useBehindPin(t('home.steps.printerReason'), () =>
    navigation.navigate('PrinterSettings'),
  );
};
