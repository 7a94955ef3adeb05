import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { t } from './translations.ts';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, isQuiet }: { count: number; isQuiet?: boolean }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={t('unreadCount', { count })}
      style={[styles.count, isQuiet && styles.quiet]}
    >
      <Text variant="micro" weight={600} color="onSolid" maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT.toLocaleString()}+` : count.toLocaleString()}
      </Text>
    </View>
  );
}

export function Badge({ label, icon }: { label: string; icon?: Glyph }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={4} style={styles.label}>
      {icon && <Icon glyph={icon} size={12} />}
      <Text variant="caption" weight={500} color="text2" numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  quiet: { backgroundColor: colors.text3 },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.fill,
  },
}));
