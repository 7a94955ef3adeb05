import { modelConnection } from '@atrium/domain/assistant/connection';
import { askAssistant } from '@atrium/domain/assistant/requests';
import { type AssistantTurn, assistantTurnKind } from '@atrium/domain/assistant/rows';
import { ProblemError } from '@atrium/domain/engine/problem';
import { insertRow } from '@atrium/domain/engine/writes';
import { sql } from 'kysely';

import { handleRequest } from '#platform/commands/requests';
import { handleConnection } from '#platform/connections/connection-handler';
import { readConnection } from '#platform/connections/store';
import type { Connection } from '#platform/db/connection';
import { selectRecords } from '#platform/rows/select';
import { searchAsCaller } from '#platform/search/scope';

import { buildPrompt } from './prompt.ts';
import { startAnswer } from './running-answers.ts';
import { describeModelError } from './stream-answer.ts';
import { t } from './translations.ts';

const MAX_RUNNING_ANSWERS_PER_USER = 5;
const TEST_PROMPT = [{ role: 'user', content: 'Reply with one word.' }] as const;

async function assertAnswerCapacity(connection: Connection, userId: string): Promise<void> {
  const records = await selectRecords(
    connection,
    assistantTurnKind,
    sql`status = 'answering' and owner_id = ${userId}`,
  );
  if (records.length >= MAX_RUNNING_ANSWERS_PER_USER) {
    throw new ProblemError('rate_limited', t('tooManyAnswers'));
  }
}

export const askHandler = handleRequest(
  askAssistant,
  async ({ platform, identity, input, runTransaction }) => {
    const { workspaceId, userId } = identity;
    const settings = await readConnection(platform, workspaceId, modelConnection);
    if (!settings) throw new ProblemError('conflict', t('noModel'));

    const now = platform.ports.getCurrentTime();
    const { messages, sources } = await searchAsCaller(platform, identity, (scope) =>
      buildPrompt(scope, input, settings.maxPromptLength, now),
    );

    // Without sources, a model could only invent an answer. A draft needs none.
    const needsModel = sources.length > 0 || input.mode === 'draft';
    const { utcOffsetMinutes, ...fields } = input;
    const turn: AssistantTurn = {
      ...fields,
      ownerId: userId,
      sources,
      answer: needsModel ? '' : t('nothingFound'),
      status: needsModel ? 'answering' : 'done',
      error: null,
      createdAt: now.toISOString(),
    };

    await runTransaction(async (transaction) => {
      await assertAnswerCapacity(transaction, userId);
      await transaction.write([insertRow(assistantTurnKind, turn)]);
    });
    if (needsModel) startAnswer({ platform, workspaceId, turn, settings, messages });
    return {};
  },
);

export const modelConnectionHandler = handleConnection(
  modelConnection,
  async ({ platform, settings, signal }) => {
    try {
      for await (const _piece of platform.ports.languageModel.streamAnswer(settings, TEST_PROMPT, signal)) {
        return t('modelAnswers');
      }
    } catch (error) {
      throw new Error(describeModelError(error), { cause: (error as Error).cause });
    }
    throw new Error(t('emptyAnswer'));
  },
);
