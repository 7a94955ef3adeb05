import { deleteMessage, editMessage } from '@atrium/domain/chat/message-commands';
import { uploadAttachment } from '@atrium/test/attachments';
import { createGroup, postMessage } from '@atrium/test/chat';
import { createDocx, createPdf } from '@atrium/test/documents';
import { waitForJobs } from '@atrium/test/jobs';
import { searchHits, searchIds } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya, jonas, priya } = await server.createWorkspace();
const conversationId = await createGroup(maya, [jonas]);

async function postFile(name, bytes) {
  const attachment = await uploadAttachment(maya, { name, bytes, mime: 'application/octet-stream' });
  const id = await postMessage(maya, conversationId, 'See the file', { attachments: [attachment] });
  await waitForJobs(server);
  return id;
}

test.each([
  ['offer.pdf', createPdf('Warranty of five years'), 'Warranty'],
  ['terms.docx', createDocx('Kündigung nach einem Jahr'), 'Kündigung'],
  ['legacy.txt', Buffer.from('Crème brûlée', 'latin1'), 'brûlée'],
  ['long.txt', Buffer.from(`Zürich ${'€'.repeat(200_000)}`), 'Zürich'],
  ['zeros.txt', Buffer.from('Padded\0\0'), 'Padded'],
])('finds the text inside %s', async (name, bytes, word) => {
  const id = await postFile(name, bytes);

  expect(await searchHits(jonas, word)).toMatchObject([{ id, snippet: expect.stringContaining(word) }]);
});

test('finds a damaged document by its name', async () => {
  const id = await postFile('damaged.pdf', Buffer.from('Not a PDF'));

  expect(await searchIds(jonas, 'damaged')).toEqual([id]);
});

test('hides the text from someone who cannot read the message', async () => {
  await postFile('pay.txt', Buffer.from('Salaries'));

  expect(await searchIds(priya, 'salaries')).toEqual([]);
});

test('keeps the text of a file when its message is edited', async () => {
  const id = await postFile('list.txt', Buffer.from('Shelving'));

  await maya.sendCommand(editMessage, { id, body: 'See the list' });
  await waitForJobs(server);

  expect(await searchIds(jonas, 'shelving')).toEqual([id]);
});

test('forgets the text of a file when its message is deleted', async () => {
  const id = await postFile('draft.txt', Buffer.from('Withdrawn'));

  await maya.sendCommand(deleteMessage, { id });

  expect(await searchIds(jonas, 'withdrawn')).toEqual([]);
});
