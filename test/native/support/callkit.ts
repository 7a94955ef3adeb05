/**
 * Stands in for the native half of expo-callkit-telecom, after its CallManager and CallEventEmitter in Swift and
 * Kotlin. The library's JavaScript is the real code.
 */
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

const IS_ANDROID = process.env.EXPO_OS === 'android';
/** The last one of each of these waits for a listener. All other events are dropped without one. */
const QUEUED_EVENT_NAMES = new Set(['onCallAnswered', 'onCallIntentReceived', 'onVoIPPushTokenUpdated']);

const emitter = new EventEmitter();
const queuedEvents = new Map();
const sessions = new Map();
const sessionsByRequestId = new Map();
let voipToken = null;

function sendEvent(name, event) {
  if (emitter.listenerCount(name) > 0) setImmediate(() => emitter.emit(name, event));
  else if (QUEUED_EVENT_NAMES.has(name)) queuedEvents.set(name, event);
}

function addSession(fields) {
  const isAllowed = sessions.size === 0 || (fields.origin === 'incoming' && !IS_ANDROID);
  if (!isAllowed) throw new Error('A call session already exists');

  const session = { id: randomUUID(), isMuted: false, isOnHold: false, ...fields };
  sessions.set(session.id, session);
  phoneSystem.calls.push(session);
  sendEvent('onCallSessionAdded', { session: { ...session } });
  return session.id;
}

function addIncomingSession(event) {
  addSession({
    origin: 'incoming',
    status: 'ringing',
    options: { hasVideo: event.hasVideo },
    remoteParticipants: [event.caller],
    incomingCallEvent: event,
  });
}

function answerSession(id) {
  const requestId = randomUUID();
  sessionsByRequestId.set(requestId, Object.assign(sessions.get(id), { status: 'connecting' }));
  sendEvent('onCallAnswered', { id, requestId });
}

function removeSession(id, endReason) {
  if (!sessions.has(id)) return;

  Object.assign(sessions.get(id), { status: 'ended', endReason });
  sessions.delete(id);
  sendEvent('onCallSessionRemoved', { id });
}

function setMuted(id, isMuted) {
  sessions.get(id).isMuted = isMuted;
  sendEvent('onSetMutedAction', { id, isMuted });
}

function setHeld(id, isOnHold) {
  sessions.get(id).isOnHold = isOnHold;
  sendEvent('onSetHeldAction', { id, isOnHold });
}

function setAudioPort(portType) {
  sendEvent('onAudioRouteChanged', { currentRoute: { inputs: [], outputs: [{ portType }] } });
}

const getLatestId = () => phoneSystem.calls.at(-1).id;

/** The operating system's side. Its actions apply to the latest call. */
export const phoneSystem = {
  /** Every call that the system has shown, with the `endReason` that the app reported. */
  calls: [],
  setAudioPort,
  callFromHistory: (handle) => sendEvent('onCallIntentReceived', { handle, handleType: 'unknown' }),
  answerCall: () => answerSession(getLatestId()),
  endCall: () => removeSession(getLatestId()),
  setMuted: (isMuted) => setMuted(getLatestId(), isMuted),
  setHeld: (isHeld) => setHeld(getLatestId(), isHeld),

  receivePush(incomingCall) {
    if (!IS_ANDROID || sessions.size === 0) addIncomingSession(incomingCall);
  },

  issueVoipToken() {
    voipToken = randomUUID();
    sendEvent('onVoIPPushTokenUpdated', callKitModule.getVoIPPushToken());
    return voipToken;
  },

  reset() {
    for (const collection of [queuedEvents, sessions, sessionsByRequestId]) collection.clear();
    phoneSystem.calls = [];
    voipToken = null;
  },
};

export const callKitModule = {
  addListener(name, listener) {
    emitter.on(name, listener);
    if (queuedEvents.has(name)) sendEvent(name, queuedEvents.get(name));
    queuedEvents.delete(name);
    return { remove: () => emitter.off(name, listener) };
  },
  removeAllListeners: () => emitter.removeAllListeners(),

  getActiveCallSession: async () => [...sessions.values()][0] ?? null,
  registerVoIPPush() {},
  getVoIPPushToken: () => ({ token: voipToken, type: IS_ANDROID ? 'FCM' : 'APNS_VOIP' }),
  startOutgoingCall: jest.fn(async (recipient, options) =>
    addSession({ origin: 'outgoingApp', status: 'connecting', options, remoteParticipants: [recipient] }),
  ),
  reportIncomingCall: async (event) => addIncomingSession(event),
  answerCall: async (id) => answerSession(id),
  fulfillIncomingCallAnswered: async (requestId) => (sessionsByRequestId.get(requestId).status = 'connected'),
  reportOutgoingCallConnected: async (id) => (sessions.get(id).status = 'connected'),
  reportCallEnded: async (id, reason) => removeSession(id, reason),
  setMuted: async (id, isMuted) => setMuted(id, isMuted),
  setHeld: async (id, isOnHold) => setHeld(id, isOnHold),
  setAudioSessionPortOverride: (isOn) => setAudioPort(isOn ? 'builtInSpeaker' : 'builtInReceiver'),
};
