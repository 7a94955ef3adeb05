import { z } from 'zod';

import { createRequiredTextField, timestampField } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from './rows.ts';

export type ConnectionSettings = Record<string, unknown>;

/** An external service that an administrator configures for the workspace. */
export interface ConnectionDefinition<
  TSettings extends ConnectionSettings = ConnectionSettings,
  TField extends string = string,
> {
  readonly name: string;
  /** A flat object. Its defaults fill in the console's form, which sends a blank text field as `''`. */
  readonly settings: z.ZodType<TSettings> & { readonly shape: z.ZodRawShape };
  /** Encrypted at rest, and never sent to a client. */
  readonly secretFields: readonly TField[];
  /** Decide where and how the secrets are sent. After a change of one, the secrets must be entered again. */
  readonly addressFields: readonly TField[];
}

export function defineConnection<TSettings extends ConnectionSettings>(
  definition: ConnectionDefinition<TSettings, keyof NoInfer<TSettings> & string>,
): ConnectionDefinition<TSettings> {
  return definition;
}

const PORT_HINT = 'Enter a port from 1 to 65535.';

export const portField = z.int(PORT_HINT).min(1, PORT_HINT).max(65_535, PORT_HINT);

export function createHostField(example: string): z.ZodString {
  return createRequiredTextField(253, `Enter the host name, such as ${example}.`).regex(
    /^[^\s/]*$/,
    `Enter only the host name, such as ${example}.`,
  );
}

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
