import Radio from '@lucide/icons/icons/radio';

import { EmptyState } from '#ui/empty-state.tsx';

import { t } from '../../translations.ts';
import type { HlsPlayerComponent } from './types.ts';

/** An audience link is a web address, which phones open in their browser. */
export const HlsPlayer: HlsPlayerComponent = () => (
  <EmptyState icon={Radio} title={t('liveStream')} message={t('watchInBrowser')} />
);
