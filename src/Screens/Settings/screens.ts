import type {Pass} from '@farestub/core/model';
import type {ScreenMap} from '../../Navigations/types';
import {ExpenseTypes} from './ExpenseTypes';
import {FareRules} from './FareRules';
import {Groups} from './Groups';
import {PassEditor} from './passes/PassEditor';
import {Passes} from './passes/Passes';
import {RouteEditor} from './route/RouteEditor';
import {Routes} from './Routes';

export {SettingsTab} from './SettingsTab';

export type SettingsParams = {
  Routes: undefined;
  /** Without an id, a new route. */
  RouteEditor: {routeId?: string};
  Groups: undefined;
  FareRules: undefined;
  Passes: undefined;
  PassEditor: {pass?: Pass};
  ExpenseTypes: undefined;
};

export const settingsScreens: ScreenMap<SettingsParams> = {
  Routes,
  RouteEditor,
  Groups,
  FareRules,
  Passes,
  PassEditor,
  ExpenseTypes,
};
