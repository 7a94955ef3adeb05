import { createId } from '@atrium/domain/engine/ids';
import { ANDROID_CHANNEL_IDS } from '@atrium/domain/notifications/push';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { Linking } from 'react-native';

import { createWorkspace, launchApp, pressControl, quitApp, signIn, signInByForm } from '../support/app.tsx';
import { IS_ANDROID } from '../support/device.ts';
import { spyOnFetch } from '../support/network.ts';
import { trayRequests } from '../support/notifications.ts';
import { addToTray, buildPush, receiveDataPush } from '../support/pushes.ts';

describe('a dismissal push', () => {
  function receiveDismissal(topics, badgeCount) {
    return receiveDataPush({ type: 'dismissal', topics, badgeCount });
  }

  test("removes the topic's notifications, also one that Android showed itself", async () => {
    const readId = createId();
    addToTray(buildPush(readId));
    addToTray({
      identifier: `expo-notifications://foreign_notifications?tag=task%2F${readId}%2F4108867200000&id=0`,
      content: { data: {} },
    });
    const unreadPush = addToTray(buildPush(createId()));

    await receiveDismissal([`task/${readId}`], 1);

    expect([...trayRequests.values()]).toEqual([unreadPush]);
  });

  test('sets the badge on iOS only', async () => {
    await receiveDismissal([], 3);

    expect(ExpoNotifications.setBadgeCountAsync.mock.calls.flat().includes(3)).toBe(!IS_ANDROID);
  });
});

describe('a tap opens the linked row', () => {
  let maya, response;

  beforeEach(async () => {
    ({ maya } = await createWorkspace());
    const taskId = await maya.createRow(taskCommands.create, { title: 'Order scanners' });
    response = { notification: { request: buildPush(taskId) } };
  });

  test('from a cold start', async () => {
    await signIn(maya);
    await screen.findByText('No conversations yet');
    await quitApp();
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(response);

    launchApp();

    expect(await screen.findByDisplayValue('Order scanners')).toBeOnTheScreen();
  });

  test('after signing in', async () => {
    ExpoNotifications.getLastNotificationResponse.mockReturnValueOnce(response);

    await signInByForm(maya);

    expect(await screen.findByDisplayValue('Order scanners')).toBeOnTheScreen();
  });

  test("in front of another screen's dialog", async () => {
    await signIn(maya);
    await pressControl('New');
    await screen.findByText('Start conversation');

    act(() => void ExpoNotifications.addNotificationResponseReceivedListener.mock.lastCall[0](response));

    await screen.findByDisplayValue('Order scanners');
    expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
  });
});

describe('registration', () => {
  let fetchSpy;

  function issueToken() {
    const address = `ExponentPushToken[${createId()}]`;
    ExpoNotifications.getExpoPushTokenAsync.mockResolvedValue({ type: 'expo', data: address });
    return address;
  }

  async function expectRegistration(address) {
    const findCallIndex = () => fetchSpy.mock.calls.findIndex(([, { body }]) => body?.includes(address));
    await waitFor(() => expect(findCallIndex()).not.toBe(-1));
    expect((await fetchSpy.mock.results[findCallIndex()].value).status).toBe(200);
  }

  beforeEach(async () => {
    const { maya } = await createWorkspace();
    fetchSpy = spyOnFetch();
    const address = issueToken();
    await signIn(maya);
    await expectRegistration(address);
  });

  test('is repeated when the device token changes', async () => {
    const [emitToken] = ExpoNotifications.addPushTokenListener.mock.lastCall;
    emitToken({ data: 'first' });
    const address = issueToken();

    emitToken({ data: 'second' });

    await expectRegistration(address);
  });

  if (IS_ANDROID) {
    test('creates every channel that the server can name', () => {
      const channelIds = ExpoNotifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);

      expect(new Set(channelIds)).toEqual(new Set(ANDROID_CHANNEL_IDS));
    });
  }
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
