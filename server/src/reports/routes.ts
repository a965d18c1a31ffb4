import {
  exportCsv,
  getFleet,
  getSales,
  getTrip,
  listAudits,
  listCashUps,
  listInspections,
  listTickets,
  listTrips,
} from '@farestub/core/api/reports';
import type {Deps} from '../deps';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {Streamed} from '../http/streamed';
import {CSV_EXPORTS} from './exports';
import {readFleet} from './fleet';
import {auditListing, cashUpListing, inspectionListing} from './records';
import {readSales} from './sales';
import {readPage} from './slices';
import {ticketPage} from './tickets';
import {readTrip, tripListing} from './trips';

export const reportRoutes = ({db, clock}: Deps): Handler[] => [
  handle(getFleet, ({caller, query}) =>
    readFleet(db, caller.operatorId, query, clock.now()),
  ),
  handle(getSales, async ({caller, query}) => ({
    reports: await readSales(db, caller.operatorId, query, query),
  })),
  handle(listTrips, ({caller, query}) =>
    readPage(tripListing(db, caller.operatorId, query), query),
  ),
  handle(getTrip, ({caller, params}) =>
    readTrip(db, caller.operatorId, params.id),
  ),
  handle(listTickets, ({caller, params, query}) =>
    ticketPage(db, caller.operatorId, params.id, query),
  ),
  handle(listCashUps, ({caller, query}) =>
    readPage(cashUpListing(db, caller.operatorId, query), query),
  ),
  handle(listInspections, ({caller, query}) =>
    readPage(inspectionListing(db, caller.operatorId, query), query),
  ),
  handle(listAudits, ({caller, query}) =>
    readPage(auditListing(db, caller.operatorId, query), query),
  ),
  handle(
    exportCsv,
    ({caller, params: {name}, query}) =>
      new Streamed(
        CSV_EXPORTS[name](db, caller.operatorId, query),
        `farestub-${name}-${query.from}-${query.to}.csv`,
      ),
  ),
];
