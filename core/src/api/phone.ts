import {z} from 'zod';
import {
  LIMITS,
  codeField,
  configChangesSchema,
  countField,
  deviceIdField,
  idField,
  staffSchema,
  text,
} from '../model';
import {passwordField, tokenField} from './account';
import {doneSchema, endpoint} from './endpoint';

export const credentialsSchema = z.object({
  operatorCode: codeField,
  /** What the operator calls this person: a badge or payroll number. */
  staffId: codeField,
  password: passwordField,
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** 401 `badCredentials`; 403 `staffDismissed` or `deviceRevoked`; 429 `throttled`. */
export const login = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign a conductor or driver in on a phone',
  access: 'public',
  body: credentialsSchema.extend({
    device: z.object({
      id: deviceIdField,
      model: text(80),
      appVersion: text(32),
      /**
       * The device token that the phone holds for this operator. Signing in
       * under a known id without it works, and the operator is told.
       */
      token: tokenField.optional(),
    }),
    /** The configuration that the phone holds, so that only changes come back. */
    held: z.object({operatorId: idField, configVersion: countField}).optional(),
    /** `config` then holds only the operator, at version 0: pull `/config` next. */
    deferConfig: z.boolean().optional(),
  }),
  response: z.object({
    token: z.string(),
    /** Outlives the session, so that the queue uploads after sign-out. */
    deviceToken: z.string(),
    staff: staffSchema,
    credentialVersion: countField,
    config: configChangesSchema,
  }),
});

export const logout = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End a session',
  access: ['staff', 'admin'],
  response: doneSchema,
});

export const getConfig = endpoint({
  method: 'GET',
  path: '/config',
  summary: 'What changed in the configuration after a version',
  access: ['staff', 'device', 'admin'],
  query: z.object({
    since: z.coerce.number().int().min(0).max(LIMITS.counter).default(0),
  }),
  response: configChangesSchema,
});

export const requestPinCode = endpoint({
  method: 'POST',
  path: '/auth/pin-code',
  summary:
    "Mail the operator's administrators a code that lets this phone set its PIN",
  access: ['staff', 'device'],
  response: z.object({expiresInS: z.int()}),
});

/** 400 `codeWrong`, or `codeExpired` once it is used, too old or out of tries. */
export const verifyPinCode = endpoint({
  method: 'POST',
  path: '/auth/pin-code/verify',
  summary: 'Use up a mailed PIN code',
  access: ['staff', 'device'],
  body: z.object({code: codeField}),
  response: doneSchema,
});
