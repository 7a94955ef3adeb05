import type { DeviceKind, Media } from '#ports/media.ts';
import type { Permissions } from '#ports/permissions.ts';

import { captureTrack } from './capture-track.ts';

const DEVICE_KINDS: Record<MediaDeviceKind, DeviceKind> = {
  audioinput: 'microphone',
  audiooutput: 'speaker',
  videoinput: 'camera',
};

const players = new Set<HTMLAudioElement>();
let speakerId: string | undefined;

export const browserMedia: Media = {
  captureTrack,
  releaseTrack: (track) => track.stop(),

  async listDevices() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    return devices
      .filter((device) => device.deviceId)
      .map(({ deviceId, kind, label }) => ({ id: deviceId, kind: DEVICE_KINDS[kind], label }));
  },

  playTrack(track) {
    const player = new Audio();
    player.autoplay = true;
    player.srcObject = new MediaStream([track]);
    players.add(player);
    // An unplugged speaker rejects, which leaves the default output in use.
    if (speakerId) player.setSinkId(speakerId).catch(() => undefined);

    return () => {
      players.delete(player);
      player.srcObject = null;
    };
  },

  async selectSpeaker(deviceId) {
    speakerId = deviceId;
    await Promise.all([...players].map((player) => player.setSinkId(deviceId)));
  },
};

export const browserPermissions: Permissions = {
  isDenialError: (error) => error instanceof DOMException && error.name === 'NotAllowedError',
};
