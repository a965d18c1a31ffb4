import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useLatest} from './useLatest';

/** Takes over Android's back button while mounted and `enabled`. The latest taker wins. */
export const useBackButton = (onPress: () => void, enabled = true): void => {
  const press = useLatest(onPress);
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        press();
        return true;
      },
    );
    return () => subscription.remove();
  }, [enabled, press]);
};
