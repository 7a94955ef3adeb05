import { create } from 'zustand';

import type { CaptureKind, DeviceKind } from '#ports/media.ts';
import type { Ports } from '#ports/ports.ts';
import { showToast } from '#ui/toast.tsx';

import { t } from './translations.ts';

export const useMicrophonePrompt = create(() => ({ isOpen: false }));

export function getDevicePreferenceKey(kind: DeviceKind): string {
  return `device.${kind}`;
}

/** Captures from the person's chosen device. On failure it tells them why, and returns `undefined`. */
export async function requestTrack(
  { media, permissions, preferences }: Ports,
  kind: CaptureKind,
): Promise<MediaStreamTrack | undefined> {
  const speakerId = preferences.getItem(getDevicePreferenceKey('speaker'));
  // An unplugged speaker rejects, which leaves the default output in use.
  if (speakerId) media.selectSpeaker?.(speakerId).catch(() => undefined);

  try {
    return await media.captureTrack(kind, preferences.getItem(getDevicePreferenceKey(kind)) ?? undefined);
  } catch (error) {
    if (!permissions.isDenialError(error)) showToast({ message: t(`${kind}Unavailable`) });
    else if (kind === 'camera') showToast({ message: t('cameraDenied') });
    else useMicrophonePrompt.setState({ isOpen: true });
    return undefined;
  }
}
