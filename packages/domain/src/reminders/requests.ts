import { z } from 'zod';

import { timestampField, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { NOTIFICATIONS } from '../notifications/rows.ts';

/** iOS keeps at most 64 scheduled notifications per app. */
export const MAX_DEVICE_REMINDER_COUNT = 60;

export const setDeviceReminders = defineRequest({
  name: 'reminder.setScheduled',
  summary: "Names the reminders that the caller's device shows by itself, so that the server skips it.",
  module: NOTIFICATIONS,
  input: z.strictObject({
    reminders: z
      .array(z.strictObject({ rowId: uncheckedId, at: timestampField }))
      .max(MAX_DEVICE_REMINDER_COUNT),
  }),
  output: z.object({}),
});
