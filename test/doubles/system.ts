// A double replaces a library's native half, so the library's own JavaScript
// still runs. Import it before the adapter.
import {NativeModules, Platform} from 'react-native';

export const installNativeModule = (name, methods) =>
  (NativeModules[name] = {addListener() {}, removeListeners() {}, ...methods});

export const runOn = (os, version = os === 'android' ? 34 : '18.0') =>
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });

export const nativeError = (code, message = code) =>
  Object.assign(new Error(message), {code});

export const nextTurn = () => new Promise(resolve => setImmediate(resolve));

export const arrayBufferOf = bytes => Uint8Array.from(bytes).buffer;

installNativeModule('QuickBase64', {
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: text => arrayBufferOf(Buffer.from(text, 'base64')),
});

/** A double's state, made anew for each test. */
export const freshState = make => {
  const state = make();
  beforeEach(() => void Object.assign(state, make()));
  return state;
};

beforeEach(() => void runOn('android'));
