import { setTimeout as sleep } from 'node:timers/promises';

import { dropUnknownCitations } from '@atrium/domain/assistant/citations';
import type { ModelSettings } from '@atrium/domain/assistant/connection';
import { ASSISTANT, type AssistantTurn, assistantTurnKind } from '@atrium/domain/assistant/rows';
import { ProblemError } from '@atrium/domain/engine/problem';
import { replaceUnstorableCharacters, sliceText } from '@atrium/domain/engine/text';
import { updateRow } from '@atrium/domain/engine/writes';

import type { Platform } from '#platform/platform';
import { ModelError, type PromptMessage } from '#ports/language-model';

import { t } from './translations.ts';

const SAVE_INTERVAL_MS = 150;
const MAX_ANSWER_LENGTH = 20_000;

export interface AnswerTask {
  readonly platform: Platform;
  readonly workspaceId: string;
  readonly turn: AssistantTurn;
  readonly settings: ModelSettings;
  readonly messages: readonly PromptMessage[];
}

type Outcome = Pick<AssistantTurn, 'status' | 'error'>;

export function describeModelError(error: unknown): string {
  if (error instanceof ModelError) return t(error.failure);
  return error instanceof ProblemError ? error.message : t('interrupted');
}

/** Never rejects. The timeout applies to each pause of the model, so a long answer can finish. */
async function readStream(
  { platform, settings, messages }: AnswerTask,
  controller: AbortController,
  onText: (text: string) => void,
): Promise<Outcome> {
  const timer = setTimeout(
    () => controller.abort(new ProblemError('unavailable', t('timedOut'))),
    settings.timeoutSeconds * 1000,
  );
  let text = '';

  try {
    for await (const piece of platform.ports.languageModel.streamAnswer(
      settings,
      messages,
      controller.signal,
    )) {
      timer.refresh();
      const isAtLimit = text.length + piece.length >= MAX_ANSWER_LENGTH;
      text = sliceText(text + piece, MAX_ANSWER_LENGTH);
      onText(text);
      if (isAtLimit) return { status: 'stopped', error: null };
    }
    return text.trim() ? { status: 'done', error: null } : { status: 'failed', error: t('emptyAnswer') };
  } catch (error) {
    return { status: 'failed', error: describeModelError(controller.signal.reason ?? error) };
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves to `false`, and writes nothing, once the person has stopped the answer or deleted its chat. */
function saveAnswer(
  { platform, workspaceId, turn }: AnswerTask,
  text: string,
  outcome?: Outcome,
): Promise<boolean> {
  const citableCount = turn.mode === 'draft' ? 0 : turn.sources.length;
  const answer = dropUnknownCitations(replaceUnstorableCharacters(text, ''), citableCount).trim();

  return platform.runTransaction({ workspaceId, module: ASSISTANT }, async (transaction) => {
    const current = await transaction.read((rows) => rows.find(assistantTurnKind, turn.id));
    if (current?.status !== 'answering' || current.ownerId !== turn.ownerId) return false;

    if (outcome || answer !== current.answer) {
      await transaction.write([updateRow(assistantTurnKind, turn.id, { answer, ...outcome })]);
    }
    return true;
  });
}

/** Writes the model's answer into the turn's row as it arrives. Each write also notices a stop from any process. */
export async function streamAnswer(task: AnswerTask, controller: AbortController): Promise<void> {
  let text = '';
  const completion = readStream(task, controller, (newText) => {
    text = newText;
  });

  try {
    for (;;) {
      const outcome = await Promise.race([completion, sleep(SAVE_INTERVAL_MS, undefined)]);
      const isSaved = await saveAnswer(task, text, outcome);
      if (outcome || !isSaved) return;
    }
  } finally {
    controller.abort();
  }
}
