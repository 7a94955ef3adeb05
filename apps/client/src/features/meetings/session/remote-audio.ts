import type { Media } from '#ports/media.ts';

import type { SessionStore } from './state.ts';

/** Plays each remote microphone for as long as `store` lists it. */
export function playRemoteAudio(media: Media, store: SessionStore): void {
  const stopsByTrack = new Map<MediaStreamTrack, () => void>();

  store.subscribe(({ remoteTracks }, previous) => {
    if (remoteTracks === previous.remoteTracks) return;

    const tracks = remoteTracks.filter(({ source }) => source === 'microphone').map(({ track }) => track);
    for (const [track, stopPlayback] of stopsByTrack) {
      if (tracks.includes(track)) continue;
      stopsByTrack.delete(track);
      stopPlayback();
    }
    for (const track of tracks) {
      if (!stopsByTrack.has(track)) stopsByTrack.set(track, media.playTrack(track));
    }
  });
}
