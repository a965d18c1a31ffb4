import type {RequestOf, ResponseOf} from '@farestub/core/api/endpoint';
import type * as api from '@farestub/core/api/people';
import {and, count, desc, eq, sql} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import type {AnyCaller} from '../auth/caller';
import type {Queryable} from '../db/connect';
import {holdsEveryWord, offsetOf} from '../db/paging';
import {found} from '../http/errors';
import {devices, staff} from './schema';

const searchText = sql`lower(${devices.id} || ' ' || ${devices.model} || ' ') || ${staff.searchText}`;

const countWhere = (condition: SQL = sql`true`) =>
  count(sql`nullif(${condition}, false)`);

export const listDevices = async (
  db: Queryable,
  {operatorId, configVersion}: AnyCaller,
  query: RequestOf<typeof api.listDevices>['query'],
): Promise<ResponseOf<typeof api.listDevices>> => {
  const statuses = {
    current: sql`${devices.revokedAt} is null and ${devices.configVersion} >= ${configVersion}`,
    behind: sql`${devices.revokedAt} is null and ${devices.configVersion} < ${configVersion}`,
    revoked: sql`${devices.revokedAt} is not null`,
  };
  const inFleet = eq(devices.operatorId, operatorId);
  const lastUser = eq(staff.id, devices.lastStaffId);
  const matches = and(
    query.status && statuses[query.status],
    holdsEveryWord(searchText, query.search),
  );
  const items = await db
    .select({
      id: devices.id,
      model: devices.model,
      appVersion: devices.appVersion,
      staffName: staff.name,
      linkedAt: devices.linkedAt,
      lastHeardAt: devices.lastHeardAt,
      configVersion: devices.configVersion,
      backlog: devices.backlog,
      relinkedAt: devices.relinkedAt,
      revokedAt: devices.revokedAt,
    })
    .from(devices)
    .innerJoin(staff, lastUser)
    .where(and(inFleet, matches))
    .orderBy(desc(devices.key))
    .limit(query.pageSize)
    .offset(offsetOf(query));
  const totals = await db
    .select({
      total: countWhere(matches),
      counts: {
        current: countWhere(statuses.current),
        behind: countWhere(statuses.behind),
        revoked: countWhere(statuses.revoked),
      },
    })
    .from(devices)
    .leftJoin(staff, lastUser)
    .where(inFleet);
  return {items, configVersion, ...found(totals, 'operator')};
};
