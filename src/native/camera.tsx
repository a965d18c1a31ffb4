import {useEffect, useSyncExternalStore} from 'react';
import type {ReactNode} from 'react';
import {AppState, Platform, StyleSheet} from 'react-native';
import {PERMISSIONS} from 'react-native-permissions';
import {
  Camera,
  useCameraDevice,
  useCodeScanner,
} from 'react-native-vision-camera';
import type {CameraPort, Cancel, ScannerProps} from '../service/ports';
import {checkAccess, requestAccess} from './permissions';

const watchAppState = (onChange: () => void): Cancel => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

const isOnScreen = (): boolean => AppState.currentState !== 'background';

const Scanner = ({
  active,
  torch,
  onCode,
  onUnavailable,
}: ScannerProps): ReactNode => {
  const device = useCameraDevice('back');
  // The system takes the camera from an app that is off screen, as an error.
  const onScreen = useSyncExternalStore(watchAppState, isOnScreen);
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned: codes => codes.forEach(({value}) => value && onCode(value)),
  });

  useEffect(() => {
    if (!device) {
      onUnavailable();
    }
  }, [device, onUnavailable]);

  return (
    device && (
      <Camera
        style={StyleSheet.absoluteFill}
        device={device}
        isActive={active && onScreen}
        torch={torch && device.hasTorch ? 'on' : 'off'}
        codeScanner={codeScanner}
        // Unlike a surface, a texture can be clipped and animated.
        androidPreviewViewType="texture-view"
        onError={onUnavailable}
      />
    )
  );
};

/**
 * Only `Scanner` touches the camera library, so Metro loads it at the first
 * scan. Loaded at launch, it can read Android's camera list before that is
 * filled, and it never reads it again.
 */
export const createCamera = (): CameraPort => {
  const needed = [
    Platform.OS === 'android'
      ? PERMISSIONS.ANDROID.CAMERA
      : PERMISSIONS.IOS.CAMERA,
  ];
  return {
    permission: () => checkAccess(needed),
    requestPermission: () => requestAccess(needed),
    Scanner,
  };
};
