import { z } from 'zod';

import { defineConnection, portField } from '../connections/definition.ts';
import { createRequiredTextField, createTextField } from '../engine/fields.ts';

const RING_HINT = 'Enter 5 to 120 seconds.';

const pbxSettingsSchema = z.object({
  webSocketUrl: z.url({
    protocol: /^wss?$/,
    error: 'Enter an address such as wss://pbx.company.example/ws.',
  }),
  /** AMI is reached on the same host. */
  ariUrl: z.url({ protocol: /^https?$/, error: 'Enter an address such as http://pbx.internal:8088.' }),
  amiPort: portField.default(5038),
  username: createRequiredTextField(80, 'Enter the user name.').default('atrium'),
  password: createRequiredTextField(200, 'Enter the password.'),
  trunk: createTextField(80)
    .regex(/^[\w.-]*$/, "Enter the name of the trunk's PJSIP endpoint.")
    .default(''),
  emergencyNumbers: createTextField(200)
    .regex(/^[\d\s,;]*$/, 'Enter numbers separated by commas.')
    .default(''),
  ringSeconds: z.int(RING_HINT).min(5, RING_HINT).max(120, RING_HINT).default(25),
  isVideoEnabled: z.boolean().default(true),
  stunUrl: createTextField(300)
    .regex(/^(stuns?:[^\s/]+)?$/, 'Enter an address such as stun:turn.company.example.')
    .default(''),
  turnUrl: createTextField(300)
    .regex(/^(turns?:[^\s/]+)?$/, 'Enter an address such as turn:turn.company.example.')
    .default(''),
  turnSecret: z.string().max(200).default(''),
});

export type PbxSettings = z.infer<typeof pbxSettingsSchema>;

export const pbxConnection = defineConnection({
  name: 'pbx',
  settings: pbxSettingsSchema,
  secretFields: ['password', 'turnSecret'],
  addressFields: ['ariUrl', 'amiPort'],
});
