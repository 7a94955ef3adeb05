import { eventCommands } from '@atrium/domain/calendar/commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { previewPrompt } from '@atrium/test/assistant';
import { searchHits } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const FRIDAY = new Date('2027-01-08T08:00:00Z');

const server = await startTestServer({ ports: { getCurrentTime: () => FRIDAY } });
const { maya } = await server.createWorkspace();

function createEvent(title, date, rule) {
  return maya.createRow(eventCommands.create, {
    title,
    rule,
    timeZone: 'UTC',
    start: `${date}T09:00:00Z`,
    end: `${date}T10:00:00Z`,
  });
}

const todayIds = [
  await createEvent('Review', '2027-01-08'),
  await createEvent('Weekly demo', '2026-12-04', 'FREQ=WEEKLY'),
  await maya.createRow(taskCommands.create, { title: 'Send the quote', due: '2027-01-08' }),
];
await createEvent('Weekly planning', '2026-12-07', 'FREQ=WEEKLY');
await createEvent('Site visit', '2027-01-09');
await maya.createRow(taskCommands.create, { title: 'Order labels', due: '2027-01-11' });

test("today's agenda is its events, occurrences and due tasks", async () => {
  const { sources } = await previewPrompt(server, maya, 'What is on today?');

  expect(new Set(sources.map(({ id }) => id))).toEqual(new Set(todayIds));
});

test("a series has the time of today's occurrence in the prompt", async () => {
  const { messages } = await previewPrompt(server, maya, 'What is on today?');

  expect(messages.at(-1).content).toMatch(/8 January 2027.*Weekly demo/);
});

test('a date filter finds only the series that occur then', async () => {
  const hits = await searchHits(maya, 'weekly', { from: '2027-01-11T00:00:00Z', to: '2027-01-12T00:00:00Z' });

  expect(hits).toMatchObject([{ title: 'Weekly planning', at: '2027-01-11T09:00:00.000Z' }]);
});
