import { createId } from '@atrium/domain/engine/ids';
import { ANDROID_CHANNEL_IDS } from '@atrium/domain/notifications/push';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { createWorkspace, launchApp, pressControl, quitApp, signIn, signInByForm } from '../support/app.tsx';
import { IS_ANDROID, setAppState } from '../support/device.ts';
import { scheduledRequests, trayRequests } from '../support/notifications.ts';

const REMINDER_AT = '2100-03-16T08:00:00.000Z';

const [, runDismissalTask] = defineTask.mock.calls.find(([name]) => name === 'dismiss-alerts');
const [{ handleNotification }] = ExpoNotifications.setNotificationHandler.mock.lastCall;

beforeEach(() => {
  scheduledRequests.clear();
  trayRequests.clear();
});

function buildPush(taskId, reminderAt) {
  const alert = {
    link: { kind: 'task', id: taskId },
    topic: `task/${taskId}`,
    title: 'Task',
    text: 'Due',
    reminderAt,
  };
  return {
    identifier: createId(),
    trigger: { type: 'push' },
    content: { data: { type: 'alert', alert, badgeCount: 1 } },
  };
}

function addToTray(request) {
  trayRequests.set(request.identifier, request);
  return request;
}

describe('a dismissal push', () => {
  function receiveDismissal(topics, badgeCount) {
    const dataString = JSON.stringify({ type: 'dismissal', topics, badgeCount });
    return runDismissalTask({ data: { notification: null, data: { dataString } } });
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
    ExpoNotifications.setBadgeCountAsync.mockClear();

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

describe('a reminder', () => {
  let maya, taskId;

  function expectSchedule(expectedRequests) {
    return waitFor(() => expect([...scheduledRequests.values()]).toMatchObject(expectedRequests));
  }

  beforeEach(async () => {
    ({ maya } = await createWorkspace());
    taskId = await maya.createRow(taskCommands.create, { title: 'Call back', reminderAt: REMINDER_AT });
    await signIn(maya, '/tasks');
    await expectSchedule([{ content: { title: 'Call back' } }]);
  });

  test('keeps the identifier of its push when it is renamed', async () => {
    await maya.sendCommand(taskCommands.update, { id: taskId, title: 'Call Dana' });

    await expectSchedule([
      {
        identifier: `task/${taskId}/4108867200000`,
        content: { title: 'Call Dana' },
        trigger: { date: new Date(REMINDER_AT), channelId: 'reminders' },
      },
    ]);
  });

  test('is cancelled when its task is done', async () => {
    await pressControl('Done: Call back', 'checkbox');

    await expectSchedule([]);
  });

  test("is shown from the schedule, and not again from the server's push", async () => {
    const requests = [...scheduledRequests.values(), buildPush(taskId, REMINDER_AT)];

    const behaviors = await Promise.all(requests.map((request) => handleNotification({ request })));

    expect(behaviors).toMatchObject([{ shouldShowBanner: true }, { shouldShowBanner: false }]);
  });

  test('stays in the tray when the app connects, unlike a push that was read elsewhere', async () => {
    const [reminder] = Array.from(scheduledRequests.values(), addToTray);
    addToTray(buildPush(createId()));

    setAppState('background');
    setAppState('active');

    await waitFor(() => expect([...trayRequests.values()]).toEqual([reminder]));
  });

  test('leaves the tray when its task is opened', async () => {
    scheduledRequests.forEach(addToTray);

    await pressControl(/Call back/, 'link');

    await waitFor(() => expect(trayRequests.size).toBe(0));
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
    fetchSpy = jest.spyOn(globalThis, 'fetch');
    const address = issueToken();
    await signIn(maya);
    await expectRegistration(address);
  });

  afterEach(() => fetchSpy.mockRestore());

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
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  ExpoNotifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  await signIn(maya, '/settings');

  await pressControl('Open Settings');

  expect(screen.getByText(/Incoming calls may be missed/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
