import {pinCodeRoutes} from './auth/pinCodes';
import {sessionRoutes} from './auth/routes';
import {bookingRoutes} from './bookings/routes';
import type {Deps} from './deps';
import {flagRoutes} from './flags/routes';
import type {Handler} from './http/handle';
import {metaRoutes} from './meta/routes';
import {networkRoutes} from './network/routes';
import {accountRoutes} from './operators/accountRoutes';
import {adminRoutes} from './operators/adminRoutes';
import {apiKeyRoutes} from './operators/apiKeyRoutes';
import {paymentRoutes} from './payments/routes';
import {peopleRoutes} from './people/routes';
import {reportRoutes} from './reports/routes';
import {syncRoutes} from './sync/routes';

/** The whole API. Express tries routes in turn, so the busiest come first. */
export const createHandlers = (deps: Deps): Handler[] => {
  const handlers = [
    syncRoutes,
    paymentRoutes,
    sessionRoutes,
    bookingRoutes,
    reportRoutes,
    flagRoutes,
    pinCodeRoutes,
    networkRoutes,
    peopleRoutes,
    accountRoutes,
    adminRoutes,
    apiKeyRoutes,
  ].flatMap(routes => routes(deps));
  const endpoints = handlers.map(handler => handler.endpoint);
  return [...handlers, ...metaRoutes(deps, endpoints)];
};
