import { defineTranslations } from '@atrium/domain/engine/i18n';
import type { Presence } from '@atrium/domain/presence/rows';

export const getPresenceLabel = defineTranslations<Presence>('presenceLabels', {
  available: 'Available',
  busy: 'Busy',
  away: 'Away',
  doNotDisturb: 'Do not disturb',
});
