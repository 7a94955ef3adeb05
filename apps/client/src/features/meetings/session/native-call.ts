import type { NativeCall } from '#ports/native-calls.ts';

import type { SessionState, SessionStore } from './state.ts';

interface MeetingActions {
  readonly setMuted: (isMuted: boolean) => void;
  readonly leave: () => void;
}

/** Synchronises the meeting's `store` and `nativeCall` in both directions, until either ends. */
export function linkNativeCall(store: SessionStore, nativeCall: NativeCall, actions: MeetingActions): void {
  function reportState({ outcome, media }: SessionState, previous: SessionState): void {
    if (outcome) return nativeCall.end('remoteEnded');
    if (media.isMuted === previous.media.isMuted) return;

    nativeCall.setMuted(media.isMuted);
    if (!media.isMuted) nativeCall.resume();
  }

  reportState(store.getState(), store.getState());
  nativeCall.setMuted(store.getState().media.isMuted);
  // Also in the lobby, since the system ends a call that takes long to connect.
  nativeCall.reportConnected();

  store.subscribe(reportState);
  nativeCall.store.subscribe((state, previous) => {
    if (state.phase === 'ended') actions.leave();
    else if (state.isMuted !== previous.isMuted) actions.setMuted(state.isMuted);
    else if (state.isHeld) actions.setMuted(true);
  });
}
