import { type AssistantTurn, assistantTurnKind } from '@atrium/domain/assistant/rows';
import { sortBy, takeWhile } from 'es-toolkit';

import { buildFilterCondition } from '#platform/rows/conditions';
import { selectReadableRecords, selectRecords } from '#platform/rows/select';
import type { SearchScope } from '#platform/search/criteria';

/**
 * The answered turns of a chat, oldest first. An answer repeats its sources and the answers before it,
 * so the history ends at the first turn with a source that the viewer can no longer read.
 */
export async function loadHistory(
  { connection, registry, viewer }: SearchScope,
  chatId: string,
): Promise<AssistantTurn[]> {
  const condition = buildFilterCondition(assistantTurnKind, { ownerId: viewer.userId, chatId });
  const records = await selectRecords(connection, assistantTurnKind, condition);
  const turns = records.map(({ row }) => row).filter(({ answer }) => answer !== '');

  const readableRecords = await selectReadableRecords(
    connection,
    registry,
    viewer,
    turns.flatMap((turn) => turn.sources),
  );
  const readableIds = new Set(readableRecords.map(({ row }) => row.id));
  return takeWhile(sortBy(turns, ['createdAt', 'id']), ({ sources }) =>
    sources.every(({ id }) => readableIds.has(id)),
  );
}
