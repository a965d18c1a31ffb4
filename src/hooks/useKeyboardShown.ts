import {useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';

const subscribe = (notify: () => void): (() => void) => {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', notify),
    Keyboard.addListener('keyboardDidHide', notify),
  ];
  return () => listeners.forEach(listener => listener.remove());
};

export const useKeyboardShown = (): boolean =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());
