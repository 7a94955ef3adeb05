import { z } from 'zod';

import { restrictToUsers } from '../engine/access.ts';
import { idField } from '../engine/fields.ts';
import { defineKind } from '../engine/kind.ts';

export const PRESENCE = 'presence';

export const presenceField = z.enum(['available', 'busy', 'away', 'doNotDisturb']);

export type Presence = z.infer<typeof presenceField>;

export const DEFAULT_PRESENCE: Presence = 'available';

/** The presence that a user chose. Its id is the user's. */
export const presenceChoiceKind = defineKind({
  name: 'presenceChoice',
  collection: 'presenceChoices',
  module: PRESENCE,
  schema: z.object({ id: idField, presence: presenceField }),
  keyTypes: ['user'],
  getAccess: ({ id }) => restrictToUsers(id),
});
