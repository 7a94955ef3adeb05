import {
  RTCPeerConnection,
  useAudioLevelIndication as createAudioLevelExtension,
  useOPUS as createOpusCodec,
  useSdesMid as createMidExtension,
  useVP9 as createVp9Codec,
} from 'werift';

import { LOOPBACK_ICE_OPTIONS } from '../loopback-ice.ts';

/** Negotiates VP9, which browsers also play from MP4, so that a broadcast needs no encoder. */
export function createPeer(): RTCPeerConnection {
  return new RTCPeerConnection({
    codecs: { audio: [createOpusCodec()], video: [createVp9Codec()] },
    headerExtensions: { audio: [createAudioLevelExtension()], video: [createMidExtension()] },
    bundlePolicy: 'max-bundle',
    ...LOOPBACK_ICE_OPTIONS,
  });
}

/** Resolves to the offer or answer that is due, with its candidates. */
export async function createLocalSdp(peer: RTCPeerConnection): Promise<string> {
  await peer.setLocalDescription();
  if (!peer.localDescription) throw new Error('The peer connection has no local description');
  return peer.localDescription.sdp;
}
