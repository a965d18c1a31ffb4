import {accessScreens} from '../Screens/Access/screens';
import {expensesScreens} from '../Screens/Expenses/screens';
import {homeScreens} from '../Screens/Home/screens';
import {paymentsScreens} from '../Screens/Payments/screens';
import {printingScreens} from '../Screens/Printing/screens';
import {reportsScreens} from '../Screens/Reports/screens';
import {settingsScreens} from '../Screens/Settings/screens';
import {ticketingScreens} from '../Screens/Ticketing/screens';
import {transferScreens} from '../Screens/Transfer/screens';
import {tripScreens} from '../Screens/Trip/screens';
import type {AreaParams, ScreenMap} from './types';

export const screens: ScreenMap<AreaParams> = {
  ...accessScreens,
  ...expensesScreens,
  ...homeScreens,
  ...paymentsScreens,
  ...printingScreens,
  ...reportsScreens,
  ...settingsScreens,
  ...ticketingScreens,
  ...transferScreens,
  ...tripScreens,
};
