import * as api from '@farestub/core/api/people';
import {toInstant} from '@farestub/core/time';
import {ownRow} from '../db/ownRow';
import type {Deps} from '../deps';
import {found} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {listDevices} from './devices';
import {devices} from './schema';
import {createStaff, listStaff, updateStaff} from './staff';

export const peopleRoutes = ({db, clock}: Deps): Handler[] => [
  handle(api.listStaff, ({caller, query}) =>
    listStaff(db, caller.operatorId, query),
  ),
  handle(api.createStaff, ({caller, body}) =>
    createStaff(db, caller.operatorId, body),
  ),
  handle(api.updateStaff, ({caller, params, body}) =>
    updateStaff(db, caller.operatorId, params.id, body),
  ),
  handle(api.listDevices, ({caller, query}) => listDevices(db, caller, query)),
  handle(api.updateDevice, async ({caller, params, body}) => {
    found(
      await db
        .update(devices)
        .set({revokedAt: body.revoked ? toInstant(clock.now()) : null})
        .where(ownRow(devices, caller.operatorId, params.id))
        .returning({key: devices.key}),
      'device',
    );
    return DONE;
  }),
];
