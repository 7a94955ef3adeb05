import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('assistant', {
  languageModel: 'Language model',
  description:
    'An OpenAI-compatible server for the assistant. It receives each question, with excerpts of items that the person who asks may read.',
  baseUrl: 'API address',
  baseUrlExample: 'https://llm.company.example/v1',
  model: 'Model',
  apiKey: 'API key',
  apiKeyHint: 'Leave it empty if the server needs none.',
  promptSize: 'Prompt size in characters',
  promptSizeHint: "About twice the model's context size in tokens.",
  timeout: 'Timeout in seconds',
  timeoutHint: 'How long the model may stay silent.',
});
