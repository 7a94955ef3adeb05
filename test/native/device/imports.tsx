import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { contactKind } from '@atrium/domain/contacts/rows';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { getTestRun } from '../../support/settings.ts';
import { createWorkspace, pressControl, signIn } from '../support/app.tsx';
import { spyOnFetch } from '../support/network.ts';

/** Expo's `fetch` reads `file:` URIs, and Node's does not. */
async function offerFile(name, content) {
  const path = join(getTestRun().scratchDirectory, name);
  const uri = `file://${path}`;
  const networkFetch = globalThis.fetch;

  await writeFile(path, content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri, name }] });
  spyOnFetch().mockImplementation(async (url, init) =>
    url === uri ? new Response(await readFile(path)) : networkFetch(url, init),
  );
}

test('a vCard from the document picker is imported', async () => {
  const { maya } = await createWorkspace();
  await offerFile(`${maya.id}.vcf`, 'BEGIN:VCARD\nVERSION:3.0\nFN:Ada Lind\nEND:VCARD\n');
  await signIn(maya, '/contacts');

  await pressControl('List actions');
  await pressControl('Import contacts', 'menuitem');
  await pressControl('Choose a file');
  await pressControl('Import 1 row');

  expect(await screen.findByLabelText('Created: 1')).toBeOnTheScreen();
  expect(await maya.api.fetchAllRows(contactKind)).toMatchObject([{ name: 'Ada Lind' }]);
});
