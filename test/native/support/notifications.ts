/** Stands in for expo-notifications, and keeps the system's schedule and tray. */
import { randomUUID } from 'node:crypto';

export const scheduledRequests = new Map();
export const trayRequests = new Map();

/** The app group's defaults on iOS, which the notification extension reads. */
export const appGroupValues = new Map();

/** What the app registers once, when its modules load. */
export const appHandlers = {};

export function resetNotifications() {
  for (const collection of [scheduledRequests, trayRequests, appGroupValues]) collection.clear();
}

async function scheduleNotificationAsync({ identifier = randomUUID(), ...request }) {
  const requests = request.trigger?.date ? scheduledRequests : trayRequests;
  requests.set(identifier, { identifier, ...request });
}

export const expoTaskManager = { defineTask: (_name, runTask) => Object.assign(appHandlers, { runTask }) };

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  scheduleNotificationAsync: jest.fn(scheduleNotificationAsync),
  cancelScheduledNotificationAsync: async (identifier) => void scheduledRequests.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...scheduledRequests.values()],
  getPresentedNotificationsAsync: async () => Array.from(trayRequests.values(), (request) => ({ request })),
  dismissNotificationAsync: async (identifier) => void trayRequests.delete(identifier),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ type: 'expo', data: `ExponentPushToken[${randomUUID()}]` })),
  getLastNotificationResponse: jest.fn(() => null),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: (handler) => Object.assign(appHandlers, handler),
  unregisterForNotificationsAsync: jest.fn(),
};
