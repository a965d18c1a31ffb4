import {z} from 'zod';
import {
  currencySchema,
  instantField,
  nameField,
  operatorProfileSchema,
} from '../model';
import {doneSchema, endpoint} from './endpoint';

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Not an e-mail address'));

export const passwordField = z.string().min(1, 'Required').max(200);

export const newPasswordField = (minLength: number): z.ZodString =>
  z.string().min(minLength, `Use at least ${minLength} characters`).max(200);

export const adminPasswordField = newPasswordField(10);

export const tokenField = z.string().min(1).max(200);

export const uuidParams = z.object({id: z.guid()});

export const adminSchema = z.object({
  id: z.guid(),
  email: emailField,
  name: nameField,
  createdAt: instantField,
});
export type Admin = z.infer<typeof adminSchema>;

export const accountSchema = z.object({
  admin: adminSchema,
  operator: operatorProfileSchema
    .pick({id: true, code: true, name: true})
    .extend({
      currency: currencySchema,
      timeZone: z.string(),
      configVersion: z.int(),
    }),
  counts: z.object({routes: z.int(), staff: z.int(), devices: z.int()}),
});
export type Account = z.infer<typeof accountSchema>;

export const adminSessionSchema = accountSchema.extend({
  token: z.string(),
  expiresAt: instantField,
});
export type AdminSession = z.infer<typeof adminSessionSchema>;

/** 401 `badCredentials`; 429 `throttled`. */
export const adminLogin = endpoint({
  method: 'POST',
  path: '/auth/admin/login',
  summary: 'Sign an administrator in to the portal',
  access: 'public',
  body: z.object({email: emailField, password: passwordField}),
  response: adminSessionSchema,
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/operator/account',
  summary: 'The signed-in administrator and their operator',
  access: ['admin'],
  response: accountSchema,
});

/** 400 `passwordWrong`. Ends the administrator's other sessions. */
export const changePassword = endpoint({
  method: 'PUT',
  path: '/operator/account/password',
  summary: "Change the signed-in administrator's password",
  access: ['admin'],
  body: z.object({current: passwordField, password: adminPasswordField}),
  response: doneSchema,
});

/** Answers alike whether or not the address is known. 503 `mailUnavailable`. */
export const forgotPassword = endpoint({
  method: 'POST',
  path: '/auth/admin/forgot',
  summary: 'Mail an administrator a link that sets a new password',
  access: 'public',
  body: z.object({email: emailField}),
  response: doneSchema,
});

/** 400 `linkExpired`. Ends the administrator's other sessions. */
export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/admin/reset',
  summary: 'Set a new password with a mailed link, and sign in',
  access: 'public',
  body: z.object({token: tokenField, password: adminPasswordField}),
  response: adminSessionSchema,
});

export const invitationSchema = z.object({
  id: z.guid(),
  email: emailField,
  expiresAt: instantField,
});
export type Invitation = z.infer<typeof invitationSchema>;

/** 400 `linkExpired`. */
export const readInvitation = endpoint({
  method: 'POST',
  path: '/auth/admin/invitation',
  summary: 'Whom a mailed invitation is for',
  access: 'public',
  body: z.object({token: tokenField}),
  response: z.object({email: emailField, operatorName: nameField}),
});

/** 400 `linkExpired`; 409 `emailTaken`. */
export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/auth/admin/accept',
  summary: 'Become an administrator with a mailed invitation, and sign in',
  access: 'public',
  body: z.object({
    token: tokenField,
    name: nameField,
    password: adminPasswordField,
  }),
  response: adminSessionSchema,
});

export const listAdmins = endpoint({
  method: 'GET',
  path: '/operator/admins',
  summary: 'Administrators and open invitations',
  access: ['admin'],
  response: z.object({
    admins: z.array(adminSchema),
    invitations: z.array(invitationSchema),
  }),
});

/** Inviting again replaces the link. 409 `emailTaken`; 503 `mailUnavailable`. */
export const inviteAdmin = endpoint({
  method: 'POST',
  path: '/operator/invitations',
  summary: 'Mail an invitation to become an administrator',
  access: ['admin'],
  body: z.object({email: emailField}),
  response: invitationSchema,
});

export const cancelInvitation = endpoint({
  method: 'DELETE',
  path: '/operator/invitations/:id',
  summary: 'Withdraw an invitation',
  access: ['admin'],
  params: uuidParams,
  response: doneSchema,
});

/** 409 `removingSelf`, so that an operator always keeps one. */
export const removeAdmin = endpoint({
  method: 'DELETE',
  path: '/operator/admins/:id',
  summary: 'Remove another administrator',
  access: ['admin'],
  params: uuidParams,
  response: doneSchema,
});

export const apiKeySchema = z.object({
  id: z.guid(),
  name: nameField,
  /** The key's last four characters. */
  hint: z.string(),
  createdAt: instantField,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const listApiKeys = endpoint({
  method: 'GET',
  path: '/operator/api-keys',
  summary: "The operator's API keys",
  access: ['admin'],
  response: z.object({items: z.array(apiKeySchema)}),
});

export const createApiKey = endpoint({
  method: 'POST',
  path: '/operator/api-keys',
  summary: 'Make an API key. Its secret is given only this once',
  access: ['admin'],
  body: z.object({name: nameField}),
  response: apiKeySchema.extend({secret: z.string()}),
});

export const revokeApiKey = endpoint({
  method: 'DELETE',
  path: '/operator/api-keys/:id',
  summary: 'Revoke an API key',
  access: ['admin'],
  params: uuidParams,
  response: doneSchema,
});
