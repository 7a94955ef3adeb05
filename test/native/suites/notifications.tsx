import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { screen, waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { createWorkspace, pressControl, signIn } from './support/app.tsx';

function buildNotification(identifier, link) {
  const alert = { link, topic: `${link.kind}/${link.id}`, title: 'Reminder', text: 'Due today' };
  return { request: { identifier, content: { data: { type: 'alert', alert, badgeCount: 1 } } } };
}

test("a dismissal push removes the topic's notifications, also one that Android showed itself", async () => {
  const [readLink, unreadLink] = [createId(), createId()].map((id) => ({ kind: 'task', id }));
  const androidIdentifier = `expo-notifications://foreign_notifications?tag=task%2F${readLink.id}&id=0`;
  ExpoNotifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    buildNotification('read', readLink),
    buildNotification('unread', unreadLink),
    { request: { identifier: androidIdentifier, content: { data: {} } } },
  ]);
  const [[, runTask]] = defineTask.mock.calls;

  const payload = { type: 'dismissal', topics: [`task/${readLink.id}`], badgeCount: 1 };
  await runTask({ data: { notification: null, data: { dataString: JSON.stringify(payload) } } });

  expect(ExpoNotifications.dismissNotificationAsync.mock.calls).toEqual([['read'], [androidIdentifier]]);
});

test('the tap that launched the app opens the linked row', async () => {
  const { maya } = await createWorkspace();
  const link = { kind: 'task', id: createId() };
  await maya.api.sendCommand(taskCommands.create, { id: link.id, title: 'Order scanners' });
  ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification('tapped', link),
  });

  await signIn(maya);

  expect(await screen.findByDisplayValue('Order scanners')).toBeOnTheScreen();
});

test("a denied permission leads from Settings to the system's settings", async () => {
  const { maya } = await createWorkspace();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ExpoNotifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await signIn(maya, '/settings');

  await pressControl('Open Settings');

  expect(screen.getByText(/Incoming calls may be missed/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('signing in registers the Expo push token', async () => {
  const { maya } = await createWorkspace();
  const { mock } = jest.spyOn(globalThis, 'fetch');

  await signIn(maya);

  const findCallIndex = () => mock.calls.findIndex(([url]) => url.endsWith('/pushToken.register'));
  await waitFor(() => expect(findCallIndex()).not.toBe(-1));
  expect((await mock.results[findCallIndex()].value).status).toBe(200);
});
