import { randomUUID } from 'node:crypto';

import type { VideoSource } from '@atrium/domain/meetings/protocol';
import type { MediaSessionListener } from '@atrium/server/ports/media-server';
import { type MediaStreamTrack, RTP_EXTENSION_URI } from 'werift';

import { createLocalSdp, createPeer } from './peer.ts';
import type { RoomTracks } from './tracks.ts';

/** Audio levels count decibels below full scale, so a lower level is louder. */
const SPEECH_LEVEL = 45;
const SILENCE_TIMEOUT_MS = 800;

export interface Publisher {
  readonly answerSdp: string;
  readonly close: () => Promise<void>;
}

function detectSpeech(track: MediaStreamTrack, listener: MediaSessionListener): void {
  let lastSpeechTime = -Infinity;
  let wasSpeaking = false;

  track.onReceiveRtp.subscribe((_packet, extensions) => {
    const audioLevel = extensions?.[RTP_EXTENSION_URI.audioLevelIndication] as { level: number } | undefined;
    if (audioLevel && audioLevel.level < SPEECH_LEVEL) lastSpeechTime = performance.now();

    const isSpeaking = performance.now() - lastSpeechTime < SILENCE_TIMEOUT_MS;
    if (isSpeaking !== wasSpeaking) listener.onSpeaking(isSpeaking);
    wasSpeaking = isSpeaking;
  });
}

/** The browser then sends only its first encoding. */
function removeSimulcast(sdp: string): string {
  return sdp.replaceAll(/^a=(rid|simulcast):.*\r\n/gm, '');
}

export async function openPublisher(
  tracks: RoomTracks,
  listener: MediaSessionListener,
  source: VideoSource,
  offerSdp: string,
): Promise<Publisher> {
  const peer = createPeer();
  const trackIds: Record<string, string> = {};

  peer.ontrack = ({ track, receiver }) => {
    const kind = track.kind === 'audio' ? 'audio' : 'video';
    const trackId = randomUUID();
    trackIds[kind] = trackId;
    if (kind === 'audio') detectSpeech(track, listener);

    tracks.set(trackId, {
      kind,
      subscribe: (onPacket) => track.onReceiveRtp.subscribe((packet) => onPacket(packet)).unSubscribe,
      requestKeyframe() {
        if (kind === 'video' && track.header) void receiver.sendRtcpPLI(track.header.ssrc);
      },
    });
  };
  peer.connectionStateChange.subscribe((state) => {
    if (state === 'connected') listener.onPublished(source, trackIds);
  });

  await peer.setRemoteDescription({ type: 'offer', sdp: removeSimulcast(offerSdp) });
  return {
    answerSdp: await createLocalSdp(peer),
    close() {
      for (const trackId of Object.values(trackIds)) tracks.delete(trackId);
      return peer.close();
    },
  };
}
