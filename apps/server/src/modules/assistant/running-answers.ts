import { ASSISTANT, assistantTurnKind } from '@atrium/domain/assistant/rows';
import { updateRow } from '@atrium/domain/engine/writes';
import { sql } from 'kysely';

import type { Platform, WorkspaceContext } from '#platform/platform';
import { selectRecords } from '#platform/rows/select';

import { type AnswerTask, streamAnswer } from './stream-answer.ts';
import { t } from './translations.ts';

const runningAnswers = new Map<AnswerTask, { controller: AbortController; completion: Promise<void> }>();

/** It is not a job, because a few slow answers would occupy every worker. */
export function startAnswer(task: AnswerTask): void {
  const controller = new AbortController();
  const completion = streamAnswer(task, controller)
    .catch((error: unknown) =>
      task.platform.logger.error({ err: error, turnId: task.turn.id }, 'Cannot save an answer'),
    )
    .finally(() => runningAnswers.delete(task));

  runningAnswers.set(task, { controller, completion });
}

export async function interruptAnswers(platform: Platform): Promise<void> {
  for (const [task, { controller, completion }] of runningAnswers) {
    if (task.platform !== platform) continue;

    controller.abort();
    await completion;
  }
}

/** Ends the answers whose process crashed. */
export function failAbandonedAnswers({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  return platform.runTransaction({ workspaceId, module: ASSISTANT }, async (transaction) => {
    const records = await selectRecords(
      transaction,
      assistantTurnKind,
      sql`status = 'answering' and created_at < ${transaction.now}::timestamptz - interval '30 minutes'`,
    );
    await transaction.write(
      records.map(({ row }) =>
        updateRow(assistantTurnKind, row.id, { status: 'failed', error: t('interrupted') }),
      ),
    );
  });
}
