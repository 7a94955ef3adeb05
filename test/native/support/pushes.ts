import { createId } from '@atrium/domain/engine/ids';

import { appHandlers, trayRequests } from './notifications.ts';

export function buildPush(taskId, reminderAt) {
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

export function addToTray(request) {
  trayRequests.set(request.identifier, request);
  return request;
}

/** Runs the app's background task, as the system does for a push without text. */
export function receiveDataPush(payload) {
  return appHandlers.runTask({ data: { notification: null, data: { dataString: JSON.stringify(payload) } } });
}
