import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useState} from 'react';
import type {DependencyList} from 'react';
import {useRefocusCount} from './useRefocusCount';

type Outcome<Data> =
  | {status: 'loading'; data?: undefined; error?: undefined}
  | {status: 'ready'; data: Data; error?: undefined}
  | {status: 'failed'; data?: undefined; error: unknown};

export type Loader<Data> = Outcome<Data> & {reload(): void};

/**
 * Loads while the screen is in view: at first, when `deps` change, and on coming
 * back to it. The old data stays until the new arrives. While `preloaded` is
 * defined, it is the data, and `load` is not called.
 */
export const useLoader = <Data>(
  load: () => Promise<Data>,
  deps: DependencyList,
  preloaded?: Data,
): Loader<Data> => {
  const navigation = useContext(NavigationContext);
  const refocusCount = useRefocusCount();
  const [outcome, setOutcome] = useState<Outcome<Data>>({status: 'loading'});
  const [attempt, setAttempt] = useState(0);
  if (preloaded !== undefined && preloaded !== outcome.data) {
    setOutcome({status: 'ready', data: preloaded});
  }

  useEffect(() => {
    let isLatestRequest = true;
    if (preloaded === undefined && (navigation?.isFocused() ?? true)) {
      load().then(
        data => isLatestRequest && setOutcome({status: 'ready', data}),
        (error: unknown) =>
          isLatestRequest && setOutcome({status: 'failed', error}),
      );
    }
    return () => {
      isLatestRequest = false;
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `deps` stand for `load`.
  }, [refocusCount, attempt, preloaded, ...deps]);

  const reload = useCallback(() => {
    setOutcome(last => (last.status === 'failed' ? {status: 'loading'} : last));
    setAttempt(count => count + 1);
  }, []);

  return {...outcome, reload};
};
