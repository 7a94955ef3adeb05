import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { createId } from '@atrium/domain/engine/ids';
import { fireEvent, screen } from '@testing-library/react-native';

import { createWorkspace, findInList, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

test('a search hit opens its record', async () => {
  const { maya } = await createWorkspace();
  await maya.api.sendCommand(opportunityCommands.create, { id: createId(), title: 'Depot rollout' });
  await signIn(maya, '/chat');

  await pressControl('Search everything');
  fireEvent.changeText(await screen.findByPlaceholderText('Search everything'), 'depot');
  await findInList(() => screen.getByText('Depot rollout'));
  await pressControl(/Depot rollout/, 'link');

  expect(await screen.findByText('Change stage')).toBeOnTheScreen();
});

testRoute('/assistant', 'answers that the workspace has no model', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/assistant');

  await typeText('Question', 'Who called?');
  await pressControl('Send');

  expect(await screen.findByText(/no language model yet/)).toBeOnTheScreen();
});
