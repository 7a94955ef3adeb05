import { z } from 'zod';

import { type Alert, alertSchema } from './alert.ts';

/** Android does not show a notification whose channel the app has not created. */
export const ANDROID_CHANNEL_IDS = ['messages', 'missedCalls', 'mail', 'reminders', 'alerts'] as const;

type AndroidChannelId = (typeof ANDROID_CHANNEL_IDS)[number];

const CHANNEL_IDS_BY_KIND: Partial<Record<string, AndroidChannelId>> = {
  message: 'messages',
  call: 'missedCalls',
  mailMessage: 'mail',
};

export function getAndroidChannelId({ link, reminderAt }: Alert): AndroidChannelId {
  return reminderAt ? 'reminders' : (CHANNEL_IDS_BY_KIND[link.kind] ?? 'alerts');
}

/** The server posts to a subscription's endpoint, so only the browsers' own push services are accepted. */
const WEB_PUSH_ENDPOINT =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\/\S+$/;

export const pushTokenSchema = z.discriminatedUnion('service', [
  z.strictObject({
    service: z.literal('expo'),
    address: z.string().regex(/^Expo(nent)?PushToken\[[^\]]{1,100}\]$/, 'This is not an Expo push token.'),
    /** With `android`, a reminder is sent as a data message, which the app shows itself. */
    platform: z.enum(['android', 'ios']).optional(),
  }),
  z.strictObject({
    service: z.literal('web'),
    address: z.string().max(2000).regex(WEB_PUSH_ENDPOINT, "This browser's push service is not supported."),
    keys: z.strictObject({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
]);

export const pushConfigurationSchema = z.object({
  isExpoEnabled: z.boolean(),
  /** `null` when the server does not use Web Push. */
  vapidPublicKey: z.string().nullable(),
});

export const pushContentSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('alert'), alert: alertSchema }),
  z.object({ type: z.literal('dismissal'), topics: z.array(z.string()) }),
]);

export type PushToken = z.infer<typeof pushTokenSchema>;
export type PushConfiguration = z.infer<typeof pushConfigurationSchema>;
export type PushContent = z.infer<typeof pushContentSchema>;

export type PushPayload = PushContent & {
  /** The number of the user's topics with unread notifications. */
  readonly badgeCount: number;
};
