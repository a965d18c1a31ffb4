import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';

/** How many times the enclosing screen has regained focus. Losing focus causes no render. */
export const useRefocusCount = (): number => {
  const navigation = useContext(NavigationContext);
  const [refocusCount, setRefocusCount] = useState(0);

  useEffect(() => {
    if (!navigation) {
      return undefined;
    }
    // A screen that mounts focused also receives a focus event, which is not a refocus.
    let hasBeenBlurred = !navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => {
      hasBeenBlurred = true;
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      if (hasBeenBlurred) {
        setRefocusCount(count => count + 1);
      }
    });
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);

  return refocusCount;
};
