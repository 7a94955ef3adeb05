import { z } from 'zod';

import { defineConnection } from '../connections/definition.ts';
import { createRequiredTextField, createTextField } from '../engine/fields.ts';

const PROMPT_LENGTH_HINT = 'Enter a number from 2,000 to 400,000.';
const TIMEOUT_HINT = 'Enter a number from 1 to 300.';

const modelSettingsSchema = z.object({
  baseUrl: z.url({ protocol: /^https?$/, error: 'Enter an address such as https://llm.company.example/v1.' }),
  model: createRequiredTextField(200, 'Enter the name of the model.'),
  apiKey: createTextField(1000).default(''),
  maxPromptLength: z
    .int(PROMPT_LENGTH_HINT)
    .min(2000, PROMPT_LENGTH_HINT)
    .max(400_000, PROMPT_LENGTH_HINT)
    .default(16_000),
  timeoutSeconds: z.int(TIMEOUT_HINT).min(1, TIMEOUT_HINT).max(300, TIMEOUT_HINT).default(60),
});

export type ModelSettings = z.infer<typeof modelSettingsSchema>;

/** A server that speaks the OpenAI chat completions API. */
export const modelConnection = defineConnection({
  name: 'languageModel',
  settings: modelSettingsSchema,
  secretFields: ['apiKey'],
  addressFields: ['baseUrl'],
});
