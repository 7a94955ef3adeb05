export type CaptureKind = 'microphone' | 'camera';
export type DeviceKind = CaptureKind | 'speaker';

export interface MediaDevice {
  readonly id: string;
  readonly kind: DeviceKind;
  readonly label: string;
}

/** Live audio and video. `RTCPeerConnection` and `MediaStream` are globals on every platform. */
export interface Media {
  /** Asks for permission if needed. A `deviceId` that no longer exists gives the default device. */
  captureTrack(kind: CaptureKind, deviceId?: string): Promise<MediaStreamTrack>;
  /** Stops the track and frees its device. */
  releaseTrack(track: MediaStreamTrack): void;
  /** The devices that the person can choose from. Browsers list them only after a capture. */
  listDevices(): Promise<MediaDevice[]>;
  /** Plays a remote audio track until the returned function is called. */
  playTrack(track: MediaStreamTrack): () => void;
  /** Only in browsers. Applies to current and later playback. */
  readonly selectSpeaker?: (deviceId: string) => Promise<void>;
}
