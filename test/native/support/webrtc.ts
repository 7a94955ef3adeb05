/** Stands in for @livekit/react-native-webrtc. */
import { randomUUID } from 'node:crypto';

import { RTCPeerConnection, RTCSessionDescription } from './peer-connection.ts';

export const RTCView = 'RTCView';
export const RTCPIPView = 'RTCPIPView';

export class MediaStream {
  id = randomUUID();

  constructor(tracks = []) {
    this.tracks = tracks;
  }

  getTracks = () => this.tracks;
  getAudioTracks = () => this.tracks.filter((track) => track.kind === 'audio');
  getVideoTracks = () => this.tracks.filter((track) => track.kind === 'video');
  toURL = () => this.id;
  release() {}
}

function createTrack(kind) {
  return { id: randomUUID(), kind, enabled: true, stop: jest.fn(), release: jest.fn() };
}

/** A denied permission is `getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' })`. */
export const mediaDevices = {
  getUserMedia: jest.fn(async ({ audio }) => new MediaStream([createTrack(audio ? 'audio' : 'video')])),
  getDisplayMedia: jest.fn(async () => new MediaStream([createTrack('video')])),
  enumerateDevices: async () => [],
};

export function registerGlobals() {
  globalThis.navigator ??= {};
  Object.assign(globalThis.navigator, { mediaDevices });
  Object.assign(globalThis, { MediaStream, RTCPeerConnection, RTCSessionDescription });
}
