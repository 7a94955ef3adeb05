import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('presence', {
  presence: 'Presence',
  currentPresence: 'Presence: {{presence}}',
  available: 'Away after 10 minutes in the background',
  busy: 'Colleagues see that a reply may take a while',
  away: 'You appear away even while you use Atrium',
  doNotDisturb: 'No alerts, except calls from favourites',
});
