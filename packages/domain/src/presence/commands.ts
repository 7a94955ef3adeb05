import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { raiseEvent, upsertRow } from '../engine/writes.ts';
import { doNotDisturbChanged } from './events.ts';
import { PRESENCE, presenceChoiceKind, presenceField } from './rows.ts';

export const setPresence = defineCommand({
  name: 'presence.set',
  summary: "Sets the caller's presence on all their devices.",
  module: PRESENCE,
  input: z.strictObject({ presence: presenceField }),
  getBatchKey: (_input, userId) => userId,
  apply: ({ input: { presence }, rows, viewer: { userId } }) => {
    const wasDoNotDisturb = rows.find(presenceChoiceKind, userId)?.presence === 'doNotDisturb';
    const isDoNotDisturb = presence === 'doNotDisturb';

    return [
      upsertRow(presenceChoiceKind, { id: userId, presence }),
      ...(wasDoNotDisturb === isDoNotDisturb ? [] : [raiseEvent(doNotDisturbChanged, { userId })]),
    ];
  },
});
