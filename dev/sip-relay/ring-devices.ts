import { randomUUID } from 'node:crypto';

import type { PbxUser, WakeRequest } from '@atrium/server/ports/pbx';
import { once } from 'es-toolkit';

import { type Device, Leg } from './leg.ts';
import type { SipHeaders } from './sip-message.ts';

const ANSWERED_ELSEWHERE_HEADERS = { Reason: 'SIP;cause=200;text="Call completed elsewhere"' };

export interface RingContext {
  /** By wake key: rings a pushed phone once it reports that it is awake. */
  readonly wakeHandlers: Map<string, () => void>;
  readonly requestWake: (request: WakeRequest) => void;
  readonly listDevices: (userId: string) => Device[];
}

interface RingListeners {
  readonly onAnswer: (leg: Leg) => void;
  readonly onDecline: () => void;
}

/** Rings every device of `user`, and returns the function that stops all but the answered one. */
export function ringDevices(
  context: RingContext,
  user: PbxUser,
  from: string,
  listeners: RingListeners,
): (answeredLeg?: Leg) => void {
  const legs: Leg[] = [];
  const wakeKeys: string[] = [];

  function ringAccount(accountName: string, headers: SipHeaders): void {
    for (const device of context.listDevices(user.id)) {
      if (device.accountName !== accountName) continue;

      const leg = new Leg(device, from);
      leg.onEnd = listeners.onDecline;
      leg.onAnswer = () => listeners.onAnswer(leg);
      leg.ringDevice(headers).catch(() => leg.hangUp());
      legs.push(leg);
    }
  }

  function wakeAccount(accountName: string): void {
    const wakeKey = randomUUID();
    const handleAwake = once(() => ringAccount(accountName, { 'X-Atrium-Wake-Key': wakeKey }));
    wakeKeys.push(wakeKey);
    context.wakeHandlers.set(wakeKey, handleAwake);
    context.requestWake({ wakeKey, accountName, from });
  }

  for (const { name, isWokenByPush } of user.accounts) {
    if (isWokenByPush) wakeAccount(name);
    else ringAccount(name, {});
  }

  return (answeredLeg) => {
    const cancelHeaders = answeredLeg && ANSWERED_ELSEWHERE_HEADERS;
    for (const wakeKey of wakeKeys) context.wakeHandlers.delete(wakeKey);
    for (const leg of legs) if (leg !== answeredLeg) leg.hangUp(undefined, cancelHeaders);
  };
}
