import type {Page, SearchQuery} from '@farestub/core/api/paging';
import type {StaffDetails, StaffMember} from '@farestub/core/api/people';
import {codeKey} from '@farestub/core/text';
import {and, desc, eq} from 'drizzle-orm';
import {tokens} from '../auth/schema';
import {hashPassword} from '../auth/secrets';
import type {Queryable} from '../db/connect';
import {isUniqueViolation} from '../db/errors';
import {ownRow} from '../db/ownRow';
import {holdsEveryWord, offsetOf, searchTextOf} from '../db/paging';
import {found, taken} from '../http/errors';
import {editConfig} from '../operators/configVersion';
import {staff} from './schema';

const memberColumns = {
  id: staff.id,
  staffId: staff.staffId,
  name: staff.name,
  role: staff.role,
  active: staff.active,
  lastSignInAt: staff.lastSignInAt,
};

const withKeys = ({staffId, name, role}: StaffDetails) => ({
  staffId,
  name,
  role,
  staffIdKey: codeKey(staffId),
  searchText: searchTextOf(staffId, name),
});

const explainClash = (error: unknown): never => {
  throw isUniqueViolation(error)
    ? taken('staffIdTaken', 'staffId', 'Someone else has this staff ID')
    : error;
};

export const listStaff = async (
  db: Queryable,
  operatorId: string,
  query: SearchQuery,
): Promise<Page<StaffMember>> => {
  const matches = and(
    eq(staff.operatorId, operatorId),
    holdsEveryWord(staff.searchText, query.search),
  );
  return {
    items: await db
      .select(memberColumns)
      .from(staff)
      .where(matches)
      .orderBy(desc(staff.active), staff.name, staff.id)
      .limit(query.pageSize)
      .offset(offsetOf(query)),
    total: await db.$count(staff, matches),
  };
};

export const createStaff = async (
  db: Queryable,
  operatorId: string,
  details: StaffDetails & {password: string},
): Promise<StaffMember> => {
  const passwordHash = await hashPassword(details.password);
  return found(
    await db
      .insert(staff)
      .values({...withKeys(details), operatorId, passwordHash})
      .returning(memberColumns)
      .catch(explainClash),
    'staff member',
  );
};

export const updateStaff = async (
  db: Queryable,
  operatorId: string,
  id: string,
  changes: Partial<StaffDetails & {active: boolean; password: string}>,
): Promise<StaffMember> => {
  const passwordHash =
    changes.password && (await hashPassword(changes.password));
  const isMember = ownRow(staff, operatorId, id);
  return editConfig(db, operatorId, async ({tx, newVersion}) => {
    const before = found(
      await tx.select().from(staff).where(isMember),
      'staff member',
    );
    const {active = before.active} = changes;
    const standingChanged = passwordHash || active !== before.active;
    const updated = await tx
      .update(staff)
      .set({
        ...withKeys({...before, ...changes}),
        active,
        passwordHash,
        credentialVersion: before.credentialVersion + (passwordHash ? 1 : 0),
        standingVersion: standingChanged ? await newVersion() : undefined,
      })
      .where(isMember)
      .returning(memberColumns)
      .catch(explainClash);
    // A dismissed person's sessions stay, so that their phone is told why.
    if (standingChanged && active) {
      await tx.delete(tokens).where(eq(tokens.staffId, id));
    }
    return found(updated, 'staff member');
  });
};
