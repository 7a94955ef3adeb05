import { defineTranslations } from '@atrium/domain/engine/i18n';
import { ORGANISATION } from '@atrium/domain/organisation/rows';
import Settings from '@lucide/icons/icons/settings';

import type { Feature } from '#platform/feature.ts';

const t = defineTranslations('settingsManifest', { settings: 'Settings' });

export const settingsFeature: Feature = {
  module: ORGANISATION,
  destination: { label: t('settings'), icon: Settings, href: '/settings', hotkey: 's', placement: 'footer' },
};
