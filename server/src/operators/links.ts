import type {Invitation} from '@farestub/core/api/account';
import {toInstant} from '@farestub/core/time';
import {and, eq, gt} from 'drizzle-orm';
import type {SQL} from 'drizzle-orm';
import {digest, newSecret} from '../auth/secrets';
import type {Queryable} from '../db/connect';
import type {Deps} from '../deps';
import {HttpError, found} from '../http/errors';
import type {Mail} from '../mail/mailer';
import {invitationMail, passwordResetMail} from '../mail/messages';
import {invitations, passwordResets} from './schema';

const INVITATION_LIFE_DAYS = 7;
const RESET_LIFE_MINUTES = 60;

type LinkDeps = Pick<Deps, 'clock' | 'settings'> & {db: Queryable};

export interface MailedLink {
  link: string;
  mail: Mail;
}

// The token is in the fragment, which no proxy log or Referer header sees.
const newLink = ({clock, settings}: LinkDeps, page: string, lifeMs: number) => {
  const token = newSecret();
  return {
    link: `${settings.publicUrl}/portal/${page}#token=${token}`,
    stored: {
      tokenHash: digest(token),
      expiresAt: toInstant(clock.now() + lifeMs),
    },
  };
};

export const invitationColumns = {
  id: invitations.id,
  email: invitations.email,
  expiresAt: invitations.expiresAt,
};

export const createInvitation = async (
  deps: LinkDeps,
  operator: {id: string; name: string},
  email: string,
  invitedBy: string | null,
): Promise<MailedLink & {invitation: Invitation}> => {
  const lifeDays = INVITATION_LIFE_DAYS;
  const {link, stored} = newLink(deps, 'accept', lifeDays * 86_400_000);
  const saved = await deps.db
    .insert(invitations)
    .values({...stored, operatorId: operator.id, email, invitedBy})
    .onConflictDoUpdate({
      target: [invitations.operatorId, invitations.email],
      set: {...stored, invitedBy},
    })
    .returning(invitationColumns);
  return {
    invitation: found(saved, 'invitation'),
    link,
    mail: invitationMail(email, {operatorName: operator.name, link, lifeDays}),
  };
};

export const createPasswordReset = async (
  deps: LinkDeps,
  admin: {id: string; email: string},
): Promise<MailedLink> => {
  const lifeMinutes = RESET_LIFE_MINUTES;
  const {link, stored} = newLink(deps, 'reset', lifeMinutes * 60_000);
  await deps.db.insert(passwordResets).values({...stored, adminId: admin.id});
  return {link, mail: passwordResetMail(admin.email, {link, lifeMinutes})};
};

export const isLiveLink = (
  table: typeof invitations | typeof passwordResets,
  token: string,
  nowMs: number,
): SQL | undefined =>
  and(
    eq(table.tokenHash, digest(token)),
    gt(table.expiresAt, toInstant(nowMs)),
  );

export const liveLink = <Row>([row]: Row[]): Row => {
  if (!row) {
    throw new HttpError(
      400,
      'linkExpired',
      'This link has expired or was already used',
    );
  }
  return row;
};
