import {emailField} from '@farestub/core/api/account';
import {timeZoneField} from '@farestub/core/api/network';
import {signInCodeField} from '@farestub/core/api/people';
import {nameField} from '@farestub/core/model';
import {currencyOf} from '@farestub/core/money';
import {codeKey} from '@farestub/core/text';
import {eq} from 'drizzle-orm';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import type {Deps} from '../deps';
import {found} from '../http/errors';
import {createOperator, emailTaken} from './create';
import type {NewOperator} from './create';
import {createInvitation, createPasswordReset} from './links';
import type {MailedLink} from './links';
import {admins, operators} from './schema';
import {resolveTimeZone} from './timeZone';

export const USAGE = `Create an operator, and a link for its first administrator:
  npm run operator:create -- --code BAY --name "Bayline Transit" \\
    --email owner@example.com --currency PHP --time-zone Asia/Manila

Make a new link for an existing operator. It invites the address, or resets its password:
  npm run operator:create -- --new-link --code BAY --email owner@example.com`;

interface Enrolment {
  code: string;
  email: string;
  /** `null` when the operator exists already. */
  operator: NewOperator | null;
}

const linkSchema = z.object({code: signInCodeField, email: emailField});
const operatorSchema = linkSchema.extend({
  name: nameField,
  currency: z.string(),
  'time-zone': timeZoneField,
});
const sayWhatIsMissing = {
  error: ({input}: {input?: unknown}) =>
    input === undefined ? 'Required. See --help' : undefined,
};

/** `null` when the arguments ask for help. */
export const parseEnrolment = (args: string[]): Enrolment | null => {
  const {values} = parseArgs({
    args,
    options: {
      code: {type: 'string'},
      name: {type: 'string'},
      email: {type: 'string'},
      currency: {type: 'string'},
      'time-zone': {type: 'string'},
      'new-link': {type: 'boolean'},
      help: {type: 'boolean'},
    },
  });
  if (values.help || args.length === 0) {
    return null;
  }
  if (values['new-link']) {
    return {...linkSchema.parse(values, sayWhatIsMissing), operator: null};
  }
  const {code, email, name, ...rest} = operatorSchema.parse(
    values,
    sayWhatIsMissing,
  );
  const currency = currencyOf(rest.currency);
  return {
    code,
    email,
    operator: {code, name, currency, timeZone: rest['time-zone']},
  };
};

/** The administrator chooses a password at the link, so none is typed here. */
export const enrol = (
  deps: Deps,
  {code, email, operator}: Enrolment,
): Promise<MailedLink> =>
  deps.db.transaction(async db => {
    if (operator) {
      const timeZone = await resolveTimeZone(db, operator.timeZone);
      await createOperator(db, {...operator, timeZone}, deps.clock.now());
    }
    const stored = found(
      await db
        .select()
        .from(operators)
        .where(eq(operators.codeKey, codeKey(code))),
      'operator',
    );
    const [admin] = await db
      .select()
      .from(admins)
      .where(eq(admins.email, email));
    if (admin && admin.operatorId !== stored.id) {
      throw emailTaken(email);
    }
    return admin
      ? createPasswordReset({...deps, db}, admin)
      : createInvitation({...deps, db}, stored, email, null);
  });
