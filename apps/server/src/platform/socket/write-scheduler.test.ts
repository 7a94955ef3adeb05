import { Writable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { MAX_WRITES_PER_ITERATION, WriteScheduler } from './write-scheduler.ts';

function createRecipients(count) {
  const scheduler = new WriteScheduler();

  return Array.from({ length: count }, () => {
    const receivedTexts = [];
    const stream = new Writable({
      write(chunk, _encoding, done) {
        receivedTexts.push(String(chunk));
        done();
      },
    });
    function sendText(text) {
      scheduler.prepareWrite(stream);
      stream.write(text);
    }
    return { receivedTexts, sendText };
  });
}

const countReached = (recipients) =>
  recipients.filter(({ receivedTexts }) => receivedTexts.length > 0).length;

test('a broadcast reaches a limited number of streams in each iteration, until it has reached all', async () => {
  const recipients = createRecipients(3 * MAX_WRITES_PER_ITERATION);
  for (const recipient of recipients) recipient.sendText('broadcast');

  for (const iterationCount of [1, 2, 3]) {
    expect(countReached(recipients)).toBe(iterationCount * MAX_WRITES_PER_ITERATION);
    await setImmediate();
  }
});

test('a later message to one stream does not wait for the broadcast, and keeps its order', async () => {
  const recipients = createRecipients(3 * MAX_WRITES_PER_ITERATION);
  for (const recipient of recipients) recipient.sendText('broadcast');
  await setImmediate();

  recipients.at(-1).sendText('direct');

  expect(recipients.at(-1).receivedTexts).toEqual(['broadcast', 'direct']);
});
