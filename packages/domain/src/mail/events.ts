import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

/** A message with a `text/calendar` part reached the inbox of `ownerId`. It can be raised again for one message. */
export const calendarPartReceived = defineEvent(
  'mail.calendarPartReceived',
  z.object({
    ownerId: idField,
    /** The From address in lower case. Nothing proves it. */
    senderAddress: z.string(),
    link: z.object({ kind: z.string(), id: idField }),
    calendarText: z.string(),
  }),
);
