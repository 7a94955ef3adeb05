import { randomUUID } from 'node:crypto';

import { listUserNumbers } from '@atrium/domain/calls/numbers';
import type { ForwardRule } from '@atrium/domain/calls/rows';
import type { CallEvent, PbxUser } from '@atrium/server/ports/pbx';

import type { Leg } from './leg.ts';
import { type RingContext, ringDevices } from './ring-devices.ts';
import { RELAY_HOST } from './sip-message.ts';
import { startRecording } from './voicemail.ts';

const ECHO_NUMBER = '600';

export interface RelayContext extends RingContext {
  readonly ringSeconds: number;
  readonly calls: Set<RelayCall>;
  readonly recordings: Map<string, Buffer>;
  readonly listUsers: () => readonly PbxUser[];
  readonly logEvent: (event: Omit<CallEvent, 'id' | 'at'>) => void;
}

interface Party {
  readonly leg: Leg;
  readonly number: string;
  /** The call under which the party's user is logged. It differs from the current one after a transfer. */
  readonly callId: string;
}

/** Routes one call by the same rules as deploy/asterisk/extensions.conf. */
export class RelayCall {
  private readonly id = randomUUID();
  private readonly visitedUserIds = new Set<string>();
  private caller: Party;
  private callee: Party | undefined;
  /** Stops the ringing or the recording, and logs the outcome for the person called. */
  private finishUnanswered: (() => void) | undefined;

  constructor(
    private readonly context: RelayContext,
    leg: Leg,
    from: string,
    private isTransfer: boolean,
    /** In a direct transfer, the number of the party who is being transferred. */
    private readonly heldNumber?: string,
  ) {
    this.caller = { leg, number: from, callId: this.id };
    this.visitedUserIds.add(leg.device.userId);
    leg.onEnd = () => this.endCall();
    context.calls.add(this);
  }

  dialNumber(number: string): void {
    this.logEvent('placed', this.caller.leg.device.userId, number);
    this.routeTo(number);
  }

  hasLeg(leg: Leg | undefined): boolean {
    return this.listParties().some((party) => party.leg === leg);
  }

  findPeer(leg: Leg | undefined): Party | undefined {
    return this.listParties().find((party) => party.leg !== leg);
  }

  /** Makes the party opposite `transferrer` the caller of `consultation`. Returns false if there is none. */
  transferPeer(transferrer: Leg, consultation: RelayCall): boolean {
    const peer = this.findPeer(transferrer);
    if (!peer) return false;

    this.context.calls.delete(this);
    for (const party of [...this.listParties(), consultation.caller]) {
      if (party !== peer) party.leg.onEnd = () => this.logEnd(party);
    }

    peer.leg.onEnd = () => consultation.endCall();
    peer.leg.audio.onSamples = consultation.caller.leg.audio.onSamples;
    consultation.caller = peer;
    consultation.bridgeParties();
    return true;
  }

  private routeTo(number: string): void {
    const user = this.context.listUsers().find((candidate) => listUserNumbers(candidate).includes(number));

    if (user) return this.callUser(user, number);
    if (number !== ECHO_NUMBER) {
      return this.endCall('501 The development relay reaches only colleagues and 600');
    }

    const { audio, device } = this.caller.leg;
    audio.onSamples = (samples) => this.caller.leg.audio.sendSamples(samples);
    this.logEvent('answered', device.userId);
    this.answerCaller();
  }

  private callUser(user: PbxUser, number: string): void {
    this.visitedUserIds.add(user.id);
    this.logEvent('received', user.id, number);
    if (this.forwardCall(user, 'always')) return;

    const devices = this.context.listDevices(user.id);
    const isBusy =
      devices.some(({ legs }) => legs.size > 0) ||
      user.allowedCallers?.includes(this.caller.number) === false;
    const isReachable = devices.length > 0 || user.accounts.some((account) => account.isWokenByPush);

    if (isBusy && this.isTransfer) {
      if (this.heldNumber === undefined) this.logEvent('missed', user.id);
      else this.logEvent('forwarded', user.id, this.caller.number);
      this.endCall('486 Busy Here');
    } else if (isBusy || !isReachable) {
      this.handleUnanswered(user, isBusy ? 'busy' : 'noAnswer');
    } else {
      this.ringUser(user, number);
    }
  }

  private ringUser(user: PbxUser, number: string): void {
    const stopDevices = ringDevices(this.context, user, this.heldNumber ?? this.caller.number, {
      onDecline: () => abandonRinging('busy'),
      onAnswer: (leg) => {
        stopRinging(leg);
        this.connectCallee({ leg, number, callId: this.id });
      },
    });
    const stopRinging = (answeredLeg?: Leg): void => {
      clearTimeout(timer);
      this.finishUnanswered = undefined;
      stopDevices(answeredLeg);
    };
    const abandonRinging = (mode: ForwardRule['mode']): void => {
      stopRinging();
      this.handleUnanswered(user, mode);
    };
    const timer = setTimeout(() => abandonRinging('noAnswer'), this.context.ringSeconds * 1000);

    this.finishUnanswered = () => {
      stopRinging();
      this.logEvent('missed', user.id);
    };
    this.isTransfer = false;
    this.caller.leg.sendResponse('180 Ringing');
  }

  private connectCallee(callee: Party): void {
    this.callee = callee;
    callee.leg.onEnd = () => this.endCall();
    for (const { leg } of this.listParties()) this.logEvent('answered', leg.device.userId);
    this.bridgeParties();
    this.answerCaller();
  }

  private bridgeParties(): void {
    const { caller, callee } = this;
    if (!callee) return;

    for (const [party, peer] of [
      [caller, callee],
      [callee, caller],
    ] as const) {
      party.leg.audio.onSamples = (samples) => peer.leg.audio.sendSamples(samples);
      if (caller.callId !== callee.callId) {
        party.leg.sendRequest('UPDATE', { 'P-Asserted-Identity': `<sip:${peer.number}@${RELAY_HOST}>` });
      }
    }
  }

  private forwardCall({ id, forwardRule }: PbxUser, mode: ForwardRule['mode']): boolean {
    if (forwardRule?.mode !== mode) return false;

    const visitedUsers = this.context.listUsers().filter((user) => this.visitedUserIds.has(user.id));
    if (visitedUsers.flatMap(listUserNumbers).includes(forwardRule.target)) return false;

    this.logEvent(mode === 'always' ? 'forwarded' : 'missed', id, forwardRule.target);
    this.routeTo(forwardRule.target);
    return true;
  }

  private handleUnanswered(user: PbxUser, mode: ForwardRule['mode']): void {
    if (this.forwardCall(user, mode)) return;

    const getRecording = startRecording(this.caller.leg.audio);
    this.finishUnanswered = () => {
      this.context.recordings.set(this.id, getRecording());
      this.logEvent('voicemail', user.id);
      this.logEvent('missed', user.id);
    };
    this.answerCaller();
  }

  private answerCaller(): void {
    this.caller.leg
      .answerDevice()
      .catch(() => this.endCall('488 The development relay could not set up audio'));
  }

  private endCall(refusalStatus?: string): void {
    if (!this.context.calls.delete(this)) return;

    this.finishUnanswered?.();
    for (const party of this.listParties()) {
      party.leg.hangUp(refusalStatus);
      this.logEnd(party);
    }
  }

  private listParties(): Party[] {
    return this.callee ? [this.caller, this.callee] : [this.caller];
  }

  private logEvent(type: CallEvent['type'], userId: string, to = ''): void {
    const from = type === 'placed' ? this.caller.number : (this.heldNumber ?? this.caller.number);
    this.context.logEvent({ type, callId: this.id, userId, from, to });
  }

  private logEnd({ leg, callId }: Party): void {
    this.context.logEvent({ type: 'ended', callId, userId: leg.device.userId, from: '', to: '' });
  }
}
