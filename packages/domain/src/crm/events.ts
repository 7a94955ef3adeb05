import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

export const ticketAssigned = defineEvent(
  'ticket.assigned',
  z.object({ ticketId: idField, assigneeId: idField, actorId: idField }),
);

export const ticketCommented = defineEvent('ticket.commented', z.object({ commentId: idField }));
