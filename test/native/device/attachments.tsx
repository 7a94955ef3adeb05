import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_ATTACHMENT_BYTES } from '@atrium/domain/attachments/attachment';
import { messageKind } from '@atrium/domain/chat/rows';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import BlobUtil from 'react-native-blob-util';

import { waitUntil } from '../../support/wait.ts';
import { expectRows, findText, launchApp, pressControl, quitApp } from '../support/app.tsx';
import { openConversation } from '../support/chat.ts';
import { spyOnFetch } from '../support/network.ts';

/** iOS previews a download, and Android copies it to Downloads or, before version 10, opens it. */
function findDownloadedPath() {
  return (
    BlobUtil.ios.openDocument.mock.lastCall?.[0] ??
    BlobUtil.MediaCollection.copyToMediaStore.mock.lastCall?.[2] ??
    BlobUtil.android.actionViewIntent.mock.lastCall?.[0]
  );
}

async function writeCacheFile(name, bytes) {
  const path = join(BlobUtil.fs.dirs.CacheDir, `${randomUUID()} ${name}`);
  await writeFile(path, bytes);
  return { path, name, uri: `file://${encodeURI(path)}` };
}

async function pickFile({ uri, name }) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name }] });
  await pressControl('Attach');
  await pressControl('Attach a file', 'menuitem');
}

test('a picked file is uploaded in parts and downloads unchanged', async () => {
  const bytes = randomBytes(9 * 1024 * 1024);
  await openConversation();

  await pickFile(await writeCacheFile('план.pdf', bytes));
  await screen.findByText('9 MB');
  await pressControl('Send');
  await pressControl('Download план.pdf');

  expect(bytes.equals(await readFile(await waitUntil(findDownloadedPath)))).toBe(true);
});

test('a file over 100 MB is refused when it is picked', async () => {
  const file = await writeCacheFile('survey.mov', '');
  await truncate(file.path, MAX_ATTACHMENT_BYTES + 1);
  await openConversation();

  await pickFile(file);

  expect(await screen.findByText('survey.mov is larger than 100 MB.')).toBeOnTheScreen();
});

test('a photo that the picker converted gets the extension of its new format', async () => {
  const { uri } = await writeCacheFile('converted.jpg', 'image');
  launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ uri, fileName: 'IMG_0042.HEIC', mimeType: 'image/jpeg', width: 4, height: 3 }],
  });
  await openConversation();

  await pressControl('Attach');
  await pressControl('Attach a photo', 'menuitem');

  expect(await screen.findByLabelText('Remove IMG_0042.jpg')).toBeOnTheScreen();
});

test('a file that is sent offline arrives after a restart', async () => {
  const { jonas, href } = await openConversation();
  await quitApp();
  // Without an access token, the app opens no socket either.
  const fetchSpy = spyOnFetch().mockRejectedValue(new TypeError('Network request failed'));
  launchApp(href);
  await pickFile(await writeCacheFile('plan.txt', 'North gate'));
  await pressControl('Send');
  await findText('Pending');
  await quitApp();

  fetchSpy.mockRestore();
  launchApp();

  await expectRows(jonas, messageKind, [{ attachments: [{ name: 'plan.txt', size: 10 }] }]);
});
