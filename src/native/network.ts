import NetInfo from '@react-native-community/netinfo';
import type {NetworkPort} from '../service/ports';

export const createNetwork = (): NetworkPort => {
  // Left alone, the library probes a Google host.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // An unknown state counts as connected: the API's own answer settles it.
    subscribe: handler =>
      NetInfo.addEventListener(({isConnected}) =>
        handler(isConnected !== false),
      ),
  };
};
