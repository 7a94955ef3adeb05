import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
import {
  ACCESS_LEVELS,
  areKeysEqual,
  getAdminKey,
  getUserKey,
  type RowAccess,
  WORKSPACE_KEY,
} from '../engine/access.ts';
import {
  createRequiredTextField,
  createTextField,
  emailField,
  idField,
  timestampField,
} from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const ORGANISATION = 'organisation';

/** Everyone reads the directory, and administrators edit it. */
export const DIRECTORY_ACCESS: RowAccess = {
  audience: [WORKSPACE_KEY],
  editors: [getAdminKey(ORGANISATION)],
};

export const moduleNameField = z.string().regex(/^[a-z]{1,30}$/);
export const personNameField = createRequiredTextField(200, 'Enter a name.');
export const workspaceNameField = createRequiredTextField(200, 'Enter the name of the workspace.');
export const domainField = createRequiredTextField(253, 'Enter your workspace, such as company.example.')
  .toLowerCase()
  .regex(/^[\p{L}\p{N}.-]*$/u, 'Use letters, digits, dots and hyphens, such as company.example.');

export const workspaceFields = {
  name: workspaceNameField,
  /** ISO 3166-1 alpha-2. A phone number without a country code is read as one of this country. */
  country: z.string().regex(/^[A-Z]{2}$/, 'Choose a country.'),
  /** ISO 4217. */
  currency: z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.'),
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: createRequiredTextField(100, 'Choose a time zone.'),
};

export const roleFields = {
  name: createRequiredTextField(100, 'Enter a name for the role.'),
  /** Applies to every switchable module that `rights` does not name, future ones included. */
  defaultLevel: z.enum(['none', 'read', 'write']).default('none'),
  rights: z.record(moduleNameField, z.enum(ACCESS_LEVELS)).default({}),
};

export const userFields = {
  name: personNameField,
  email: emailField,
  title: createTextField(200).default(''),
  phoneExtension: z
    .string()
    .trim()
    .regex(/^\d{2,6}$/, 'Use 2 to 6 digits.')
    .nullable()
    .default(null),
  /** Stored in E.164 form. */
  businessNumber: z
    .string()
    .overwrite((text) => text.replaceAll(/\(0\)|[\s()./-]/g, ''))
    .regex(/^\+[1-9]\d{6,14}$/, 'Enter the number with its country code, such as +44 20 7946 0123.')
    .nullable()
    .default(null),
};

export const workspaceKind = defineKind({
  name: 'workspace',
  collection: 'workspaces',
  module: ORGANISATION,
  schema: z.object({
    id: idField,
    ...workspaceFields,
    domain: domainField,
    enabledModules: z.array(moduleNameField).max(100),
  }),
  getAccess: () => DIRECTORY_ACCESS,
  getRightsSubject: (previous, next) =>
    areKeysEqual(previous.enabledModules, next.enabledModules) ? undefined : WORKSPACE_KEY,
});

export const roleKind = defineKind({
  name: 'role',
  collection: 'roles',
  module: ORGANISATION,
  schema: z.object({ id: idField, ...roleFields }),
  getAccess: () => DIRECTORY_ACCESS,
  getRightsSubject: () => WORKSPACE_KEY,
});

export const userSchema = z.object({
  id: idField,
  ...userFields,
  avatar: attachmentSchema.nullable(),
  roleIds: z.array(idField),
  isDisabled: z.boolean(),
  createdAt: timestampField,
});

export const userKind = defineKind({
  name: 'user',
  collection: 'users',
  module: ORGANISATION,
  schema: userSchema,
  getAttachments: ({ avatar }) => (avatar ? [avatar] : []),
  getAccess: () => DIRECTORY_ACCESS,
  getSearchFacets: ({ email, phoneExtension, businessNumber }) => ({
    addresses: [email, phoneExtension ?? '', businessNumber ?? ''],
    details: { phoneExtension, businessNumber },
  }),
  getSearchText: (user) => ({ title: user.name, body: `${user.title} ${user.email}`.trim() }),
  getRightsSubject: (previous, next) =>
    previous.isDisabled === next.isDisabled && areKeysEqual(previous.roleIds, next.roleIds)
      ? undefined
      : getUserKey(next.id),
});

export type Workspace = RowOf<typeof workspaceKind>;
export type Role = RowOf<typeof roleKind>;
export type User = RowOf<typeof userKind>;
