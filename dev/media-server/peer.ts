import {
  RTCPeerConnection,
  useAudioLevelIndication as createAudioLevelExtension,
  useOPUS as createOpusCodec,
  useSdesMid as createMidExtension,
  useVP9 as createVp9Codec,
} from 'werift';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Negotiates VP9, which browsers also play from MP4, so that a broadcast needs no encoder. */
export function createPeer(): RTCPeerConnection {
  return new RTCPeerConnection({
    codecs: { audio: [createOpusCodec()], video: [createVp9Codec()] },
    headerExtensions: { audio: [createAudioLevelExtension()], video: [createMidExtension()] },
    bundlePolicy: 'max-bundle',
    iceLite: true,
    iceServers: [],
    // Without this, werift contacts a public STUN server even when `iceServers` is empty.
    iceUseDefaultStunServer: false,
    iceUseIpv6: false,
    iceInterfaceAddresses: { udp4: LOOPBACK_ADDRESS },
    iceAdditionalHostAddresses: [LOOPBACK_ADDRESS],
  });
}

/** Resolves to the offer or answer that is due, with its candidates. */
export async function createLocalSdp(peer: RTCPeerConnection): Promise<string> {
  await peer.setLocalDescription();
  if (!peer.localDescription) throw new Error('The peer connection has no local description');
  return peer.localDescription.sdp;
}
