import access from './access.json';
import common from './common.json';
import home from './home.json';
import payments from './payments.json';
import printing from './printing.json';
import reports from './reports.json';
import settings from './settings.json';
import ticketing from './ticketing.json';
import transfer from './transfer.json';
import trip from './trip.json';

export const english = [
  common,
  access,
  home,
  payments,
  printing,
  reports,
  settings,
  ticketing,
  transfer,
  trip,
];

export type Strings = typeof access &
  typeof common &
  typeof home &
  typeof payments &
  typeof printing &
  typeof reports &
  typeof settings &
  typeof ticketing &
  typeof transfer &
  typeof trip;
