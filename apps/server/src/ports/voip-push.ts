import type { VoipToken } from '@atrium/domain/calls/requests';

import type { PushResult } from './push.ts';

/** In the form that the phone's call module reads before JavaScript starts. */
export interface IncomingCallPush {
  readonly eventId: string;
  readonly serverCallId: string;
  readonly hasVideo: boolean;
  readonly caller: { readonly id: string; readonly displayName: string };
}

/** Never rejects, and is not retried: a late push would ring for a call that is over. */
export type VoipPushSender = (address: string, call: IncomingCallPush) => Promise<PushResult>;

/** A service without credentials is absent. */
export type VoipPush = Partial<Record<VoipToken['service'], VoipPushSender>>;
