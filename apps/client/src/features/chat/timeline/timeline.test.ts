import { expect, test } from 'vitest';

import { buildTimeline } from './timeline.ts';

/** `times` are on the device's clock. */
function buildItems(times) {
  const messages = times.map((time, index) => ({
    id: time,
    sequence: index + 1,
    authorId: 'maya',
    parentId: null,
    createdAt: new Date(time).toISOString(),
  }));

  return buildTimeline({
    userId: 'jonas',
    messages,
    lastSequence: messages.length,
    reactionsByMessageId: new Map(),
    outboxEntries: [],
  });
}

test("a day divider follows the device's midnight", () => {
  const items = buildItems(['2027-03-16T00:01', '2027-03-16T23:59', '2027-03-17T00:01']);

  expect(items.map((item) => item.startsDay)).toEqual([true, false, true]);
});

test("an author's messages share a heading until a pause of five minutes", () => {
  const items = buildItems(['2027-03-16T09:00', '2027-03-16T09:04', '2027-03-16T09:09']);

  expect(items.map((item) => item.startsRun)).toEqual([true, false, true]);
});
