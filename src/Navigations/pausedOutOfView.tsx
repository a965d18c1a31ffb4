import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Provider} from 'react-redux';
import {useServices} from '../hooks/useServices';
import type {AppStore} from '../redux/store';

const PausedOutOfView = ({children}: {children: ReactNode}): ReactNode => {
  const {store} = useServices();
  const navigation = useNavigation();
  const paused = useMemo<AppStore>(
    () => ({
      ...store,
      subscribe(listener) {
        const cancels = [
          store.subscribe(() => navigation.isFocused() && listener()),
          navigation.addListener('focus', listener),
        ];
        return () => cancels.forEach(cancel => cancel());
      },
    }),
    [navigation, store],
  );
  // A screen that starts covered, as Home does under an open trip, mounts after the first paint.
  const isMounted = useDeferredValue(true, navigation.isFocused());
  return <Provider store={paused}>{isMounted && children}</Provider>;
};

/** A screen layout: what is out of view hears of no sale, and catches up when it returns. */
export const pausedOutOfView = ({
  children,
}: {
  children: ReactNode;
}): ReactElement => <PausedOutOfView>{children}</PausedOutOfView>;
