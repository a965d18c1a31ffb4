import type {ReactNode} from 'react';
import type {ScreenProps} from '../../Navigations/types';
import {ModeSetUp} from './ModeSetUp';
import type {Mode} from './ModeSetUp';
import {PresentMode} from './PresentMode';

const ROOT_SCREEN_BY_MODE = {linked: 'Tabs', standalone: 'SignIn'} as const;

/** Whoever opens it has asked for the PIN. */
export const DeviceMode = ({
  navigation,
}: ScreenProps<'DeviceMode'>): ReactNode => {
  const rootScreen = navigation.getState().routes[0]?.name;
  // When the root screen changes, the navigator resets the stack itself.
  const resetStack = (mode: Mode): void => {
    if (rootScreen === ROOT_SCREEN_BY_MODE[mode]) {
      navigation.reset({routes: [{name: rootScreen}]});
    }
  };
  return <ModeSetUp Chooser={PresentMode} onModeChanged={resetStack} />;
};
