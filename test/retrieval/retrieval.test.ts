import { expect, test } from 'vitest';

import { previewPrompt } from '../support/assistant.ts';
import { startTestServer } from '../support/server.ts';
import { QUESTIONS } from './questions.ts';
import { generateWorkspace, MS_PER_DAY, TODAY } from './workspace.ts';

// The clock stands still within a day, so the ranking does not depend on the speed of the machine.
let daysAgo = 0;
const server = await startTestServer({
  ports: { getCurrentTime: () => new Date(TODAY - daysAgo * MS_PER_DAY) },
});
const workspace = await server.createWorkspace();
const idsByName = await generateWorkspace(server, workspace, (dayCount) => {
  daysAgo = dayCount;
});

test('the prompt holds the needed item for at least 90% of the model-labelled questions', async () => {
  const missedQuestions = [];
  for (const [question, itemName] of QUESTIONS) {
    const { sources } = await previewPrompt(server, workspace.maya, question);
    if (!sources.some(({ id }) => id === idsByName[itemName])) missedQuestions.push(question);
  }

  const hitCount = QUESTIONS.length - missedQuestions.length;
  console.info(`Retrieved ${hitCount} of ${QUESTIONS.length}. Missed:`, missedQuestions);
  expect(hitCount / QUESTIONS.length).toBeGreaterThanOrEqual(0.9);
});
