import type { OfferedTrack, TileRequest, TrackSource } from '@atrium/domain/meetings/protocol';
import type { Participant } from '@atrium/domain/meetings/room';

import type { BroadcastSources, Subscription } from '#ports/media-server';

const TRACK_SOURCES: readonly TrackSource[] = ['microphone', 'camera', 'screen'];

/** Every publisher's microphone, and the video of the visible `tiles` only. */
export function listSubscriptions(
  publishers: readonly Participant[],
  tiles: readonly TileRequest[],
): Subscription[] {
  const subscriptions: Subscription[] = [];

  for (const { id, trackIds, isMuted, isCameraOn } of publishers) {
    const ownTiles = tiles.filter((tile) => tile.participantId === id);
    const quality = ownTiles.find((tile) => tile.source === 'camera')?.quality;
    const isScreenVisible = ownTiles.some((tile) => tile.source === 'screen');

    if (trackIds.microphone) subscriptions.push({ trackId: trackIds.microphone, isPaused: isMuted });
    if (trackIds.camera && isCameraOn && quality) subscriptions.push({ trackId: trackIds.camera, quality });
    if (trackIds.screen && isScreenVisible) subscriptions.push({ trackId: trackIds.screen });
  }
  return subscriptions;
}

export function describeOfferedTracks(
  publishers: readonly Participant[],
  trackIdsByMid: ReadonlyMap<string, string>,
): OfferedTrack[] {
  const midsByTrackId = new Map<string | undefined, string>(
    [...trackIdsByMid].map(([mid, trackId]) => [trackId, mid]),
  );

  return publishers.flatMap(({ id, trackIds }) =>
    TRACK_SOURCES.flatMap((source) => {
      const mid = midsByTrackId.get(trackIds[source]);
      return mid === undefined ? [] : { mid, participantId: id, source };
    }),
  );
}

/** The audience hears everyone, and sees the shared screen or else the active speaker. */
export function getBroadcastSources(
  publishers: readonly Participant[],
  activeSpeakerId: string | null,
): BroadcastSources {
  const audioTrackIds = publishers.flatMap(({ isMuted, trackIds }) =>
    isMuted ? [] : (trackIds.microphone ?? []),
  );
  const screenTrackId = publishers.find(({ trackIds }) => trackIds.screen)?.trackIds.screen;
  if (screenTrackId) return { audioTrackIds, video: { trackId: screenTrackId, source: 'screen' } };

  const onCamera = publishers.filter(({ isCameraOn, trackIds }) => isCameraOn && trackIds.camera);
  const trackId = (onCamera.find(({ id }) => id === activeSpeakerId) ?? onCamera[0])?.trackIds.camera;
  return { audioTrackIds, video: trackId ? { trackId, source: 'camera' } : undefined };
}
