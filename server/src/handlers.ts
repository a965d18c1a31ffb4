import {bookingRoutes} from './bookings/routes';
import type {Deps} from './deps';
import {flagRoutes} from './flags/routes';
import type {Handler} from './http/handle';
import {paymentRoutes} from './payments/routes';
import {reportRoutes} from './reports/routes';
import {syncRoutes} from './sync/routes';

/** The whole API. Express tries routes in turn, so the busiest come first. */
export const createHandlers = (deps: Deps): Handler[] =>
  [syncRoutes, paymentRoutes, bookingRoutes, reportRoutes, flagRoutes].flatMap(
    routes => routes(deps),
  );
