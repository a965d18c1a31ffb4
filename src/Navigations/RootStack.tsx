import {createStackNavigator} from '@react-navigation/stack';
import type {ComponentType, ReactNode} from 'react';
import {SPACE} from '../constant';
import {useAppSelector} from '../hooks';
import type {RootState} from '../redux/store';
import {FirstRun, SignIn} from '../Screens/Access/screens';
import {Tabs} from './Tabs';
import {pausedOutOfView} from './pausedOutOfView';
import {screens} from './screens';

const Stack = createStackNavigator();

const ROOTS = {FirstRun, SignIn, Tabs};

/** The screen at the bottom of the stack. */
export const selectRoot = ({ledger}: RootState): keyof typeof ROOTS => {
  if (ledger.device.mode === null) {
    return 'FirstRun';
  }
  return ledger.staff ? 'Tabs' : 'SignIn';
};

/** Any screen can be pushed on any root. A new root clears the stack. */
export const RootStack = (): ReactNode => {
  const root = useAppSelector(selectRoot);
  return (
    <Stack.Navigator
      screenLayout={pausedOutOfView}
      screenOptions={{
        headerShown: false,
        cardStyle: {flex: 1},
        // The iOS back gesture's default of 50 dp overlaps the thumb of SwipeToConfirm.
        gestureResponseDistance: SPACE.gutter,
      }}>
      {Object.entries({[root]: ROOTS[root], ...screens}).map(
        ([name, component]) => (
          <Stack.Screen
            key={name}
            navigationKey={root}
            name={name}
            component={component as ComponentType}
          />
        ),
      )}
    </Stack.Navigator>
  );
};
