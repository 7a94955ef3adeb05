import { createFolder } from '@atrium/domain/files/commands';
import { fileKind } from '@atrium/domain/files/rows';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

testRoute('/files', 'creates and shares a folder', async () => {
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

  await expectRows(jonas, fileKind, [{ name: 'Contracts' }]);
});

testRoute('/files/[fileId]', 'renames the item', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, `/files/${await maya.createRow(createFolder, { name: 'Contracts' })}`);

  await pressControl('Actions for Contracts');
  await pressControl('Rename', 'menuitem');
  await typeText('Name', 'Signed contracts');
  await pressControl('Rename');

  await expectRows(maya, fileKind, [{ name: 'Signed contracts' }]);
});
