import { z } from 'zod';

import { defineSignal } from '../engine/signal.ts';
import { alertSchema } from './alert.ts';
import { NOTIFICATIONS } from './rows.ts';

export const alertSignal = defineSignal({
  name: 'notification.alert',
  module: NOTIFICATIONS,
  /** `system` is for a device that is in the background and has no push token. */
  payload: z.object({ alert: alertSchema, display: z.enum(['app', 'system']) }),
});

export const dismissalSignal = defineSignal({
  name: 'notification.dismissal',
  module: NOTIFICATIONS,
  payload: z.object({ topics: z.array(z.string()), badgeCount: z.int() }),
});
