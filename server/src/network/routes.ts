import * as api from '@farestub/core/api/network';
import type {AnyCaller} from '../auth/caller';
import type {Deps} from '../deps';
import {found} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {editConfig} from '../operators/configVersion';
import type {ConfigEdit} from '../operators/configVersion';
import {currentRoute} from './history';
import {importRoutes} from './importRoutes';
import {deletePass, listPasses, readPass, savePass} from './passes';
import {deleteRoute, listRoutes, saveRoute} from './routeStore';
import {readSettings, saveSettings} from './settings';

export const networkRoutes = ({db, clock}: Deps): Handler[] => {
  const apply = <Input, Result>(
    {operatorId}: AnyCaller,
    change: (edit: ConfigEdit, input: Input, nowMs: number) => Promise<Result>,
    input: Input,
  ): Promise<Result> =>
    editConfig(db, operatorId, edit => change(edit, input, clock.now()));

  return [
    handle(api.getSettings, ({caller}) => readSettings(db, caller.operatorId)),
    handle(api.saveSettings, ({caller, body}) =>
      apply(caller, saveSettings, body),
    ),

    handle(api.listRoutes, ({caller, query}) =>
      listRoutes(db, caller.operatorId, query),
    ),
    handle(api.getRoute, async ({caller, params}) => {
      const saved = await currentRoute(db, caller.operatorId, params.id);
      return found(saved ? [saved] : [], 'route');
    }),
    handle(api.saveRoute, ({caller, body}) => apply(caller, saveRoute, body)),
    handle(api.deleteRoute, async ({caller, params}) => {
      await apply(caller, deleteRoute, params.id);
      return DONE;
    }),
    handle(api.importRoutes, ({caller, body}) =>
      apply(caller, importRoutes, body),
    ),

    handle(api.listPasses, ({caller, query}) =>
      listPasses(db, caller.operatorId, query),
    ),
    handle(api.getPass, ({caller, params}) =>
      readPass(db, caller.operatorId, params.id),
    ),
    handle(api.savePass, ({caller, body}) => apply(caller, savePass, body)),
    handle(api.deletePass, async ({caller, params}) => {
      await apply(caller, deletePass, params.id);
      return DONE;
    }),
  ];
};
