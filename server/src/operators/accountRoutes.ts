import * as api from '@farestub/core/api/account';
import {and, eq, ne} from 'drizzle-orm';
import {tokens} from '../auth/schema';
import {hashPassword} from '../auth/secrets';
import {createSignInGuard} from '../auth/signInGuard';
import {createThrottle} from '../auth/throttle';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {HttpError} from '../http/errors';
import {DONE, handle} from '../http/handle';
import type {Handler} from '../http/handle';
import {requireMailer} from '../mail/mailer';
import {accountOf, startAdminSession} from './account';
import {createPasswordReset, isLiveLink, liveLink} from './links';
import {admins, passwordResets} from './schema';

/** Also ends every reset link, and every session but `keptTokenHash`. */
const setPassword = async (
  tx: Queryable,
  adminId: string,
  password: string,
  keptTokenHash = '',
): Promise<void> => {
  const passwordHash = await hashPassword(password);
  await tx.update(admins).set({passwordHash}).where(eq(admins.id, adminId));
  await tx.delete(passwordResets).where(eq(passwordResets.adminId, adminId));
  await tx
    .delete(tokens)
    .where(and(eq(tokens.adminId, adminId), ne(tokens.hash, keptTokenHash)));
};

/** An administrator's own sign-in and password. */
export const accountRoutes = (deps: Deps): Handler[] => {
  const {db, clock, logger} = deps;
  const admits = createSignInGuard(db);
  const resetsFrom = createThrottle(db, {
    name: 'resetFrom',
    limit: 30,
    windowS: 3600,
  });
  const resetsTo = createThrottle(db, {
    name: 'resetTo',
    limit: 5,
    windowS: 3600,
  });

  return [
    handle(api.adminLogin, async ({body: {email, password}, request}) => {
      const [admin] = await db
        .select()
        .from(admins)
        .where(eq(admins.email, email));
      const admitted = await admits({
        account: `admin ${email}`,
        request,
        password,
        passwordHash: admin?.passwordHash,
      });
      if (!admin || !admitted) {
        throw new HttpError(401, 'badCredentials', 'Wrong e-mail or password');
      }
      return startAdminSession(db, admin.id, clock.now());
    }),

    handle(api.getAccount, ({caller}) => accountOf(db, caller.adminId)),

    handle(api.changePassword, async ({caller, body, request}) => {
      const {adminId, tokenHash} = caller;
      const [admin] = await db
        .select()
        .from(admins)
        .where(eq(admins.id, adminId));
      const admitted = await admits({
        account: `admin ${admin?.email}`,
        request,
        password: body.current,
        passwordHash: admin?.passwordHash,
      });
      if (!admitted) {
        const message = 'That is not your current password';
        throw new HttpError(400, 'passwordWrong', message, {
          fields: [{path: 'current', message}],
        });
      }
      await db.transaction(tx =>
        setPassword(tx, adminId, body.password, tokenHash),
      );
      return DONE;
    }),

    handle(api.forgotPassword, async ({body: {email}, request}) => {
      const mailer = requireMailer(deps);
      await resetsFrom.take(request.ip ?? '');
      await resetsTo.take(email);
      const [admin] = await db
        .select()
        .from(admins)
        .where(eq(admins.email, email));
      if (admin) {
        const {mail} = await createPasswordReset(deps, admin);
        // Waiting for the mail server would show which addresses are known.
        mailer
          .send(mail)
          .catch(err => logger.error({err}, 'Mail was not sent'));
      }
      return DONE;
    }),

    handle(api.resetPassword, ({body: {token, password}}) =>
      db.transaction(async tx => {
        const {adminId} = liveLink(
          await tx
            .delete(passwordResets)
            .where(isLiveLink(passwordResets, token, clock.now()))
            .returning(),
        );
        await setPassword(tx, adminId, password);
        return startAdminSession(tx, adminId, clock.now());
      }),
    ),
  ];
};
