import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '../../hooks';
import {useBehindPin} from '../../hooks/useBehindPin';

export const useOpenDeviceMode = (): (() => Promise<void>) => {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return useBehindPin(t('deviceMode.pinReason'), () =>
    navigation.navigate('DeviceMode'),
  );
};
