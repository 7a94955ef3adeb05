import { canCallOutside } from '@atrium/domain/calls/numbers';
import { callDeclinedSignal } from '@atrium/domain/calls/signals';
import type { SyncClient } from '@atrium/sync/client';

import { pausePlayback } from '#platform/attachments/use-playback.ts';
import { showError } from '#platform/errors.ts';
import { requestTrack } from '#platform/media/capture.ts';
import type { CaptureKind } from '#ports/media.ts';
import type { CallState, PhoneCall } from '#ports/phone.ts';
import type { Ports } from '#ports/ports.ts';
import { showToast } from '#ui/toast.tsx';

import { playTone } from '../tones/play-tone.ts';
import { t } from '../translations.ts';
import { useLineStore } from './line-store.ts';

export interface CallServices {
  readonly client: SyncClient;
  readonly ports: Ports;
}

/** Plays the call's tones, and calls `handlePhase` with the current phase and each later one. */
export function followCall(
  { ports }: CallServices,
  call: PhoneCall,
  handlePhase: (state: CallState) => void,
): void {
  let stopTone: (() => void) | undefined;

  function enterPhase(state: CallState): void {
    stopTone?.();
    stopTone = undefined;
    if (state.phase === 'incoming') stopTone = playTone(ports.audio, 'ringtone');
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
  if (endReason === 'hungUp') return;

  const lacksRight = endReason === 'forbidden' && !canCallOutside(client.replica.viewer);
  showToast({ message: lacksRight ? t('outsideForbidden') : t(`end.${endReason}`, { detail: endDetail }) });
}

export function setSpeaker({ ports }: CallServices, isSpeakerOn: boolean): void {
  useLineStore.setState({ isSpeakerOn });
  ports.media.setSpeakerphone?.(isSpeakerOn).catch(showError);
}

function setCurrentCall(services: CallServices, call: PhoneCall): void {
  pausePlayback();
  useLineStore.setState({ call, isMinimised: false });

  followCall(services, call, (state) => {
    if (state.phase === 'calling' || state.phase === 'connecting') setSpeaker(services, false);
    if (state.phase !== 'ended') return;

    const { consultation } = useLineStore.getState();
    useLineStore.setState({ call: undefined, consultation: undefined, isHandingOver: false });
    consultation?.hangUp();
    // Ringtones and voice clips play through the loudspeaker.
    setSpeaker(services, true);
    reportCallEnd(services, state);
  });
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

  if (useLineStore.getState().call) {
    services.ports.media.releaseTrack(microphone);
    showToast({ message: t('callInProgress') });
    return false;
  }

  setCurrentCall(services, line.placeCall(number, microphone));
  return true;
}

export function receiveCall(services: CallServices, call: PhoneCall): void {
  if (useLineStore.getState().call) call.hangUp();
  else setCurrentCall(services, call);
}

export async function answerCall({ ports }: CallServices, call: PhoneCall): Promise<void> {
  const microphone = await requestTrack(ports, 'microphone');
  if (microphone) call.answer(microphone);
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

  if (kind === 'camera') call.setCamera(track);
  else call.setMicrophone(track);
}
