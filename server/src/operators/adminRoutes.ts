import * as api from '@farestub/core/api/account';
import {toInstant} from '@farestub/core/time';
import {and, eq, gt} from 'drizzle-orm';
import {hashPassword} from '../auth/secrets';
import {createThrottle} from '../auth/throttle';
import {ownRow} from '../db/ownRow';
import type {Deps} from '../deps';
import {HttpError, found} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {sendMail} from '../mail/mailer';
import {accountOf, adminColumns, startAdminSession} from './account';
import {createAdmin, emailTaken} from './create';
import {
  createInvitation,
  invitationColumns,
  isLiveLink,
  liveLink,
} from './links';
import {admins, invitations, operators} from './schema';

/** Who administers an operator, and how they join. */
export const adminRoutes = (deps: Deps): Handler[] => {
  const {db, clock} = deps;
  const invites = createThrottle(db, {
    name: 'invite',
    limit: 30,
    windowS: 3600,
  });

  return [
    handle(api.listAdmins, async ({caller: {operatorId}}) => ({
      admins: await db
        .select(adminColumns)
        .from(admins)
        .where(eq(admins.operatorId, operatorId))
        .orderBy(admins.name),
      invitations: await db
        .select(invitationColumns)
        .from(invitations)
        .where(
          and(
            eq(invitations.operatorId, operatorId),
            gt(invitations.expiresAt, toInstant(clock.now())),
          ),
        )
        .orderBy(invitations.email),
    })),

    handle(api.inviteAdmin, async ({caller, body: {email}}) => {
      const {operator} = await accountOf(db, caller.adminId);
      // Another operator's administrator is told on accepting, not the inviter.
      const isColleague = and(
        eq(admins.operatorId, operator.id),
        eq(admins.email, email),
      );
      if (await db.$count(admins, isColleague)) {
        throw emailTaken(email);
      }
      await invites.take(operator.id);
      // A failed mail rolls back, which keeps any earlier invitation valid.
      return db.transaction(async tx => {
        const {invitation, mail} = await createInvitation(
          {...deps, db: tx},
          operator,
          email,
          caller.adminId,
        );
        await sendMail(deps, mail);
        return invitation;
      });
    }),

    handle(api.cancelInvitation, async ({caller, params}) => {
      found(
        await db
          .delete(invitations)
          .where(ownRow(invitations, caller.operatorId, params.id))
          .returning(),
        'invitation',
      );
      return DONE;
    }),

    handle(api.readInvitation, async ({body}) =>
      liveLink(
        await db
          .select({email: invitations.email, operatorName: operators.name})
          .from(invitations)
          .innerJoin(operators, eq(operators.id, invitations.operatorId))
          .where(isLiveLink(invitations, body.token, clock.now())),
      ),
    ),

    handle(api.acceptInvitation, ({body: {token, name, password}}) =>
      db.transaction(async tx => {
        const now = clock.now();
        const {operatorId, email} = liveLink(
          await tx
            .delete(invitations)
            .where(isLiveLink(invitations, token, now))
            .returning(),
        );
        const passwordHash = await hashPassword(password);
        const admin = {operatorId, email, name, passwordHash};
        return startAdminSession(tx, await createAdmin(tx, admin, now), now);
      }),
    ),

    handle(api.removeAdmin, ({caller: {operatorId, adminId}, params}) =>
      db.transaction(async tx => {
        // The lock keeps two administrators from removing each other at once.
        await tx
          .select({id: admins.id})
          .from(admins)
          .where(eq(admins.operatorId, operatorId))
          .orderBy(admins.id)
          .for('update');
        found(
          await tx
            .delete(admins)
            .where(ownRow(admins, operatorId, params.id))
            .returning(),
          'administrator',
        );
        if ((await tx.$count(admins, eq(admins.id, adminId))) === 0) {
          throw new HttpError(
            409,
            'removingSelf',
            'Only another administrator can remove you',
          );
        }
        return DONE;
      }),
    ),
  ];
};
