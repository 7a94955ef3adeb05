import { z } from 'zod';

import { defineConnection } from '../connections/definition.ts';
import { createTextField } from '../engine/fields.ts';

export function splitTurnUrls(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const settingsSchema = z.object({
  url: z
    .url({ protocol: /^wss?$/, error: 'Enter a WebSocket address, such as ws://127.0.0.1:8188.' })
    .max(500),
  apiSecret: z.string().min(1, 'Enter the API secret.').max(1000),
  turnUrls: createTextField(2000)
    .refine(
      (text) => splitTurnUrls(text).every((url) => /^turns?:[^/]+$/.test(url)),
      'Enter addresses such as turns:turn.company.example:443.',
    )
    .default(''),
  turnSecret: z.string().max(1000).default(''),
});

export type MediaServerSettings = z.infer<typeof settingsSchema>;

export const mediaServerConnection = defineConnection({
  name: 'mediaServer',
  settings: settingsSchema,
  secretFields: ['apiSecret', 'turnSecret'],
  addressFields: ['url'],
});
