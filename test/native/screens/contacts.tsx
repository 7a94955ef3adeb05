import { contactCommands } from '@atrium/domain/contacts/commands';
import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { screen } from '@testing-library/react-native';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

testRoute('/contacts/[contactId]', 'creates a contact and makes it a favourite', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, '/contacts/new');

  await typeText('Name', 'Dana Reyes');
  await typeText('Phone', '+1 202 555 0142');
  await pressControl('Create contact');
  await pressControl('Add to favourites');

  expect(await screen.findByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  await expectRows(jonas, contactKind, [{ name: 'Dana Reyes', phone: '+1 202 555 0142' }]);
});

testRoute('/contacts', 'finds a colleague by filtering', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, '/contacts');

  await typeText('Filter the list', 'lind');
  await pressControl(/Jonas Lind/, 'link');

  expect(await screen.findByRole('button', { name: `Copy E-mail: ${jonas.email}` })).toBeOnTheScreen();
});

testRoute('/contacts/companies/[companyId]', 'creates a company', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/contacts/companies/new');

  await typeText('Name', 'North Freight');
  await pressControl('Create company');

  await expectRows(maya, companyKind, [{ name: 'North Freight' }]);
});

testRoute('/contacts/colleagues/[userId]', 'starts a chat', async () => {
  const { maya, jonas } = await createWorkspace();
  await signIn(maya, `/contacts/colleagues/${jonas.id}`);

  await pressControl('Chat');

  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
});

testRoute('/contacts/teams/[teamId]', 'opens a contact of the team', async () => {
  const { maya, administrator } = await createWorkspace();
  const teamId = await administrator.createRow(teamCommands.create, { name: 'Sales' });
  await maya.createRow(contactCommands.create, { name: 'Dana Reyes', teamId });
  await signIn(maya, `/contacts/teams/${teamId}`);

  await pressControl(/Dana Reyes/, 'link');

  expect(await screen.findByLabelText('Add to favourites')).toBeOnTheScreen();
});

testRoute('/contacts/duplicates', 'merges two contacts', async () => {
  const { maya } = await createWorkspace();
  const contact = { name: 'Dana Reyes', emails: [{ label: 'work', value: 'dana@north.example' }] };
  await maya.createRow(contactCommands.create, contact);
  await maya.createRow(contactCommands.create, contact);
  await signIn(maya, '/contacts/duplicates');

  await pressControl('Review and merge');
  await pressControl('Merge');

  await expectRows(maya, contactKind, [contact]);
});
