import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { ScrollView } from './scroll-view.tsx';
import { Column } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook, useTheme } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { t } from './translations.ts';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={styles.tile}>
        <Icon glyph={icon} size={24} color="accent" />
      </View>
      <Column gap={4}>
        <Text variant="title" role="heading" aria-level={2} style={styles.text}>
          {title}
        </Text>
        <Text color="text2" style={styles.text}>
          {message}
        </Text>
      </Column>
      {action}
    </ScrollView>
  );
}

export function LoadingState(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={t('loading')} color={colors.text3} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: 24 },
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.accentSoft,
  },
  text: { maxWidth: 320, textAlign: 'center' },
}));
