import { createId } from '@atrium/domain/engine/ids';
import { saveFileCopy } from '@atrium/domain/files/copy-commands';
import { fileKind } from '@atrium/domain/files/rows';
import { uploadAttachment } from '@atrium/test/attachments';
import { createGroup, postMessage } from '@atrium/test/chat';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya, jonas, priya } = await server.createWorkspace();
const attachment = await uploadAttachment(jonas, { name: 'minutes.txt' });
await postMessage(jonas, await createGroup(jonas, [maya]), 'For you', { attachments: [attachment] });

test('a copy whose name is taken becomes a numbered file', async () => {
  await maya.createRow(saveFileCopy, { attachment });
  const id = createId();

  await verifyCommand(server, { sender: maya, outsider: jonas }, saveFileCopy, { id, attachment });

  expect(await maya.getRow(fileKind, id)).toMatchObject({ name: 'minutes (2).txt', versionCount: 1 });
});

test('an unreadable attachment cannot be saved', async () => {
  await expectRefusal(priya.createRow(saveFileCopy, { attachment }), 'no_access');
});
