import { z } from 'zod';

import { idField } from '../engine/fields.ts';
import { defineSignal } from '../engine/signal.ts';
import { PRESENCE, presenceField } from './rows.ts';

export const ACTIVITY_REPORT_INTERVAL_SECONDS = 45;

/** Browsers run the timers of a hidden tab once a minute, so the lease must outlast that. */
export const ACTIVITY_LEASE_SECONDS = 120;

export const MAX_SHOWN_TOPIC_COUNT = 20;
export const MAX_SHOWN_USER_COUNT = 500;

const activitySchema = z.object({
  tabId: idField,
  isForeground: z.boolean(),
  shownTopics: z.array(z.string().max(200)).max(MAX_SHOWN_TOPIC_COUNT),
  shownUserIds: z.array(idField).max(MAX_SHOWN_USER_COUNT),
});

export type Activity = z.infer<typeof activitySchema>;

/** From a browser tab or a phone's app to the server. It replaces that tab's previous report. */
export const activitySignal = defineSignal({
  name: 'presence.activity',
  module: PRESENCE,
  payload: activitySchema,
});

/** From the server: the presence, by user id, of people whom the device shows. */
export const presenceSignal = defineSignal({
  name: 'presence.changed',
  module: PRESENCE,
  payload: z.record(z.string(), presenceField),
});
