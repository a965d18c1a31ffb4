import {useEffect} from 'react';
import {useInView} from './useInView';
import {useServices} from './useServices';

/** Suspends the display timeout while the caller is mounted on the focused screen. */
export const useKeepScreenOn = (): void => {
  const {device} = useServices().ports;
  const isInView = useInView();
  useEffect(
    () => (isInView ? device.keepScreenOn() : undefined),
    [device, isInView],
  );
};
