import type {Request, RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Redacts a booking code, since the code alone is enough to board. */
export const getLoggedPath = ({path}: Request): string =>
  path.replace(/(\/bookings\/)[^/]+/i, '$1:code');

/**
 * One line a request, without its headers, query or body. A fleet syncs
 * hundreds of times a second, so a sync that succeeds is logged only at `debug`.
 */
export const requestLog =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    const {method} = request;
    const path = getLoggedPath(request);
    response.on('finish', () => {
      const status = response.statusCode;
      const level = path === '/sync' && status === 200 ? 'debug' : 'info';
      if (logger.isLevelEnabled(level)) {
        const {operatorId, deviceId, adminId} = response.locals.caller ?? {};
        const ms = Math.round(performance.now() - started);
        const {ip} = request;
        logger[level](
          {method, path, status, ms, ip, operatorId, deviceId, adminId},
          'Answered',
        );
      }
    });
    next();
  };
