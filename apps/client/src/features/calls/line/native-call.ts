import type { NativeCall, NativeEndReason } from '#ports/native-calls.ts';
import type { CallState, PhoneCall } from '#ports/phone.ts';

import { useLineStore } from './line-store.ts';

const nativeCallsByCall = new WeakMap<PhoneCall, NativeCall>();

export function findNativeCall(call: PhoneCall): NativeCall | undefined {
  return nativeCallsByCall.get(call);
}

/** The system's call history lists an `unanswered` incoming call as missed. */
function getNativeEndReason({ endReason, answeredAtMs }: CallState): NativeEndReason {
  if (endReason === 'answeredElsewhere') return endReason;
  return answeredAtMs === undefined ? 'unanswered' : 'remoteEnded';
}

/** Synchronises `call` and `nativeCall` in both directions, until either ends. */
export function linkNativeCall(call: PhoneCall, nativeCall: NativeCall): void {
  function reportState(state: CallState, previous: CallState): void {
    if (state.phase === 'ended') return nativeCall.end(getNativeEndReason(state));

    nativeCall.setMuted(state.isMuted);
    if (state.phase === 'active') nativeCall.reportConnected();
    if (previous.isHeld && !state.isHeld) nativeCall.resume();
    if (state.localVideo !== previous.localVideo) nativeCall.reportVideo(state.localVideo !== undefined);
  }

  nativeCallsByCall.set(call, nativeCall);
  if (nativeCall.store.getState().isMuted) call.setMuted(true);
  reportState(call.store.getState(), call.store.getState());

  call.store.subscribe(reportState);
  nativeCall.store.subscribe((state, previous) => {
    if (state.phase === 'ended') return call.hangUp();

    if (state.isMuted !== previous.isMuted) {
      call.setMuted(state.isMuted);
      useLineStore.getState().consultation?.setMuted(state.isMuted);
    }
    if (state.isHeld !== previous.isHeld) call.setHeld(state.isHeld);
  });
}
