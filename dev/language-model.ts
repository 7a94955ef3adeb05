import { setTimeout } from 'node:timers/promises';

import { modelConnection } from '@atrium/domain/assistant/connection';
import { truncateText } from '@atrium/domain/engine/text';
import type { Platform } from '@atrium/server/platform/platform';
import type { LanguageModel } from '@atrium/server/ports/language-model';

import { storeConnection } from './connections.ts';

const NOTICE = 'This is a stand-in for a language model. It only quotes what was retrieved.';
const SOURCE_LINE = /^(\[\d+\]) (\{.*\})$/gm;
const MAX_QUOTE_COUNT = 3;
const MAX_QUOTE_LENGTH = 160;
const WORD_INTERVAL_MS = 10;

export const quotingModel: LanguageModel = {
  async *streamAnswer(_settings, messages, signal) {
    const prompt = messages.at(-1)?.content ?? '';
    const quotes = Array.from(prompt.matchAll(SOURCE_LINE), ([, citation, json = '']) => {
      const { text } = JSON.parse(json) as { text: string };
      return `“${truncateText(text, MAX_QUOTE_LENGTH)}” ${citation}`;
    });

    for (const word of [NOTICE, ...quotes.slice(0, MAX_QUOTE_COUNT)].join('\n\n').split(/(?<= )/)) {
      yield await setTimeout(WORD_INTERVAL_MS, word, { signal });
    }
  },
};

/** `quotingModel` ignores these settings, but a workspace without any has no assistant. */
export async function configureLanguageModel(
  platform: Platform,
  workspaceId: string,
  overrides: object = {},
): Promise<void> {
  await storeConnection(platform, workspaceId, modelConnection, {
    baseUrl: 'http://stand-in.invalid/v1',
    model: 'stand-in',
    ...overrides,
  });
}
