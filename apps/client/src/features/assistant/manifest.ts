import { assistantDomain } from '@atrium/domain/assistant/module';
import Sparkles from '@lucide/icons/icons/sparkles';

import type { Feature } from '#platform/feature.ts';

import { DraftButton } from './draft-button.tsx';
import { t } from './translations.ts';

export const assistantFeature: Feature = {
  module: assistantDomain.name,
  domain: assistantDomain,
  destination: {
    label: t('assistant'),
    icon: Sparkles,
    href: '/assistant',
    hotkey: 'a',
    placement: 'more',
    isFullScreen: () => true,
  },
  slots: { 'composer.tools': DraftButton },
};
