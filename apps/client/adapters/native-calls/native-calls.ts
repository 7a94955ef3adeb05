import { createId } from '@atrium/domain/engine/ids';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';
import { createStore } from 'zustand';

import type { AudioRoute, NativeCalls } from '#ports/native-calls.ts';

import { keepTimersRunning } from './call-task.ts';
import { SystemCall } from './system-call.ts';

const ROUTES_BY_PORT_TYPE: Readonly<Record<string, AudioRoute>> = {
  builtInReceiver: 'earpiece',
  builtInSpeaker: 'speaker',
  bluetoothA2DP: 'bluetooth',
  bluetoothHFP: 'bluetooth',
  bluetoothLE: 'bluetooth',
};

function toAudioRoute({ outputs: [output] }: Calls.AudioRoute): AudioRoute {
  return ROUTES_BY_PORT_TYPE[output?.portType ?? ''] ?? 'other';
}

const onVoipToken: NativeCalls['onVoipToken'] = (listener) => {
  function reportToken(): void {
    const current = Calls.getVoIPPushToken();
    if (current) listener({ service: current.type === 'FCM' ? 'fcm' : 'apns', address: current.token });
  }

  const subscription = Calls.addVoIPPushTokenUpdatedListener(reportToken);
  Calls.registerVoIPPush();
  reportToken();
  return () => subscription.remove();
};

/** Call it when JavaScript starts: the library keeps an early answer, and drops most other events. */
export function createNativeCalls(): NativeCalls {
  const audioRoute = createStore<AudioRoute>(() => 'earpiece');
  const callsById = new Map<string, SystemCall>();
  const activeCalls = new Set<SystemCall>();

  /** An event about a call can precede the one that announces it. */
  function getCall(id: string): SystemCall {
    const call = callsById.get(id) ?? new SystemCall(id);
    callsById.set(id, call);
    return call;
  }

  async function endOtherCalls(keptCall?: SystemCall): Promise<void> {
    for (const call of activeCalls) if (call !== keptCall) await call.reportEnd('remoteEnded');
  }

  function activateCall(id: string): SystemCall {
    const call = getCall(id);
    if (call.isEnded || activeCalls.has(call)) return call;

    activeCalls.add(call);
    call.store.subscribe(({ phase }, previous) => {
      if (phase === 'ended') activeCalls.delete(call);
      if (phase === 'started' && previous.phase === 'ringing') void endOtherCalls(call);
    });
    keepTimersRunning();
    return call;
  }

  Calls.addCallAnsweredListener(({ id, requestId }) => getCall(id).handleAnswerRequest(requestId));
  Calls.addSetMutedActionListener(({ id, isMuted }) => getCall(id).store.setState({ isMuted }));
  Calls.addSetHeldActionListener(({ id, isOnHold }) => getCall(id).store.setState({ isHeld: isOnHold }));
  Calls.addCallSessionRemovedListener(({ id }) => getCall(id).store.setState({ phase: 'ended' }));
  Calls.addAudioRouteChangedListener(({ currentRoute }) => audioRoute.setState(toAudioRoute(currentRoute)));

  return {
    audioRoute,
    onVoipToken,
    hasCall: () => activeCalls.size > 0,
    isIgnoringPushes: () => Platform.OS === 'android' && activeCalls.size > 0,
    setSpeaker: (isOn) => Calls.setAudioSessionPortOverride(isOn),

    async startCall(party, options) {
      await endOtherCalls();

      const call = activateCall(await Calls.startOutgoingCall(party, options));
      if (call.isEnded) throw new Error('The system ended the outgoing call before it started');
      call.markOutgoing();
      return call;
    },

    reportIncomingCall: (caller, wakeKey) =>
      Calls.reportIncomingCall({ eventId: createId(), serverCallId: wakeKey, hasVideo: false, caller }),

    onIncomingCall(listener) {
      function reportSession(session: Calls.CallSession | null): void {
        if (!session?.incomingCallEvent || activeCalls.has(getCall(session.id))) return;
        listener(activateCall(session.id), session.incomingCallEvent.serverCallId);
      }

      const subscription = Calls.addCallSessionAddedListener(({ session }) => reportSession(session));
      Calls.getActiveCallSession().then(reportSession, console.warn);
      return () => subscription.remove();
    },

    onCallRequest(listener) {
      const subscription = Calls.addCallIntentReceivedListener(({ handle }) => listener(handle));
      return () => subscription.remove();
    },
  };
}
