import {z} from 'zod';
import {
  codeField,
  deviceIdField,
  instantField,
  nameField,
  staffSchema,
} from '../model';
import {because} from '../refusal';
import {codeKey} from '../text';
import {newPasswordField, uuidParams} from './account';
import {doneSchema, endpoint} from './endpoint';
import {pageOf, searchQuery} from './paging';

export const staffPasswordField = newPasswordField(8);

/** An operator code or staff ID. Letter case, spaces and dashes don't count. */
export const signInCodeField = codeField.refine(
  value => value === '' || codeKey(value) !== '',
  because('required', 'Use at least one letter or digit'),
);

export const staffDetailsSchema = staffSchema
  .pick({name: true, role: true})
  .extend({staffId: signInCodeField});
export type StaffDetails = z.infer<typeof staffDetailsSchema>;

export const staffMemberSchema = staffDetailsSchema.extend({
  id: z.guid(),
  /** `false` once dismissed. */
  active: z.boolean(),
  lastSignInAt: instantField.nullable(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const listStaff = endpoint({
  method: 'GET',
  path: '/operator/staff',
  summary: 'Conductors and drivers by name, searched by name and staff ID',
  access: ['admin'],
  query: searchQuery,
  response: pageOf(staffMemberSchema),
});

/** 409 `staffIdTaken`. */
export const createStaff = endpoint({
  method: 'POST',
  path: '/operator/staff',
  summary: 'Add a conductor or driver',
  access: ['admin'],
  body: staffDetailsSchema.extend({password: staffPasswordField}),
  response: staffMemberSchema,
});

/** 409 `staffIdTaken`. */
export const updateStaff = endpoint({
  method: 'PATCH',
  path: '/operator/staff/:id',
  summary: 'Edit, dismiss or reinstate a staff member, or set their password',
  access: ['admin'],
  params: uuidParams,
  body: staffDetailsSchema
    .extend({active: z.boolean(), password: staffPasswordField})
    .partial(),
  response: staffMemberSchema,
});

export const linkedDeviceSchema = z.object({
  id: deviceIdField,
  model: z.string(),
  appVersion: z.string(),
  /** Who last signed in on it online. */
  staffName: nameField,
  linkedAt: instantField,
  /** Its last sync. */
  lastHeardAt: instantField.nullable(),
  /** The configuration that it holds. */
  configVersion: z.int(),
  /** Records that were still queued on it when last heard. */
  backlog: z.int(),
  /** When a phone last signed in under this id without its device token. */
  relinkedAt: instantField.nullable(),
  revokedAt: instantField.nullable(),
});
export type LinkedDevice = z.infer<typeof linkedDeviceSchema>;

export const listDevices = endpoint({
  method: 'GET',
  path: '/operator/devices',
  summary: 'Linked phones, newest first, searched by id, model and staff',
  access: ['admin'],
  query: searchQuery.extend({
    status: z.enum(['current', 'behind', 'revoked']).optional(),
  }),
  response: pageOf(linkedDeviceSchema).extend({
    /** The operator's latest. */
    configVersion: z.int(),
    /** Over the whole fleet, whatever the search. */
    counts: z.object({current: z.int(), behind: z.int(), revoked: z.int()}),
  }),
});

/** A revoked phone keeps its queue, and sends it if it is restored. */
export const updateDevice = endpoint({
  method: 'PATCH',
  path: '/operator/devices/:id',
  summary: 'Revoke a phone, or restore it',
  access: ['admin'],
  params: z.object({id: deviceIdField}),
  body: z.object({revoked: z.boolean()}),
  response: doneSchema,
});
