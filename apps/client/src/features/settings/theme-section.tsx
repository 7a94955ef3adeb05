import type { ReactNode } from 'react';

import { useAppServices, useThemePreference } from '#platform/app.ts';
import { THEME_PREFERENCES } from '#platform/theme-preference.ts';
import { Section } from '#ui/section.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';

import { t } from './translations.ts';

const OPTIONS = THEME_PREFERENCES.map((value) => ({ value, label: t(value) }));

export function ThemeSection(): ReactNode {
  const { themeStore } = useAppServices();
  const preference = useThemePreference();

  return (
    <Section title={t('theme')}>
      <SegmentedControl
        label={t('theme')}
        options={OPTIONS}
        value={preference}
        onChange={(value) => themeStore.setState(value)}
      />
    </Section>
  );
}
