import type { Alert } from '@atrium/domain/notifications/alert';
import { type PushContent, pushContentSchema } from '@atrium/domain/notifications/push';
import type { NotificationContentInput, NotificationRequest } from 'expo-notifications';

/** Its data has the shape of a push's, so one handler opens both. */
export function buildContent(alert: Alert): NotificationContentInput {
  return {
    title: alert.title,
    body: alert.text,
    sound: true,
    data: { type: 'alert', alert } satisfies PushContent,
  };
}

export function findAlert(request: NotificationRequest): Alert | undefined {
  const { data: content } = pushContentSchema.safeParse(request.content.data);
  return content?.type === 'alert' ? content.alert : undefined;
}
