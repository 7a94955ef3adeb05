import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

/** With a `successorId`, each module hands the user's work over to that colleague. */
export const userDisabled = defineEvent(
  'user.disabled',
  z.object({ userId: idField, successorId: idField.nullable() }),
);

export const userEnabled = defineEvent('user.enabled', z.object({ userId: idField }));

export const teamDeleted = defineEvent('team.deleted', z.object({ teamId: idField }));
