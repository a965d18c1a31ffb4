import {listFlags, settleFlag} from '@farestub/core/api/flags';
import {toInstant} from '@farestub/core/time';
import {and, count, desc, eq, getTableColumns, not} from 'drizzle-orm';
import {offsetOf} from '../db/paging';
import type {Deps} from '../deps';
import {HttpError, found} from '../http/errors';
import {handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {admins} from '../operators/schema';
import {reviewUnticketedMoney} from '../payments/reconcile';
import {eqIfGiven} from '../reports/filters';
import {flags} from './schema';
import {isOpen} from './store';

const {
  operatorId: _operatorId,
  cause: _cause,
  ...shown
} = getTableColumns(flags);

export const flagRoutes = ({db, clock}: Deps): Handler[] => [
  handle(listFlags, async ({caller, query}) => {
    await reviewUnticketedMoney(db, caller.operatorId, clock.now());
    const isOwn = eq(flags.operatorId, caller.operatorId);
    const matches = and(
      isOwn,
      query.status === 'open' ? isOpen : not(isOpen),
      eqIfGiven(flags.kind, query.kind),
      eqIfGiven(flags.tripId, query.tripId),
    );
    const [items, total, kinds] = await Promise.all([
      db
        .select(shown)
        .from(flags)
        .where(matches)
        .orderBy(desc(flags.raisedAt), flags.id)
        .limit(query.pageSize)
        .offset(offsetOf(query)),
      db.$count(flags, matches),
      db
        .select({kind: flags.kind, open: count()})
        .from(flags)
        .where(and(isOwn, isOpen))
        .groupBy(flags.kind),
    ]);
    return {
      items,
      total,
      open: kinds.reduce((sum, {open}) => sum + open, 0),
      openByKind: Object.fromEntries(kinds.map(({kind, open}) => [kind, open])),
    };
  }),

  handle(settleFlag, async ({caller, params, body}) => {
    const {name} = found(
      await db
        .select({name: admins.name})
        .from(admins)
        .where(eq(admins.id, caller.adminId)),
      'administrator',
    );
    const isFlag = and(
      eq(flags.operatorId, caller.operatorId),
      eq(flags.id, params.id),
    );
    const [flag] = await db
      .update(flags)
      .set({settled: {at: toInstant(clock.now()), by: name, note: body.note}})
      .where(and(isFlag, isOpen))
      .returning(shown);
    if (flag) {
      return flag;
    }
    const {settled} = found(
      await db.select(shown).from(flags).where(isFlag),
      'flag',
    );
    throw new HttpError(
      409,
      'flagSettled',
      `${settled?.by} has already settled this`,
    );
  }),
];
