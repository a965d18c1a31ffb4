import {getConfig, logout} from '@farestub/core/api/phone';
import {eq} from 'drizzle-orm';
import {createConfigFeed} from '../config/feed';
import type {Deps} from '../deps';
import {Gzipped} from '../http/gzipHead';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {phoneLogin} from './phoneLogin';
import {tokens} from './schema';

/** Signing in and out, and the configuration that comes with a sign-in. */
export const sessionRoutes = (deps: Deps): Handler[] => {
  const feed = createConfigFeed(deps.db);
  return [
    handle(getConfig, async ({caller, query: {since}}) => {
      const {operatorId, configVersion} = caller;
      return new Gzipped(await feed({operatorId, since}, configVersion));
    }),
    phoneLogin(deps, feed),
    handle(logout, async ({caller}) => {
      await deps.db.delete(tokens).where(eq(tokens.hash, caller.tokenHash));
      return DONE;
    }),
  ];
};
