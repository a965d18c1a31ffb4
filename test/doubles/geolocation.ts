import {DeviceEventEmitter} from 'react-native';
import {freshState, installNativeModule} from './system';

const CODES = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};

export const gps = freshState(() => ({
  on: true,
  observing: null,
  config: null,
}));

export const raise = name =>
  DeviceEventEmitter.emit('geolocationError', {...CODES, code: CODES[name]});

/** A bus at a stop: the default filter of 100 m hides it, and the default provider blurs it. */
export const standAt = (latitude, longitude, accuracy) => {
  if (gps.on && gps.observing?.distanceFilter === 0) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords: {
        latitude,
        longitude,
        accuracy: gps.observing.enableHighAccuracy ? accuracy : 1400,
      },
    });
  }
};

installNativeModule('RNCGeolocation', {
  setConfiguration: config => (gps.config = config),
  startObserving(options) {
    if (gps.on) {
      gps.observing = options;
    } else {
      setImmediate(() => raise('POSITION_UNAVAILABLE'));
    }
  },
  stopObserving: () => (gps.observing = null),
});
