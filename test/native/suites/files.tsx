import { fileKind } from '@atrium/domain/files/rows';
import { waitFor } from '@testing-library/react-native';

import { createWorkspace, pressControl, signIn, typeText } from './support/app.tsx';

test('a folder is created and shared', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, '/files');

  await pressControl('Add');
  await pressControl('New folder', 'menuitem');
  await typeText('Name', 'Contracts');
  await pressControl('Create');
  await pressControl('Actions for Contracts');
  await pressControl('Share', 'menuitem');
  await pressControl('Add a person');
  await pressControl(/Jonas Lind/);

  await waitFor(async () =>
    expect(await jonas.api.fetchAllRows(fileKind)).toMatchObject([{ name: 'Contracts' }]),
  );
});
