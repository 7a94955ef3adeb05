const CODECS = { audio: [0, 'PCMU/8000'], video: [96, 'VP8/90000'] };
const FINGERPRINT = Array(32).fill('00').join(':');

function buildMediaSection(kind, mid, setup) {
  const [payloadType, codec] = CODECS[kind];
  return [
    `m=${kind} 9 UDP/TLS/RTP/SAVPF ${payloadType}`,
    'c=IN IP4 0.0.0.0',
    `a=mid:${mid}`,
    'a=ice-ufrag:test',
    'a=ice-pwd:testtesttesttesttesttest',
    `a=fingerprint:sha-256 ${FINGERPRINT}`,
    `a=setup:${setup}`,
    'a=sendrecv',
    'a=rtcp-mux',
    `a=rtpmap:${payloadType} ${codec}`,
  ];
}

/** Negotiates, so that signalling runs against a real peer. It has no candidates and carries no media. */
export class RTCPeerConnection extends EventTarget {
  iceGatheringState = 'complete';
  signalingState = 'stable';
  senders = [];

  addTransceiver(trackOrKind) {
    const track = typeof trackOrKind === 'string' ? null : trackOrKind;
    const sender = {
      track,
      kind: track?.kind ?? trackOrKind,
      replaceTrack: async (newTrack) => void (sender.track = newTrack),
    };
    this.senders.push(sender);
    return { sender };
  }

  buildDescription(type, setup) {
    const sections = this.senders.flatMap(({ kind }, mid) => buildMediaSection(kind, mid, setup));
    return { type, sdp: ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', ...sections, ''].join('\r\n') };
  }

  addTrack = (track) => this.addTransceiver(track).sender;
  getSenders = () => this.senders;
  createOffer = async () => this.buildDescription('offer', 'actpass');
  createAnswer = async () => this.buildDescription('answer', 'active');
  setLocalDescription = async (description) => void (this.localDescription = description);
  setRemoteDescription = async (description) => void (this.remoteDescription = description);
  close() {}
}

export class RTCSessionDescription {
  constructor({ type, sdp }) {
    this.type = type;
    this.sdp = sdp;
  }
}
