import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SegmentedControl } from '#ui/segmented-control.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from './translations.ts';

const VIEWS = [
  { value: '/crm', label: t('pipeline') },
  { value: '/crm/tickets', label: t('tickets') },
] as const;

interface ToolbarProps {
  currentHref: (typeof VIEWS)[number]['value'];
  /** Puts the chips beside the view switch, and not under it. */
  isInline?: boolean;
  /** The filter and sort chips. */
  children: ReactNode;
}

export function Toolbar({ currentHref, isInline, children }: ToolbarProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.toolbar, isInline && styles.inline]}>
      <View style={[styles.views, isInline && styles.inlineViews]}>
        <SegmentedControl
          label={t('views')}
          options={VIEWS}
          value={currentHref}
          onChange={(href) => href !== currentHref && router.replace(href)}
        />
      </View>
      {children ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {children}
        </ScrollView>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: { paddingVertical: 3, borderBottomWidth: 1, borderColor: colors.line },
  inline: { flexDirection: 'row', alignItems: 'center' },
  views: { paddingHorizontal: GUTTER, paddingVertical: 5 },
  inlineViews: { paddingEnd: 0 },
  chips: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 5 },
}));
