import { canCallOutside } from '@atrium/domain/calls/numbers';
import { callDeclinedSignal } from '@atrium/domain/calls/signals';
import type { SyncClient } from '@atrium/sync/client';

import { pausePlayback } from '#platform/attachments/use-playback.ts';
import { requestTrack } from '#platform/media/capture.ts';
import type { CaptureKind } from '#ports/media.ts';
import type { CallState, PhoneCall } from '#ports/phone.ts';
import type { Ports } from '#ports/ports.ts';
import { showToast } from '#ui/toast.tsx';

import { playTone } from '../tones/play-tone.ts';
import { t } from '../translations.ts';
import { useLineStore } from './line-store.ts';
import { findNativeCall, linkNativeCall } from './native-call.ts';
import { getNativeParty } from './native-party.ts';

export interface CallServices {
  readonly client: SyncClient;
  readonly ports: Ports;
}

/** Plays the call's tones, and calls `handlePhase` with the current phase and each later one. */
export function watchCallPhases(
  { ports }: CallServices,
  call: PhoneCall,
  handlePhase: (state: CallState) => void,
): void {
  let stopTone: (() => void) | undefined;

  function enterPhase(state: CallState): void {
    stopTone?.();
    stopTone = undefined;
    if (state.phase === 'incoming' && !ports.nativeCalls) stopTone = playTone(ports.audio, 'ringtone');
    if (state.phase === 'ringing') stopTone = playTone(ports.audio, 'ringback');
    handlePhase(state);
  }

  call.store.subscribe((state, previous) => state.phase !== previous.phase && enterPhase(state));
  enterPhase(call.store.getState());
}

export function reportCallEnd(
  { client }: CallServices,
  { endReason = 'hungUp', endDetail = '' }: CallState,
): void {
  if (endReason === 'hungUp' || endReason === 'answeredElsewhere') return;

  const lacksPermission = endReason === 'forbidden' && !canCallOutside(client.replica.viewer);
  showToast({
    message: lacksPermission ? t('outsideForbidden') : t(`end.${endReason}`, { detail: endDetail }),
  });
}

function setCurrentCall(services: CallServices, call: PhoneCall): void {
  pausePlayback();
  useLineStore.setState({ call, isMinimised: false });

  watchCallPhases(services, call, (state) => {
    if (state.phase !== 'ended') return;

    const { consultation } = useLineStore.getState();
    useLineStore.setState({ call: undefined, consultation: undefined, isCompletingTransfer: false });
    consultation?.hangUp();
    reportCallEnd(services, state);
  });
}

/** A phone starts the audio session only for a native call, so a refusal by the system ends `call`. */
async function startNativeCall({ client, ports }: CallServices, call: PhoneCall): Promise<void> {
  if (!ports.nativeCalls) return;

  try {
    const party = await getNativeParty(client, call.store.getState().remoteNumber);
    linkNativeCall(call, await ports.nativeCalls.startCall(party, { hasVideo: false }));
  } catch {
    call.hangUp();
    showToast({ message: t('refusedBySystem') });
  }
}

/** Resolves to whether the call was started. If not, it has shown the reason. */
export async function placeCall(services: CallServices, number: string): Promise<boolean> {
  const { line, status: lineStatus } = useLineStore.getState();
  const status = services.client.status.connection === 'offline' ? 'offline' : lineStatus;
  if (!line || status !== 'registered') {
    showToast({ message: t(`line.${status}`) });
    return false;
  }

  const microphone = await requestTrack(services.ports, 'microphone');
  if (!microphone) return false;

  if (useLineStore.getState().call || services.ports.nativeCalls?.hasCall()) {
    services.ports.media.releaseTrack(microphone);
    showToast({ message: t(useLineStore.getState().call ? 'callInProgress' : 'meetingInProgress') });
    return false;
  }

  const call = line.placeCall(number, microphone);
  setCurrentCall(services, call);
  void startNativeCall(services, call);
  return true;
}

export function receiveCall(services: CallServices, call: PhoneCall): void {
  if (useLineStore.getState().call) call.hangUp();
  else setCurrentCall(services, call);
}

export async function connectIncomingCall(services: CallServices, call: PhoneCall): Promise<void> {
  const microphone = await requestTrack(services.ports, 'microphone');
  const nativeCall = findNativeCall(call);
  if (!microphone) return nativeCall?.end('failed');

  call.answer(microphone);
  useLineStore.setState({ isMinimised: false });
  if (!nativeCall && call.store.getState().phase !== 'ended') await startNativeCall(services, call);
}

/** A call that rings natively is answered through the system, which then leads to `connectIncomingCall`. */
export function answerCall(services: CallServices, call: PhoneCall): void {
  const nativeCall = findNativeCall(call);
  if (nativeCall) nativeCall.answer();
  else void connectIncomingCall(services, call);
}

export function declineCall({ client }: CallServices, call: PhoneCall): void {
  client.sendSignal(callDeclinedSignal, { userId: client.replica.viewer.userId });
  call.hangUp();
}

/** Starts sending from the chosen device, in place of any current one. */
export async function startInput({ ports }: CallServices, call: PhoneCall, kind: CaptureKind): Promise<void> {
  if (kind === 'camera' && !useLineStore.getState().isVideoEnabled) {
    return showToast({ message: t('videoDisabled') });
  }

  const track = await requestTrack(ports, kind);
  if (!track) return;

  if (kind === 'microphone') return call.setMicrophone(track);

  call.setCamera(track);
  if (ports.nativeCalls?.audioRoute.getState() === 'earpiece') ports.nativeCalls.setSpeaker(true);
}
