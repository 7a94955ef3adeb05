import { createId } from '@atrium/domain/engine/ids';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { waitFor } from '@testing-library/react-native';
import * as ExpoNotifications from 'expo-notifications';

import { phoneNotifications } from '../../../apps/client/adapters/phone-notifications.ts';
import { createWorkspace, pressControl, signIn } from '../support/app.tsx';
import { IS_ANDROID, setAppState } from '../support/device.ts';
import { appGroupValues, appHandlers, scheduledRequests, trayRequests } from '../support/notifications.ts';
import { addToTray, buildPush, receiveDataPush } from '../support/pushes.ts';

const REMINDER_AT = '2100-03-16T08:00:00.000Z';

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

    const behaviors = await Promise.all(
      requests.map((request) => appHandlers.handleNotification({ request })),
    );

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

describe("a reminder's push to a closed app", () => {
  const payload = buildPush(createId(), REMINDER_AT).content.data;
  const reminderId = `${payload.alert.topic}/4108867200000`;

  /** On iOS the extension decides, so this reads what the app has stored for it. */
  async function isPushAudible() {
    if (!IS_ANDROID) return !appGroupValues.get('atrium.scheduledReminders').split('\n').includes(reminderId);

    await receiveDataPush(payload);
    return trayRequests.has(reminderId);
  }

  afterEach(() => jest.useRealTimers());

  test('sounds if the phone scheduled only another time', async () => {
    await phoneNotifications.setScheduledAlerts([
      { ...payload.alert, reminderAt: '2100-03-17T08:00:00.000Z' },
    ]);

    expect(await isPushAudible()).toBe(true);
  });

  test('is silent if the phone scheduled it', async () => {
    await phoneNotifications.setScheduledAlerts([payload.alert]);

    expect(await isPushAudible()).toBe(false);
  });

  test('is silent if the phone has shown it, and has updated its schedule since', async () => {
    await phoneNotifications.setScheduledAlerts([payload.alert]);
    jest.useFakeTimers({ now: Date.parse(REMINDER_AT) + 1 });
    scheduledRequests.clear();

    await phoneNotifications.setScheduledAlerts([]);

    expect(await isPushAudible()).toBe(false);
  });

  test('sounds if the phone cancelled it', async () => {
    await phoneNotifications.setScheduledAlerts([payload.alert]);

    await phoneNotifications.setScheduledAlerts([]);

    expect(await isPushAudible()).toBe(true);
  });

  test('sounds if the system refused to schedule it', async () => {
    ExpoNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));

    await expect(phoneNotifications.setScheduledAlerts([payload.alert])).rejects.toThrow('Too many alarms');

    expect(await isPushAudible()).toBe(true);
  });
});
