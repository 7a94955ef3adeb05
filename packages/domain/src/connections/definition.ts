import { z } from 'zod';

import { createRequiredTextField } from '../engine/fields.ts';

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
