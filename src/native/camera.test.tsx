import {act, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {backCamera, setCameras} from '../../test/doubles/camera';
import {permissions} from '../../test/doubles/permissions';
import {createCamera} from './camera';

const show = cameras => {
  const {Scanner} = createCamera();
  const handlers = {onCode: jest.fn(), onUnavailable: jest.fn()};
  AppState.currentState = 'active';
  setCameras(cameras);
  render(<Scanner active torch {...handlers} />);
  return handlers;
};

const nativeView = () => screen.root.props;

test('passes on readable QR codes alone', () => {
  const {onCode} = show([backCamera()]);
  expect(nativeView()).toMatchObject({
    isActive: true,
    torch: 'on',
    codeScannerOptions: {codeTypes: ['qr']},
  });
  nativeView().onCodeScanned({
    nativeEvent: {codes: [{value: null}, {value: 'K7M2'}]},
  });
  expect(onCode.mock.calls).toEqual([['K7M2']]);
});

test('a camera with no torch is not asked for one, which would stop it', () => {
  show([backCamera({hasTorch: false})]);
  expect(nativeView().torch).toBe('off');
});

test('a phone with no back camera is unavailable', () => {
  expect(
    show([backCamera({position: 'front'})]).onUnavailable,
  ).toHaveBeenCalledTimes(1);
});

test('a camera that fails is unavailable', () => {
  const {onUnavailable} = show([backCamera()]);
  nativeView().onError({
    nativeEvent: {code: 'device/camera-already-in-use', message: 'In use'},
  });
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('the camera is let go while the app is off screen', () => {
  show([backCamera()]);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  AppState.currentState = 'background';
  act(onChange);
  expect(nativeView().isActive).toBe(false);
});

test('a refused prompt is denied', async () => {
  permissions.userRefuses.add('CAMERA');
  expect(await createCamera().requestPermission()).toBe('denied');
  expect(permissions.prompted).toEqual(['CAMERA']);
});
