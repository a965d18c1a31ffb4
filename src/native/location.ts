import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {PERMISSIONS} from 'react-native-permissions';
import type {Fix} from '@farestub/core/model';
import type {LocationPort} from '../service/ports';
import {checkAccess, requestAccess} from './permissions';

interface Watcher {
  onFix(fix: Fix): void;
  onError(): void;
}

const startWatch = (watchers: Set<Watcher>): number =>
  Geolocation.watchPosition(
    ({coords}) => {
      // iOS marks an invalid position with a negative accuracy.
      if (coords.accuracy >= 0) {
        const fix = {
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
        };
        [...watchers].forEach(watcher => watcher.onFix(fix));
      }
    },
    error => {
      // A timeout is a tunnel, and the watch outlives it.
      if (error.code !== error.TIMEOUT) {
        [...watchers].forEach(watcher => watcher.onError());
      }
    },
    {enableHighAccuracy: true, distanceFilter: 0},
  );

export const createLocation = (): LocationPort => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    enableBackgroundLocationUpdates: true,
  });
  const {ANDROID, IOS} = PERMISSIONS;
  // Android 12 ignores a request for precise location that comes alone.
  const [needed, alongside] =
    Platform.OS === 'android'
      ? [[ANDROID.ACCESS_FINE_LOCATION], [ANDROID.ACCESS_COARSE_LOCATION]]
      : [[IOS.LOCATION_WHEN_IN_USE], []];

  // Watchers share one watch, begun anew for each. The library would give two
  // watches one id, and would join a new one to a dead one.
  const watchers = new Set<Watcher>();
  let watchId = -1;

  return {
    permission: () => checkAccess(needed),
    requestPermission: () => requestAccess(needed, alongside),
    watch(onFix, onError) {
      const watcher = {onFix, onError};
      watchers.add(watcher);
      Geolocation.clearWatch(watchId);
      watchId = startWatch(watchers);
      return () => {
        watchers.delete(watcher);
        if (watchers.size === 0) {
          Geolocation.clearWatch(watchId);
        }
      };
    },
  };
};
