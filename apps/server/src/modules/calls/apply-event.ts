import type { Attachment } from '@atrium/domain/attachments/attachment';
import { type Call, callKind } from '@atrium/domain/calls/rows';
import { deriveId } from '@atrium/domain/engine/ids';

import type { CallEvent } from '#ports/pbx';

export function getRecordId({ callId, userId }: CallEvent): string {
  return deriveId(callKind.name, callId, userId);
}

function createRecord(event: CallEvent): Call {
  return {
    id: getRecordId(event),
    userId: event.userId,
    direction: event.type === 'placed' ? 'out' : 'in',
    from: event.from,
    to: event.to,
    status: 'ringing',
    startedAt: event.at,
    answeredAt: null,
    durationSec: 0,
    forwardedTo: null,
    voicemail: null,
    heard: true,
  };
}

function applyEnd(call: Call, endedAt: string): Call {
  if (call.answeredAt === null) return call.direction === 'out' ? { ...call, status: 'ended' } : call;

  // A call that reconnected ends once for each of its channels.
  const elapsedSeconds = Math.round((Date.parse(endedAt) - Date.parse(call.answeredAt)) / 1000);
  return { ...call, status: 'ended', durationSec: Math.max(call.durationSec, elapsedSeconds) };
}

/** Returns the record after `event`. Applying an event again changes nothing. */
export function applyEvent(
  call: Call | undefined,
  event: CallEvent,
  voicemail?: Attachment,
): Call | undefined {
  if (!call) return event.type === 'placed' || event.type === 'received' ? createRecord(event) : undefined;

  const isRinging = call.status === 'ringing';
  const isIncomingRinging = isRinging && call.direction === 'in';

  switch (event.type) {
    case 'answered':
      // A transferrer who leaves while the target rings makes the call look missed until it is answered.
      return isRinging || (call.status === 'missed' && !call.forwardedTo)
        ? { ...call, status: 'active', answeredAt: event.at, heard: true }
        : call;
    case 'forwarded':
      return isIncomingRinging ? { ...call, status: 'ended', forwardedTo: event.to } : call;
    case 'missed':
      return isIncomingRinging
        ? { ...call, status: 'missed', forwardedTo: event.to || null, heard: false }
        : call;
    case 'voicemail':
      return voicemail && !call.voicemail ? { ...call, status: 'voicemail', voicemail, heard: false } : call;
    case 'ended':
      return call.voicemail ? call : applyEnd(call, event.at);
    default:
      return call;
  }
}
