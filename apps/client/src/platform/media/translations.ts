import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('media', {
  camera: 'Camera',
  cameraDenied: 'Video is off, because Atrium may not use the camera.',
  cameraUnavailable: "Video is off, because the camera can't be started.",
  defaultDevice: 'System default',
  devices: 'Audio and video devices',
  dismiss: 'Not now',
  microphone: 'Microphone',
  microphoneDeniedInBrowser:
    'Open the site settings from the icon beside the address bar, allow the microphone, and try again.',
  microphoneDeniedOnPhone: 'Calls and meetings need the microphone. Open Settings to allow it.',
  microphoneDeniedTitle: 'Allow the microphone',
  microphoneUnavailable: "The microphone can't be started. Check that one is connected and not in use.",
  openSettings: 'Open Settings',
  speaker: 'Speaker',
});
