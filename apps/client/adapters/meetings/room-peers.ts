import type {
  IceServer,
  OfferedTrack,
  RoomRequest,
  TrackSource,
  VideoSource,
} from '@atrium/domain/meetings/protocol';

import type { LocalMedia, RemoteTrack } from '#ports/meetings.ts';

/** The server picks one of the camera's simulcast layers for each receiver. Janus expects the largest first. */
const ENCODINGS: Record<TrackSource, RTCRtpEncodingParameters[]> = {
  microphone: [{ active: true }],
  camera: [
    { active: true, rid: 'h', scaleResolutionDownBy: 1, maxBitrate: 1_200_000 },
    { active: true, rid: 'm', scaleResolutionDownBy: 2, maxBitrate: 400_000 },
    { active: true, rid: 'l', scaleResolutionDownBy: 4, maxBitrate: 120_000 },
  ],
  screen: [{ active: true, maxBitrate: 2_500_000 }],
};

/** A peer connection often recovers from `disconnected`, but takes much longer than this to report `failed`. */
const DISCONNECT_TIMEOUT_MS = 3000;

type PeerName = VideoSource | 'receiver';

interface RoomPeersOptions {
  readonly iceServers: IceServer[];
  readonly sendRequest: (request: RoomRequest) => void;
  readonly onConnected: () => void;
  readonly onFailure: () => void;
}

/** The peer connections of one socket: camera with microphone, shared screen, and everything received. */
export class RoomPeers {
  private readonly peers = new Map<PeerName, RTCPeerConnection>();
  private readonly senders = new Map<TrackSource, RTCRtpSender>();

  constructor(private readonly options: RoomPeersOptions) {}

  /** Camera and microphone are negotiated once. Switching or replacing them needs no new offer. */
  async publishMedia(media: LocalMedia): Promise<void> {
    const tasks: Promise<void>[] = [];
    if (!this.peers.has('camera')) tasks.push(this.openPublisher('camera', ['microphone', 'camera'], media));
    if (media.screen && !this.peers.has('screen')) {
      tasks.push(this.openPublisher('screen', ['screen'], media));
    }
    if (!media.screen && this.peers.has('screen')) this.stopSharing();

    for (const [source, sender] of this.senders) {
      const track = media[source] ?? null;
      if (sender.track !== track) tasks.push(sender.replaceTrack(track));
    }
    await Promise.all(tasks);
  }

  async acceptAnswer(source: VideoSource, sdp: string): Promise<void> {
    await this.peers.get(source)?.setRemoteDescription({ type: 'answer', sdp });
  }

  async acceptOffer(sdp: string, offeredTracks: readonly OfferedTrack[]): Promise<RemoteTrack[]> {
    const peer = this.peers.get('receiver') ?? this.createPeer('receiver');
    await peer.setRemoteDescription({ type: 'offer', sdp });
    const answer = await peer.createAnswer();
    await peer.setLocalDescription(answer);
    this.options.sendRequest({ type: 'answer', sdp: answer.sdp ?? '' });

    const tracksByMid = new Map(peer.getTransceivers().map(({ mid, receiver }) => [mid, receiver.track]));
    return offeredTracks.flatMap(({ mid, participantId, source }) => {
      const track = tracksByMid.get(mid);
      return track ? { participantId, source, track } : [];
    });
  }

  close(): void {
    for (const peer of this.peers.values()) peer.close();
  }

  /** The media server is ICE-lite with a reachable address, so no candidates are sent to it. */
  private createPeer(name: PeerName): RTCPeerConnection {
    const { iceServers, onConnected, onFailure } = this.options;
    const peer = new RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
    let disconnectTimer: ReturnType<typeof setTimeout> | undefined;

    peer.addEventListener('connectionstatechange', () => {
      clearTimeout(disconnectTimer);
      if (peer.connectionState === 'connected') onConnected();
      if (peer.connectionState === 'failed') onFailure();
      if (peer.connectionState === 'disconnected') {
        disconnectTimer = setTimeout(onFailure, DISCONNECT_TIMEOUT_MS);
      }
    });
    this.peers.set(name, peer);
    return peer;
  }

  private async openPublisher(
    source: VideoSource,
    trackSources: readonly TrackSource[],
    media: LocalMedia,
  ): Promise<void> {
    const peer = this.createPeer(source);

    for (const trackSource of trackSources) {
      const trackOrKind = media[trackSource] ?? (trackSource === 'microphone' ? 'audio' : 'video');
      const { sender } = peer.addTransceiver(trackOrKind, {
        direction: 'sendonly',
        sendEncodings: ENCODINGS[trackSource],
      });
      this.senders.set(trackSource, sender);
    }

    const offer = await peer.createOffer();
    await peer.setLocalDescription(offer);
    this.options.sendRequest({ type: 'publish', source, sdp: offer.sdp ?? '' });
  }

  private stopSharing(): void {
    this.options.sendRequest({ type: 'stopSharing' });
    this.peers.get('screen')?.close();
    this.peers.delete('screen');
    this.senders.delete('screen');
  }
}
