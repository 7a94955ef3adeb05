import { z } from 'zod';

import { timestampField } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';

const nameField = z.string().max(100);
const settingsField = z.record(nameField, z.unknown());

const connectionStateSchema = z.object({
  isWorking: z.boolean(),
  detail: z.string(),
  checkedAt: timestampField,
});

const connectionViewSchema = z.object({
  /** Without the secrets. `null` until the connection is set up. */
  settings: settingsField.nullable(),
  storedSecretFields: z.array(nameField),
  /** `null` until the stored settings are tested. */
  state: connectionStateSchema.nullable(),
});

export type ConnectionState = z.infer<typeof connectionStateSchema>;
export type ConnectionView = z.infer<typeof connectionViewSchema>;

export const getConnection = defineRequest({
  name: 'connection.get',
  summary: 'Returns the settings of a connection without its secrets, and its last known state.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ name: nameField }),
  output: connectionViewSchema,
});

export const saveConnection = defineRequest({
  name: 'connection.save',
  summary: 'Stores the settings of a connection. An omitted secret is kept, unless the address changed.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ name: nameField, settings: settingsField }),
  output: z.object({}),
});

export const testConnection = defineRequest({
  name: 'connection.test',
  summary: 'Tries the given settings without storing them, or else the stored ones.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ name: nameField, settings: settingsField.optional() }),
  output: connectionStateSchema,
});

export const deleteConnection = defineRequest({
  name: 'connection.delete',
  summary: 'Removes the settings and secrets of a connection.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({ name: nameField }),
  output: z.object({}),
});
