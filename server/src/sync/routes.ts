import {sync} from '@farestub/core/api/sync';
import type {Deps} from '../deps';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {reconcileBatch} from '../payments/reconcile';
import {checkBatch} from './check';
import {createIntake} from './intake';
import {createStore} from './store';

export const syncRoutes = ({db, clock}: Deps): Handler[] => {
  const takeIn = createIntake(createStore(db, reconcileBatch));
  return [
    handle(sync, async ({caller, body}) => {
      const {operatorId, deviceId, deviceKey, configVersion} = caller;
      const batch = checkBatch(
        body,
        {operatorId, deviceId, deviceKey},
        clock.now(),
      );
      const {accepted, refused} = await takeIn(batch);
      return {accepted, refused, configVersion};
    }),
  ];
};
