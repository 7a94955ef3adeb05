import type { UA } from 'jssip';
import type { AnswerOptions, OutgoingEvent, ReInviteEvent, RTCSession } from 'jssip/lib/RTCSession';
import { createStore } from 'zustand';

import type { Media } from '#ports/media.ts';
import type { CallState, PhoneCall } from '#ports/phone.ts';

import { buildReplacesHeader, buildReplacesOption } from './jssip-internals.ts';
import { limitIceGathering, setSentTrack, watchPeerMedia } from './peer-media.ts';
import { describeEnd, findNumber } from './sip-messages.ts';

const RECONNECT_TIMEOUT_MS = 20_000;
const OFFER_RETRY_DELAY_MS = 100;
const BUSY_STATUS = 486;

interface SipCallOptions {
  readonly media: Media;
  readonly iceServers: RTCIceServer[];
  readonly onMediaLost: () => void;
  readonly onEnd: () => void;
}

/** The store holds the desired state. `applyState` applies it to each session, including a replacement. */
export class SipCall implements PhoneCall {
  readonly store = createStore<CallState>(() => ({
    phase: 'calling',
    remoteNumber: '',
    isMuted: false,
    isHeld: false,
  }));
  wakeKey: string | undefined;
  private session: RTCSession | undefined;
  private microphone: MediaStreamTrack | undefined;
  private replacesHeader: string | undefined;
  private stopWatchingMedia: (() => void) | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private offerTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: SipCallOptions) {}

  private get state(): CallState {
    return this.store.getState();
  }

  dial(agent: UA, remoteNumber: string, microphone: MediaStreamTrack, extraHeaders: string[]): void {
    this.microphone = microphone;
    this.store.setState({ remoteNumber });

    const session = agent.call(remoteNumber, { ...this.buildMediaOptions(microphone), extraHeaders });
    session.on('progress', ({ response }: OutgoingEvent) => {
      const { phase } = this.state;
      if (phase === 'calling' || phase === 'ringing') {
        this.store.setState({ phase: response.body ? 'earlyMedia' : 'ringing' });
      }
    });
    this.attachSession(session);
  }

  receive(session: RTCSession, wakeKey: string): void {
    this.wakeKey = wakeKey;
    this.store.setState({
      phase: 'incoming',
      remoteNumber: findNumber(session.remote_identity.uri.toString()) ?? '',
    });
    this.attachSession(session);
  }

  answer(microphone: MediaStreamTrack): void {
    if (this.state.phase !== 'incoming') return this.releaseTrack(microphone);

    this.microphone = microphone;
    this.store.setState({ phase: 'connecting' });
    this.session?.answer(this.buildMediaOptions(microphone));
  }

  hangUp(): void {
    this.endCall({ endReason: 'hungUp' });
  }

  setMuted(isMuted: boolean): void {
    this.store.setState({ isMuted });
    this.applyState();
  }

  setHeld(isHeld: boolean): void {
    this.store.setState({ isHeld });
    this.applyState();
  }

  setMicrophone(microphone: MediaStreamTrack): void {
    if (this.state.phase === 'ended') return this.releaseTrack(microphone);

    microphone.enabled = this.microphone?.enabled ?? true;
    if (this.session?.connection) setSentTrack(this.session.connection, 'audio', microphone);
    this.releaseTrack(this.microphone);
    this.microphone = microphone;
  }

  setCamera(camera: MediaStreamTrack | undefined): void {
    const { phase, localVideo, isHeld } = this.state;
    if (phase === 'ended') return this.releaseTrack(camera);

    if (camera) camera.enabled = !isHeld;
    this.store.setState({ localVideo: camera });
    this.applyState();
    this.releaseTrack(localVideo);
  }

  /** By SIP INFO, since React Native's WebRTC has no DTMF sender. */
  sendDtmf(digit: string): void {
    if (this.state.phase === 'active') this.session?.sendDTMF(digit);
  }

  async transferTo(target: SipCall): Promise<void> {
    const { session } = this;
    if (!session || !target.session) throw new Error('transferTo needs two connected calls');

    const replaces = buildReplacesOption(target.session);
    await new Promise((accepted, reject) => {
      const failed = (): void => reject(new Error('The PBX refused the REFER request'));
      session.refer(target.state.remoteNumber, {
        replaces,
        eventHandlers: { accepted, failed, requestFailed: failed },
      });
    });

    this.endCall({ endReason: 'transferred' });
    target.endCall({ endReason: 'transferred' });
  }

  /** Detaches a session whose socket is being replaced. Only an answered call can be resumed. */
  suspend(): void {
    const { phase } = this.state;
    this.detachSession();

    if (phase === 'active') {
      this.store.setState({ phase: 'reconnecting', remoteVideo: undefined });
      this.reconnectTimer = setTimeout(
        () => this.endCall({ endReason: 'connectionLost' }),
        RECONNECT_TIMEOUT_MS,
      );
    } else if (phase !== 'reconnecting') {
      this.endCall({ endReason: 'connectionLost' });
    }
  }

  /** Takes the call over with a new INVITE. After an ICE restart, Asterisk's audio would stop within seconds. */
  resume(agent: UA): void {
    if (this.session || !this.microphone || !this.replacesHeader) return;

    const options = { ...this.buildMediaOptions(this.microphone), extraHeaders: [this.replacesHeader] };
    // The PBX ignores the number, but it must match the dialplan.
    this.attachSession(agent.call('00', options));
  }

  private buildMediaOptions(microphone: MediaStreamTrack): AnswerOptions {
    return { mediaStream: new MediaStream([microphone]), pcConfig: { iceServers: this.options.iceServers } };
  }

  private attachSession(session: RTCSession): void {
    this.session = session;
    limitIceGathering(session, this.options.iceServers);

    if (session.connection) this.watchMedia(session.connection);
    session.on('peerconnection', ({ peerconnection }) => this.watchMedia(peerconnection));
    session.on('confirmed', () => this.handleConfirmation(session));
    session.on('update', (event) => this.updateRemoteNumber(event));
    session.on('reinvite', (event) => this.updateRemoteNumber(event));
    session.on('ended', (event) => this.endCall(describeEnd(event)));
    session.on('failed', (event) =>
      this.endCall(
        this.state.phase === 'reconnecting' ? { endReason: 'connectionLost' } : describeEnd(event),
      ),
    );
  }

  private detachSession(): void {
    this.stopWatchingMedia?.();
    this.session?.removeAllListeners();
    this.session = undefined;
  }

  private watchMedia(connection: RTCPeerConnection): void {
    this.stopWatchingMedia = watchPeerMedia(connection, this.options.media, {
      onRemoteVideo: (remoteVideo) => this.store.setState({ remoteVideo }),
      onMediaLost: this.options.onMediaLost,
    });
  }

  private handleConfirmation(session: RTCSession): void {
    clearTimeout(this.reconnectTimer);
    this.replacesHeader = buildReplacesHeader(session);
    this.store.setState({ phase: 'active', answeredAtMs: this.state.answeredAtMs ?? Date.now() });
    this.applyState();
  }

  private updateRemoteNumber({ request }: ReInviteEvent): void {
    const remoteNumber = findNumber(request.getHeader('P-Asserted-Identity'));
    if (remoteNumber) this.store.setState({ remoteNumber });
  }

  /** SIP allows one offer at a time, so this repeats until the session matches the state. */
  private applyState(): void {
    const { session } = this;
    const { phase, isMuted, isHeld, localVideo } = this.state;
    clearTimeout(this.offerTimer);
    if (!session || phase !== 'active') return;

    if (isMuted) session.mute({ audio: true });
    else session.unmute({ audio: true });

    if (session.isReadyToReOffer()) {
      if (isHeld !== session.isOnHold().local) session[isHeld ? 'hold' : 'unhold']();
      else if (setSentTrack(session.connection, 'video', localVideo)) session.renegotiate();
      else return;
    }
    this.offerTimer = setTimeout(() => this.applyState(), OFFER_RETRY_DELAY_MS);
  }

  private releaseTrack(track: MediaStreamTrack | undefined): void {
    if (track) this.options.media.releaseTrack(track);
  }

  private endCall(outcome: Pick<CallState, 'endReason' | 'endDetail'>): void {
    const { session } = this;
    const { phase, localVideo } = this.state;
    if (phase === 'ended') return;

    clearTimeout(this.reconnectTimer);
    this.detachSession();
    if (session && !session.isEnded()) {
      session.terminate(phase === 'incoming' ? { status_code: BUSY_STATUS } : {});
    }

    this.options.onEnd();
    this.store.setState({ ...outcome, phase: 'ended', localVideo: undefined, remoteVideo: undefined });
    this.releaseTrack(this.microphone);
    this.releaseTrack(localVideo);
  }
}
