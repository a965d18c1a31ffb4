import type {OperatorSettings} from '@farestub/core/api/network';
import type {Settings} from '@farestub/core/model';
import {toInstant} from '@farestub/core/time';
import {and, eq, inArray, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {HttpError, found} from '../http/errors';
import type {ConfigEdit} from '../operators/configVersion';
import {operators} from '../operators/schema';
import {resolveTimeZone} from '../operators/timeZone';
import {assertVersion, isSame} from './guards';
import {currentSettings} from './history';
import {assertExpenseTypeUnused} from './inUse';
import {inBatches, readRoutes, writeRoutes} from './routeStore';
import {routes, settingsVersions} from './schema';

export const readSettings = async (
  db: Queryable,
  operatorId: string,
): Promise<OperatorSettings> => {
  const {settings, version} = await currentSettings(db, operatorId);
  const {name, timeZone} = found(
    await db.select().from(operators).where(eq(operators.id, operatorId)),
    'operator',
  );
  return {name, timeZone, settings, version};
};

export const writeSettings = async (
  {tx, operatorId, newVersion}: ConfigEdit,
  settings: Settings,
): Promise<number> => {
  const version = await newVersion();
  await tx.insert(settingsVersions).values({operatorId, version, settings});
  return version;
};

const leftOut = <Item extends {id: string}>(before: Item[], after: Item[]) =>
  before.filter(({id}) => !after.some(item => item.id === id));

const hasFlatRule = ({rules}: Settings): boolean =>
  rules.some(rule => rule.valueKind === 'flat' && rule.value > 0);

/** Amounts are minor units, so other decimals would turn 13.00 into 1300. */
const assertNoFares = async (
  {tx, operatorId}: ConfigEdit,
  before: Settings,
  after: Settings,
): Promise<void> => {
  const priced = await tx.$count(
    routes,
    and(
      eq(routes.operatorId, operatorId),
      sql`(${routes.summary} ->> 'hasFares')::boolean`,
    ),
  );
  if (priced > 0 || (hasFlatRule(before) && hasFlatRule(after))) {
    throw new HttpError(
      409,
      'decimalsFixed',
      `Fares are already set in ${before.currency.code}, with ${before.currency.decimals} decimals, and ${after.currency.code} has ${after.currency.decimals}. Remove all fares and flat rules first`,
    );
  }
};

const ungroupRoutes = async (
  edit: ConfigEdit,
  groupIds: string[],
  updatedAt: string,
): Promise<void> => {
  const members = await edit.tx
    .select({id: routes.id})
    .from(routes)
    .where(
      and(
        eq(routes.operatorId, edit.operatorId),
        inArray(routes.groupId, groupIds),
      ),
    );
  for (const ids of inBatches(members.map(route => route.id))) {
    const batch = await readRoutes(edit, ids);
    await writeRoutes(
      edit,
      batch.map(({route}) => ({...route, groupId: null, updatedAt})),
    );
  }
};

export const saveSettings = async (
  edit: ConfigEdit,
  given: OperatorSettings,
  nowMs: number,
): Promise<OperatorSettings> => {
  const stored = await readSettings(edit.tx, edit.operatorId);
  if (isSame(stored, {...given, version: stored.version})) {
    return stored;
  }
  assertVersion('the settings', given.version, stored.version);
  const {name, settings} = given;
  const timeZone =
    given.timeZone === stored.timeZone
      ? stored.timeZone
      : await resolveTimeZone(edit.tx, given.timeZone);
  const before = stored.settings;
  if (settings.currency.decimals !== before.currency.decimals) {
    await assertNoFares(edit, before, settings);
  }
  for (const type of leftOut(before.expenseTypes, settings.expenseTypes)) {
    await assertExpenseTypeUnused(edit, type, nowMs);
  }
  const goneGroups = leftOut(before.groups, settings.groups).map(({id}) => id);
  await ungroupRoutes(edit, goneGroups, toInstant(nowMs));

  const version = await writeSettings(edit, settings);
  await edit.tx
    .update(operators)
    .set({
      name,
      timeZone,
      profileVersion: name === stored.name ? undefined : version,
    })
    .where(eq(operators.id, edit.operatorId));
  return {name, timeZone, settings, version};
};
