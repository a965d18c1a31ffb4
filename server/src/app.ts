import type {Endpoint} from '@farestub/core/api/endpoint';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import type {Express, RequestHandler} from 'express';
import {createAuthenticator} from './auth/authenticate';
import {createRequestLimiter} from './auth/requestLimit';
import type {Deps} from './deps';
import {createHandlers} from './handlers';
import {answerError} from './http/answerError';
import {HttpError} from './http/errors';
import {servePortal} from './http/portal';
import {requestLog} from './http/requestLog';

// Tokens travel in a header and there are no cookies, so any origin may call.
const anyOrigin = cors({
  maxAge: 86_400,
  exposedHeaders: ['Content-Disposition', 'Retry-After'],
});
const allowBrowsers: RequestHandler = (request, response, next) =>
  request.headers.origin ? anyOrigin(request, response, next) : next();

export const createApp = (deps: Deps): Express => {
  const authenticate = createAuthenticator(deps);
  const limitRequests = createRequestLimiter(deps);
  const app = express()
    .disable('x-powered-by')
    .set('trust proxy', deps.settings.trustProxy)
    .use(requestLog(deps.logger), allowBrowsers, compression());

  for (const {endpoint, serve} of createHandlers(deps)) {
    const {access, path} = endpoint;
    const method = endpoint.method.toLowerCase() as Lowercase<
      Endpoint['method']
    >;
    app[method](path, async (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      response.setHeader('X-Content-Type-Options', 'nosniff');
      const caller =
        access === 'public'
          ? null
          : await authenticate(request.headers.authorization, access);
      response.locals.caller = caller;
      if (caller) {
        limitRequests(caller);
      }
      await serve(request, response, caller);
    });
  }

  app.get('/', (_request, response) => response.redirect('/portal/'));
  app.use('/portal', servePortal(deps.settings.portalDir));
  app.use(() => {
    throw new HttpError(404, 'notFound', 'No such path');
  });
  return app.use(answerError(deps.logger));
};
