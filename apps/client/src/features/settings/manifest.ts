import { ORGANISATION } from '@atrium/domain/organisation/rows';
import Settings from '@lucide/icons/icons/settings';

import type { Feature } from '#platform/feature.ts';

import { t } from './translations.ts';

export const settingsFeature: Feature = {
  module: ORGANISATION,
  destination: { label: t('settings'), icon: Settings, href: '/settings', hotkey: 's', placement: 'footer' },
};
