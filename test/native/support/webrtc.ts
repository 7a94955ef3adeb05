/** Stands in for @livekit/react-native-webrtc: capture and views, without a peer connection. */
import { randomUUID } from 'node:crypto';

export const RTCView = 'RTCView';

export class MediaStream {
  id = randomUUID();

  constructor(tracks = []) {
    this.tracks = tracks;
  }

  getTracks = () => this.tracks;
  toURL = () => this.id;
  release() {}
}

function createTrack(kind) {
  return { id: randomUUID(), kind, enabled: true, stop: jest.fn(), release: jest.fn() };
}

/** A denied permission is `getUserMedia.mockRejectedValueOnce({ name: 'SecurityError' })`. */
export const mediaDevices = {
  getUserMedia: jest.fn(async ({ audio }) => new MediaStream([createTrack(audio ? 'audio' : 'video')])),
  enumerateDevices: async () => [],
};

export function registerGlobals() {
  globalThis.navigator ??= {};
  Object.assign(globalThis.navigator, { mediaDevices });
  Object.assign(globalThis, { MediaStream });
}
