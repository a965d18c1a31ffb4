import type {NavigatorScreenParams} from '@react-navigation/native';
import type {
  StackNavigationProp,
  StackScreenProps,
} from '@react-navigation/stack';
import type {ComponentType} from 'react';
import type {AccessParams} from '../Screens/Access/screens';
import type {ExpensesParams} from '../Screens/Expenses/screens';
import type {HomeParams} from '../Screens/Home/screens';
import type {PaymentsParams} from '../Screens/Payments/screens';
import type {PrintingParams} from '../Screens/Printing/screens';
import type {ReportsParams} from '../Screens/Reports/screens';
import type {SettingsParams} from '../Screens/Settings/screens';
import type {TicketingParams} from '../Screens/Ticketing/screens';
import type {TransferParams} from '../Screens/Transfer/screens';
import type {TripParams} from '../Screens/Trip/screens';

export type TabParamList = Record<
  'Home' | 'Reports' | 'Expenses' | 'Settings',
  undefined
>;

export type AreaParams = AccessParams &
  ExpensesParams &
  HomeParams &
  PaymentsParams &
  PrintingParams &
  ReportsParams &
  SettingsParams &
  TicketingParams &
  TransferParams &
  TripParams;

export type RootStackParamList = AreaParams & {
  FirstRun: undefined;
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type AppNavigation = StackNavigationProp<RootStackParamList>;

export type ScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;

/** An area's screens, by route name. */
export type ScreenMap<Params> = {
  [Name in keyof Params & keyof RootStackParamList]: ComponentType<
    ScreenProps<Name>
  >;
};
