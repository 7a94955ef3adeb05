import { eventCommands } from '@atrium/domain/calendar/commands';
import { eventKind } from '@atrium/domain/calendar/rows';
import { screen } from '@testing-library/react-native';

import { createWorkspace, expectRows, pressControl, signIn, typeText } from '../support/app.tsx';
import { testRoute } from '../support/routes.ts';

testRoute('/calendar', 'creates an event', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/calendar');
  await pressControl('Day', 'tab');
  await pressControl('Later');

  await pressControl('New event');
  await typeText('Title', 'Site visit');
  await pressControl('Create event');

  expect(await screen.findAllByRole('link', { name: /^Site visit/ })).not.toHaveLength(0);
  await expectRows(maya, eventKind, [{ title: 'Site visit' }]);
});

testRoute('/calendar/[eventId]', 'accepts an invitation', async () => {
  const { maya, jonas } = await createWorkspace();
  const id = await jonas.createRow(eventCommands.create, {
    title: 'Review',
    start: '2100-03-16T08:00:00Z',
    end: '2100-03-16T09:00:00Z',
    timeZone: 'Europe/Berlin',
    rule: 'FREQ=WEEKLY',
    attendeeIds: [maya.id],
  });
  await signIn(maya, `/calendar/${id}`);

  await pressControl('Accept');

  await expectRows(jonas, eventKind, [{ responses: { [maya.id]: 'accepted' } }]);
});
