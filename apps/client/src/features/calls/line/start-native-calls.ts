import { registerVoipToken, type VoipToken } from '@atrium/domain/calls/requests';
import { dialNumberField } from '@atrium/domain/calls/rows';
import { callDeclinedSignal, phoneWakingSignal } from '@atrium/domain/calls/signals';

import type { NativeCall, NativeCalls, NativeCallState } from '#ports/native-calls.ts';
import type { PhoneCall } from '#ports/phone.ts';

import { playTone } from '../tones/play-tone.ts';
import { type CallServices, connectIncomingCall, declineCall, placeCall } from './call-actions.ts';
import { useLineStore } from './line-store.ts';
import { findNativeCall, linkNativeCall } from './native-call.ts';
import { getNativeParty } from './native-party.ts';
import { requestInvite, waitForRegistration, wakeLine } from './wake-line.ts';

/** The person may have answered or declined before `call` arrived. */
function linkIncomingCall(services: CallServices, call: PhoneCall, nativeCall: NativeCall): void {
  function handleChoice({ phase }: NativeCallState): void {
    if (phase === 'ringing' || call.store.getState().phase !== 'incoming') return;

    unsubscribe();
    if (phase === 'started') void connectIncomingCall(services, call);
    else declineCall(services, call);
  }

  const unsubscribe = nativeCall.store.subscribe(handleChoice);
  linkNativeCall(call, nativeCall);
  handleChoice(nativeCall.store.getState());
}

async function ringWithoutPush(
  { client, ports }: CallServices,
  nativeCalls: NativeCalls,
  call: PhoneCall,
): Promise<void> {
  const party = await getNativeParty(client, call.store.getState().remoteNumber);
  const needsRinging = (): boolean => call.store.getState().phase === 'incoming' && !findNativeCall(call);
  if (!call.wakeKey || !needsRinging()) return;
  if (!nativeCalls.hasCall()) return nativeCalls.reportIncomingCall(party, call.wakeKey);

  // A meeting occupies the app's only native call.
  const stopTone = playTone(ports.audio, 'ringtone');
  const unsubscribe = call.store.subscribe(() => {
    if (needsRinging()) return;
    unsubscribe();
    stopTone();
  });
}

/** Pairs each push with its INVITE. Either can come first, or not at all. */
function watchIncomingCalls(services: CallServices, nativeCalls: NativeCalls): (() => void)[] {
  const { client } = services;
  const pushedKeys = new Set<string>();

  async function handleNativeCall(nativeCall: NativeCall, wakeKey: string): Promise<void> {
    const unsubscribe = client.onSignal(callDeclinedSignal, () => nativeCall.end('declinedElsewhere'));
    pushedKeys.add(wakeKey);
    const call = await wakeLine(client, wakeKey);
    pushedKeys.delete(wakeKey);
    unsubscribe();

    if (!call) nativeCall.end('unanswered');
    else if (findNativeCall(call)) nativeCall.end('answeredElsewhere');
    else linkIncomingCall(services, call, nativeCall);
  }

  return [
    nativeCalls.onIncomingCall((nativeCall, wakeKey) => void handleNativeCall(nativeCall, wakeKey)),
    useLineStore.subscribe(({ call }, previous) => {
      if (call === previous.call || !call?.wakeKey || pushedKeys.has(call.wakeKey)) return;
      ringWithoutPush(services, nativeCalls, call).catch(console.warn);
    }),
    client.onSignal(phoneWakingSignal, ({ wakeKey }) => {
      if (nativeCalls.isIgnoringPushes()) void requestInvite(client, wakeKey);
    }),
  ];
}

/** A failed registration is repeated with the next change of the line. */
function watchVoipToken({ client }: CallServices, nativeCalls: NativeCalls): (() => void)[] {
  let unsentToken: VoipToken | undefined;

  function sendToken(): void {
    const token = unsentToken;
    if (!token || !useLineStore.getState().line) return;

    unsentToken = undefined;
    client.api.sendRequest(registerVoipToken, token).catch(() => (unsentToken ??= token));
  }

  return [
    useLineStore.subscribe(sendToken),
    nativeCalls.onVoipToken((token) => {
      unsentToken = token;
      sendToken();
    }),
  ];
}

async function callFromHistory(services: CallServices, partyId: string): Promise<void> {
  // The history also lists meetings and withheld numbers.
  if (!dialNumberField.safeParse(partyId).success) return;

  await waitForRegistration();
  await placeCall(services, partyId);
}

/** Returns the functions that stop it. */
export function startNativeCalls(services: CallServices): (() => void)[] {
  const { nativeCalls } = services.ports;
  if (!nativeCalls) return [];

  return [
    ...watchIncomingCalls(services, nativeCalls),
    ...watchVoipToken(services, nativeCalls),
    nativeCalls.onCallRequest((partyId) => void callFromHistory(services, partyId)),
  ];
}
