import type {ScreenMap} from '../../Navigations/types';
import {AllTrips} from './AllTrips';
import {AuditTrail} from './AuditTrail';
import {CashUp} from './CashUp';
import {CheckReport} from './CheckReport';
import {EndTrip} from './EndTrip';
import {Reports} from './Reports';
import {TripReport} from './TripReport';

export {Reports as ReportsTab};

export type ReportsParams = {
  AllTrips: undefined;
  AuditTrail: undefined;
  CashUp: {day: string} | undefined;
  CheckReport: undefined;
  EndTrip: undefined;
  TripReport: {tripId: string};
  TripReports: undefined;
};

export const reportsScreens: ScreenMap<ReportsParams> = {
  AllTrips,
  AuditTrail,
  CashUp,
  CheckReport,
  EndTrip,
  TripReport,
  TripReports: Reports,
};
