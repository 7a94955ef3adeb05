import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField, timestampField } from '../engine/fields.ts';

/** Listeners can run out of order, so they read the current state with `selectDoNotDisturbUserIds`. */
export const doNotDisturbChanged = defineEvent('doNotDisturb.changed', z.object({ userId: idField }));

/** A screen in the foreground started to show `topic`. */
export const topicShown = defineEvent(
  'topic.shown',
  z.object({ userId: idField, topic: z.string(), shownAt: timestampField }),
);
