import { eventKind } from '@atrium/domain/calendar/rows';
import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';

import { createWorkspace, pressControl, signIn, typeText } from './support/app.tsx';

test('a new event shows in the day view', async () => {
  const { maya } = await createWorkspace();
  await signIn(maya, '/calendar');
  await pressControl('Day', 'tab');
  await pressControl('Later');

  await pressControl('New event');
  await typeText('Title', 'Site visit');
  await pressControl('Create event');

  expect(await screen.findAllByRole('link', { name: /^Site visit/ })).not.toHaveLength(0);
  await waitFor(async () =>
    expect(await maya.api.fetchAllRows(eventKind)).toMatchObject([{ title: 'Site visit' }]),
  );
});

test('a reminder is scheduled with the operating system', async () => {
  const { maya } = await createWorkspace();
  const reminderAt = '2100-03-16T08:00:00.000Z';
  await maya.api.sendCommand(taskCommands.create, { id: createId(), title: 'Call back', reminderAt });

  await signIn(maya, '/tasks');

  await waitFor(() =>
    expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { content: { title: 'Call back' }, trigger: { type: 'date', date: new Date(reminderAt) } },
    ]),
  );
});
