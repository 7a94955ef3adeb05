import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createConversation } from '@atrium/domain/chat/conversation-commands';
import { createId } from '@atrium/domain/engine/ids';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import BlobUtil from 'react-native-blob-util';

import { waitUntil } from '../../support/wait.ts';
import { createWorkspace, pressControl, signIn } from '../support/app.tsx';

/** iOS previews a download, and Android copies it to Downloads or, before version 10, opens it. */
function findDownloadedPath() {
  return (
    BlobUtil.ios.openDocument.mock.lastCall?.[0] ??
    BlobUtil.MediaCollection.copyToMediaStore.mock.lastCall?.[2] ??
    BlobUtil.android.actionViewIntent.mock.lastCall?.[0]
  );
}

test('a picked file is uploaded in parts and downloads unchanged', async () => {
  const { maya, jonas } = await createWorkspace();
  const id = createId();
  await jonas.api.sendCommand(createConversation, {
    id,
    type: 'group',
    title: 'Rollout',
    memberIds: [maya.id],
  });
  const bytes = randomBytes(9 * 1024 * 1024);
  const pickedPath = join(BlobUtil.fs.dirs.CacheDir, `${id} план.pdf`);
  await writeFile(pickedPath, bytes);
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: `file://${encodeURI(pickedPath)}`, name: 'план.pdf' }],
  });
  await signIn(maya, `/chat/${id}`);

  await pressControl('Attach');
  await pressControl('Attach a file', 'menuitem');
  await screen.findByText('9 MB');
  await pressControl('Send');
  await pressControl('Download план.pdf');

  expect(bytes.equals(await readFile(await waitUntil(findDownloadedPath)))).toBe(true);
});
