import { z } from 'zod';

import { defineRequest } from '../engine/request.ts';
import { CALLS, dialNumberField } from './rows.ts';

const sipAccountSchema = z.object({
  webSocketUrl: z.string(),
  uri: z.string(),
  password: z.string(),
  iceServers: z.array(
    z.object({ urls: z.string(), username: z.string().optional(), credential: z.string().optional() }),
  ),
  isVideoEnabled: z.boolean(),
});

const voipTokenSchema = z.strictObject({
  service: z.enum(['apns', 'fcm']),
  address: z.string().regex(/^[\w:-]{1,1000}$/),
});

export type SipAccount = z.infer<typeof sipAccountSchema>;
export type VoipToken = z.infer<typeof voipTokenSchema>;

export const openLine = defineRequest({
  name: 'line.open',
  summary:
    "Returns this session's SIP account, or null if the workspace has no PBX or the caller has no number.",
  module: CALLS,
  level: 'read',
  input: z.strictObject({}),
  output: z.object({ account: sipAccountSchema.nullable() }),
});

export const registerVoipToken = defineRequest({
  name: 'line.registerVoipToken',
  summary: 'Makes incoming calls wake this phone by a push.',
  module: CALLS,
  level: 'read',
  input: voipTokenSchema,
  output: z.object({}),
});

export const reportAwake = defineRequest({
  name: 'line.reportAwake',
  summary:
    'Tells the PBX that the phone has registered after a push, and returns whether the call still rings.',
  module: CALLS,
  level: 'read',
  input: z.strictObject({ wakeKey: z.string().regex(/^[\w.-]{1,150}$/) }),
  output: z.object({ isRinging: z.boolean() }),
});

export const addParticipant = defineRequest({
  name: 'call.addParticipant',
  summary: "Turns this session's call into a conference, and rings a number into it.",
  module: CALLS,
  level: 'read',
  input: z.strictObject({ number: dialNumberField }),
  output: z.object({}),
});
