import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('ui', {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear {{label}}',
  close: 'Close',
  copied: 'Copied.',
  copyFailed: 'Could not copy. Allow access to the clipboard and try again.',
  hidePassword: 'Hide password',
  linkFailed: 'No app on this device can open the link.',
  loading: 'Loading',
  none: 'None',
  pause: 'Pause',
  play: 'Play',
  playbackPosition: 'Playback position',
  send: 'Send',
  showPassword: 'Show password',
  today: 'Today',
  unreadCount: '{{count}} unread',
  yesterday: 'Yesterday',
});
