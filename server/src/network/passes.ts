import type {SavedPass} from '@farestub/core/api/network';
import type {Page, SearchQuery} from '@farestub/core/api/paging';
import {LIMITS, routeSummarySchema} from '@farestub/core/model';
import type {Pass, RouteSummary} from '@farestub/core/model';
import {codeKey} from '@farestub/core/text';
import {and, eq, inArray, isNotNull, sql} from 'drizzle-orm';
import type {Queryable} from '../db/connect';
import {isUniqueViolation} from '../db/errors';
import {ownRow} from '../db/ownRow';
import {holdsEveryWord, offsetOf, searchTextOf} from '../db/paging';
import {found, taken} from '../http/errors';
import type {ConfigEdit} from '../operators/configVersion';
import {assertAtMost, assertVersion, isSame} from './guards';
import {assertPassUnused} from './inUse';
import {passes, routes} from './schema';

const savedColumns = {pass: sql<Pass>`${passes.pass}`, version: passes.version};

const livePasses = (operatorId: string) =>
  and(eq(passes.operatorId, operatorId), isNotNull(passes.numberKey));

const selectPass = (db: Queryable, operatorId: string, id: string) =>
  db
    .select(savedColumns)
    .from(passes)
    .where(and(ownRow(passes, operatorId, id), isNotNull(passes.pass)));

export const listPasses = async (
  db: Queryable,
  operatorId: string,
  query: SearchQuery,
): Promise<Page<SavedPass>> => {
  const matches = and(
    livePasses(operatorId),
    holdsEveryWord(passes.searchText, query.search),
  );
  return {
    items: await db
      .select(savedColumns)
      .from(passes)
      .where(matches)
      .orderBy(passes.numberKey)
      .limit(query.pageSize)
      .offset(offsetOf(query)),
    total: await db.$count(passes, matches),
  };
};

export const readPass = async (
  db: Queryable,
  operatorId: string,
  id: string,
): Promise<SavedPass & {routes: RouteSummary[]}> => {
  const saved = found(await selectPass(db, operatorId, id), 'pass');
  const named = await db
    .select({summary: routes.summary})
    .from(routes)
    .where(
      and(
        eq(routes.operatorId, operatorId),
        inArray(routes.id, saved.pass.routeIds),
      ),
    )
    .orderBy(routes.sortKey);
  return {
    ...saved,
    routes: named.map(row => routeSummarySchema.parse(row.summary)),
  };
};

export const savePass = async (
  {tx, operatorId, newVersion}: ConfigEdit,
  {pass, version}: {pass: Pass; version: number | null},
): Promise<SavedPass> => {
  const [stored] = await selectPass(tx, operatorId, pass.id);
  if (stored && isSame(stored.pass, pass)) {
    return stored;
  }
  assertVersion('this pass', version, stored?.version);
  if (!stored) {
    const held = await tx.$count(passes, livePasses(operatorId));
    assertAtMost(LIMITS.passes, held + 1, 'passes');
  }
  const row = {
    pass,
    version: await newVersion(),
    numberKey: codeKey(pass.number),
    searchText: searchTextOf(pass.number, pass.holderNote),
  };
  try {
    await tx
      .insert(passes)
      .values({operatorId, id: pass.id, ...row})
      .onConflictDoUpdate({target: [passes.operatorId, passes.id], set: row});
  } catch (error) {
    throw isUniqueViolation(error)
      ? taken('passNumberTaken', 'pass.number', 'Another pass has this number')
      : error;
  }
  return {pass, version: row.version};
};

export const deletePass = async (
  edit: ConfigEdit,
  id: string,
  nowMs: number,
): Promise<void> => {
  const {tx, operatorId, newVersion} = edit;
  const {pass} = found(await selectPass(tx, operatorId, id), 'pass');
  await assertPassUnused(edit, pass.number, nowMs);
  const version = await newVersion();
  await tx
    .update(passes)
    .set({version, pass: null, numberKey: null, searchText: null})
    .where(ownRow(passes, operatorId, id));
};
