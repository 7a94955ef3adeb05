import { askAssistant } from '@atrium/domain/assistant/requests';
import { assistantTurnKind } from '@atrium/domain/assistant/rows';
import { createId } from '@atrium/domain/engine/ids';
import { buildPrompt } from '@atrium/server/modules/assistant/prompt';

import { waitUntil } from './wait.ts';

export { configureLanguageModel } from '../../dev/language-model.ts';

const MAX_PROMPT_LENGTH = 16_000;

export async function startTurn(person, question, fields = {}) {
  const id = createId();
  await person.sendRequest(askAssistant, { id, chatId: createId(), question, ...fields });
  return id;
}

/** Resolves to the turn once its answer has ended. */
export async function askQuestion(person, question, fields) {
  const id = await startTurn(person, question, fields);

  return waitUntil(async () => {
    const turn = await person.getRow(assistantTurnKind, id);
    return turn.status !== 'answering' && turn;
  });
}

/** The prompt that `question` would send to the model. It stores no turn. */
export function previewPrompt({ platform }, person, question) {
  const { database, registry, recurrences, loadViewers, ports } = platform;
  const input = askAssistant.input.parse({ id: createId(), chatId: createId(), question });

  return database.readSnapshot(person.workspaceId, async (connection) => {
    const viewer = (await loadViewers(connection, [person.id])).get(person.id);
    return buildPrompt(
      { connection, registry, recurrences, viewer },
      input,
      MAX_PROMPT_LENGTH,
      ports.getCurrentTime(),
    );
  });
}
