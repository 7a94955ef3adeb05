import type { RTCSession } from 'jssip/lib/RTCSession';

import type { Media } from '#ports/media.ts';

/** An unreachable STUN or TURN server would otherwise delay each call by up to 40 s. */
const ICE_GATHERING_TIMEOUT_MS = 1000;
/** Without those servers, all candidates arrive at once, well before the browser reports completion. */
const HOST_GATHERING_TIMEOUT_MS = 20;

interface PeerListeners {
  readonly onRemoteVideo: (track: MediaStreamTrack | undefined) => void;
  readonly onMediaLost: () => void;
}

export function limitIceGathering(session: RTCSession, iceServers: readonly RTCIceServer[]): void {
  const timeoutMs = iceServers.length > 0 ? ICE_GATHERING_TIMEOUT_MS : HOST_GATHERING_TIMEOUT_MS;
  session.on('icecandidate', ({ ready }) => void setTimeout(ready, timeoutMs));
}

/** Plays the remote audio and reports changes, until the returned function is called. */
export function watchPeerMedia(
  connection: RTCPeerConnection,
  media: Media,
  listeners: PeerListeners,
): () => void {
  const cleanups: (() => void)[] = [];

  function addListener(target: EventTarget, type: string, listener: (event: Event) => void): void {
    target.addEventListener(type, listener);
    cleanups.push(() => target.removeEventListener(type, listener));
  }

  function reportRemoteVideo(): void {
    const receivedTracks = connection
      .getTransceivers()
      .filter(({ currentDirection }) => currentDirection === 'sendrecv' || currentDirection === 'recvonly')
      .map(({ receiver }) => receiver.track);
    listeners.onRemoteVideo(receivedTracks.find((track) => track.kind === 'video' && !track.muted));
  }

  addListener(connection, 'signalingstatechange', reportRemoteVideo);
  addListener(connection, 'track', (event) => {
    const { track } = event as RTCTrackEvent;
    if (track.kind === 'audio') cleanups.push(media.playTrack(track));
    else for (const type of ['mute', 'unmute']) addListener(track, type, reportRemoteVideo);
  });
  addListener(connection, 'connectionstatechange', () => {
    // Media that never connected, as after a resume, fails without being disconnected first.
    if (['disconnected', 'failed'].includes(connection.connectionState)) listeners.onMediaLost();
  });

  return () => cleanups.splice(0).forEach((cleanUp) => cleanUp());
}

/** Sends `track` in place of the current one of its `kind`. Returns whether that needs a new offer. */
export function setSentTrack(
  connection: RTCPeerConnection,
  kind: 'audio' | 'video',
  track: MediaStreamTrack | undefined,
): boolean {
  const sender = connection.getSenders().find((candidate) => candidate.track?.kind === kind);
  if (sender?.track === track) return false;

  if (sender && track) {
    sender.replaceTrack(track).catch(console.error);
    return false;
  }

  if (sender) connection.removeTrack(sender);
  if (track) connection.addTrack(track, new MediaStream([track]));
  return true;
}
