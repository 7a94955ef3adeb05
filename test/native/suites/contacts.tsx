import { contactKind } from '@atrium/domain/contacts/rows';
import { screen, waitFor } from '@testing-library/react-native';

import { createWorkspace, pressControl, signIn, typeText } from './support/app.tsx';

test('a contact is created and made a favourite', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, '/contacts/new');

  await typeText('Name', 'Dana Reyes');
  await typeText('Phone', '+1 202 555 0142');
  await pressControl('Create contact');
  await pressControl('Add to favourites');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await jonas.api.fetchAllRows(contactKind)).toMatchObject([
      { name: 'Dana Reyes', phone: '+1 202 555 0142' },
    ]),
  );
});

test('a colleague is found by filtering the list', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, '/contacts');

  await typeText('Filter the list', 'lind');
  await pressControl(/Jonas Lind/, 'link');

  expect(await screen.findByRole('button', { name: `Copy E-mail: ${jonas.email}` })).toBeOnTheScreen();
});
