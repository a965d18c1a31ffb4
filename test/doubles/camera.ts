import {DeviceEventEmitter} from 'react-native';
import {installNativeModule} from './system';

export const backCamera = changes => ({
  id: '0',
  position: 'back',
  hasTorch: true,
  physicalDevices: ['wide-angle-camera'],
  formats: [],
  ...changes,
});

export const setCameras = devices =>
  DeviceEventEmitter.emit('CameraDevicesChanged', devices);

installNativeModule('CameraView', {});
installNativeModule('CameraDevices', {
  getConstants: () => ({availableCameraDevices: []}),
});
