import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import type {Theme as NavigationTheme} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {OverlayHost} from '../Components/overlay/Overlay';
import {FONTS} from '../constant';
import type {Theme} from '../constant';
import {useServices, useTheme} from '../hooks';
import {PinGateProvider} from '../Screens/Pin/PinGateProvider';
import {RootStack, selectRoot} from './RootStack';

const OPEN_TRIP = {routes: [{name: 'Tabs'}, {name: 'Ticketing'}]};

const navigationTheme = ({name, colors}: Theme): NavigationTheme => ({
  dark: name === 'dark',
  colors: {...colors, background: colors.page, notification: colors.danger},
  fonts: {
    ...DefaultTheme.fonts,
    medium: {fontFamily: FONTS.medium, fontWeight: 'normal'},
  },
});

export const AppNavigator = (): ReactNode => {
  const theme = useTheme();
  const {store} = useServices();
  const [initialState] = useState(() => {
    const state = store.getState();
    return selectRoot(state) === 'Tabs' && state.ledger.open
      ? OPEN_TRIP
      : undefined;
  });
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      initialState={initialState}
      documentTitle={{enabled: false}}>
      <PinGateProvider>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
      </PinGateProvider>
    </NavigationContainer>
  );
};
