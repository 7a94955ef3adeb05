import type { CaptureKind } from '#ports/media.ts';

const CAMERA_FORMAT = { width: 1280, height: 720, frameRate: 30 };

export async function captureTrack(kind: CaptureKind, deviceId?: string): Promise<MediaStreamTrack> {
  const stream = await navigator.mediaDevices.getUserMedia(
    kind === 'microphone'
      ? { audio: deviceId ? { deviceId } : true }
      : { video: { ...CAMERA_FORMAT, ...(deviceId ? { deviceId } : { facingMode: 'user' }) } },
  );

  const [track] = stream.getTracks();
  if (!track) throw new Error(`getUserMedia returned no track for kind ${kind}`);
  return track;
}
