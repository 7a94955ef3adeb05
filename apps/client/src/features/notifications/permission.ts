import { create } from 'zustand';

import type { NotificationPermission, Notifications } from '#ports/notifications.ts';

/** `permission` is undefined until the system has answered. */
export const usePermissionStore = create<{ permission?: NotificationPermission }>(() => ({}));

export async function refreshPermission(notifications: Notifications): Promise<void> {
  usePermissionStore.setState({ permission: await notifications.getPermission() });
}

export async function requestPermission(notifications: Notifications): Promise<void> {
  usePermissionStore.setState({ permission: await notifications.requestPermission() });
}
