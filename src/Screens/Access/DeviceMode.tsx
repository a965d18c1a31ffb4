import type {ReactNode} from 'react';
import type {ScreenProps} from '../../Navigations/types';
import {ModeSetUp} from './ModeSetUp';
import {PresentMode} from './PresentMode';

/** Whoever opens it has asked for the PIN. */
export const DeviceMode = ({
  navigation,
}: ScreenProps<'DeviceMode'>): ReactNode => {
  // Over Sign-in, linking changes the root, and that clears the stack by itself.
  const overTabs = navigation.getState().routes[0]?.name === 'Tabs';
  return (
    <ModeSetUp
      Chooser={PresentMode}
      onLinked={() => overTabs && navigation.reset({routes: [{name: 'Tabs'}]})}
    />
  );
};
