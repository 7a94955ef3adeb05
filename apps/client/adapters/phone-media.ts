import { type MediaStreamTrack as NativeTrack, registerGlobals } from '@livekit/react-native-webrtc';
import { Linking } from 'react-native';

import type { Media } from '#ports/media.ts';
import type { Permissions } from '#ports/permissions.ts';

import { captureTrack } from './capture-track.ts';

registerGlobals();

export const phoneMedia: Media = {
  captureTrack,

  releaseTrack(track) {
    track.stop();
    (track as unknown as NativeTrack).release();
  },

  // The system chooses the microphone together with the audio route.
  async listDevices() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices
      .filter((device) => device.kind === 'videoinput')
      .map(({ deviceId, label }) => ({ id: deviceId, kind: 'camera', label }));
  },

  // Native WebRTC plays each remote audio track for as long as its connection is open.
  playTrack: () => () => undefined,
};

export const phonePermissions: Permissions = {
  // The library's MediaStreamError is not an Error.
  isDenialError: (error) => (error as { name?: string }).name === 'SecurityError',
  openSettings: () => Linking.openSettings(),
};
