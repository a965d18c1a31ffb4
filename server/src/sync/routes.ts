import {sync} from '@farestub/core/api/sync';
import type {Deps} from '../deps';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {reconcileBatches} from '../payments/reconcile';
import {checkBatch} from './check';
import {createIntake} from './intake';
import {createStore} from './store';

export const syncRoutes = ({db, clock}: Deps): Handler[] => {
  const enqueueBatch = createIntake(createStore(db, reconcileBatches));
  return [
    // Not async: a suspended function would retain `body` until the commit.
    handle(sync, ({caller, body}) => {
      const {operatorId, deviceId, deviceKey, configVersion} = caller;
      const batch = checkBatch(
        body,
        {operatorId, deviceId, deviceKey},
        clock.now(),
      );
      return enqueueBatch(batch).then(({accepted, refused}) => ({
        accepted,
        refused,
        configVersion,
      }));
    }),
  ];
};
