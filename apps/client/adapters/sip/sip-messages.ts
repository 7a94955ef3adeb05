import { C } from 'jssip';
import type { EndEvent } from 'jssip/lib/RTCSession';
import type { IncomingResponse } from 'jssip/lib/SIPMessage';

import type { CallState, EndReason } from '#ports/phone.ts';

const REASONS_BY_CAUSE: Readonly<Record<string, EndReason>> = {
  [C.causes.BYE]: 'hungUp',
  [C.causes.CANCELED]: 'hungUp',
  [C.causes.BUSY]: 'busy',
  [C.causes.REJECTED]: 'forbidden',
  [C.causes.NOT_FOUND]: 'unknownNumber',
  [C.causes.ADDRESS_INCOMPLETE]: 'unknownNumber',
  [C.causes.UNAVAILABLE]: 'unanswered',
  [C.causes.NO_ANSWER]: 'unanswered',
  [C.causes.REQUEST_TIMEOUT]: 'connectionLost',
  [C.causes.CONNECTION_ERROR]: 'connectionLost',
  [C.causes.RTP_TIMEOUT]: 'connectionLost',
};

/** RFC 3326. */
const COMPLETED_ELSEWHERE = /^SIP\s*;\s*cause=200\b/i;

export function describeEnd({ cause, message }: EndEvent): Pick<CallState, 'endReason' | 'endDetail'> {
  const isCancelled = cause === (C.causes.CANCELED as string);
  const reasonHeaders = (message as IncomingResponse | null)?.getHeaders('Reason') ?? [];
  if (isCancelled && reasonHeaders.some((header) => COMPLETED_ELSEWHERE.test(header))) {
    return { endReason: 'answeredElsewhere' };
  }

  return {
    endReason: REASONS_BY_CAUSE[cause] ?? 'failed',
    endDetail: (message as Partial<IncomingResponse> | null)?.reason_phrase ?? cause,
  };
}

/** Returns the phone number in a SIP URI or identity header, if it has one. */
export function findNumber(identity: string | undefined): string | undefined {
  return /sip:(\+?\d+)@/.exec(identity ?? '')?.[1];
}
