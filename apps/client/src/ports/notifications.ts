import type { Alert } from '@atrium/domain/notifications/alert';
import type { PushConfiguration, PushToken } from '@atrium/domain/notifications/push';

/** Browsers support notifications only on HTTPS origins and on localhost. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export type ScheduledAlert = Required<Alert>;

/** `isScheduled` is true for a reminder that the device showed by itself. */
export type DismissalFilter = (alert: { topic: string; isScheduled: boolean }) => boolean;

/** The notifications that the system shows outside the app, and the count on the app's icon. */
export interface Notifications {
  /** Browsers show their prompt only in response to a click. */
  readonly requiresGesture: boolean;
  /** Absent in browsers, whose settings a page cannot open. */
  readonly openSystemSettings?: () => Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to `undefined` if this device cannot use any of the configured services. */
  getPushToken(configuration: PushConfiguration): Promise<PushToken | undefined>;
  /** Absent in browsers, which report a new subscription only to the service worker. */
  readonly onPushTokenChange?: (listener: () => void) => () => void;
  /** Stops pushes on the device's side, for a sign-out that has not reached the server. */
  deletePushToken(): Promise<void>;
  showAlert(alert: Alert): Promise<void>;
  /** Replaces the alerts that the system shows later, also offline and with the app closed. Absent in browsers. */
  readonly setScheduledAlerts?: (alerts: readonly ScheduledAlert[]) => Promise<void>;
  /** Whether the system shows this reminder by itself, or has shown it. Absent in browsers. */
  readonly isScheduled?: (alert: Alert) => boolean;
  dismissAlerts(shouldDismiss: DismissalFilter): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the tap that launched the app. */
  onAlertOpened(handleAlert: (alert: Alert) => void): () => void;
}
