import { z } from 'zod';

import { getUserKey } from '../engine/access.ts';
import { idField } from '../engine/fields.ts';
import { defineSignal } from '../engine/signal.ts';
import { CALLS } from './rows.ts';

/** The PBX connected, or its settings changed. Devices request their account again. */
export const pbxChangedSignal = defineSignal({ name: 'pbx.changed', module: CALLS, payload: z.object({}) });

/** Accompanies the push for a call, for a phone that is in a meeting and discards that push. */
export const phoneWakingSignal = defineSignal({
  name: 'line.waking',
  module: CALLS,
  payload: z.object({ wakeKey: z.string() }),
});

/** Stops the ringing on the user's other devices, which the PBX would continue. */
export const callDeclinedSignal = defineSignal({
  name: 'call.declined',
  module: CALLS,
  payload: z.object({ userId: idField }),
  getRelayKey: ({ userId }) => getUserKey(userId),
  relayLevel: 'read',
});

const inviteOutcomeField = z.enum(['joined', 'busy', 'unanswered']);

export type InviteOutcome = z.infer<typeof inviteOutcomeField>;

/** The result of `call.addParticipant`. */
export const inviteSettledSignal = defineSignal({
  name: 'call.inviteSettled',
  module: CALLS,
  payload: z.object({ number: z.string(), outcome: inviteOutcomeField }),
});
