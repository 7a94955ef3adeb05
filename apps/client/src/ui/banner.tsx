import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { GUTTER } from './tokens.ts';
import { useAnnouncement } from './use-announcement.ts';

interface BannerProps {
  tone: 'accent' | 'success' | 'warning' | 'danger';
  icon: Glyph;
  title: string;
  message?: string;
  action?: ReactNode;
  /** Rounded, for use inside a form. Otherwise it spans its pane. */
  isInset?: boolean;
}

export function Banner({ tone, icon, title, message, action, isInset }: BannerProps): ReactNode {
  const { colors, controlRadius } = useTheme();
  useAnnouncement(isInset && tone === 'danger' ? title : undefined);

  return (
    <Row
      role="alert"
      gap={8}
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Soft`] },
        isInset && { ...styles.inset, borderRadius: controlRadius },
      ]}
    >
      <Icon glyph={icon} size={16} color={tone} />
      <Text variant="label" color={tone} style={styles.text}>
        <Text variant="label" weight={600} color={tone}>
          {title}
        </Text>
        {message ? ` ${message}` : null}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER },
  inset: { paddingHorizontal: 12, paddingVertical: 4 },
  text: { flex: 1, paddingVertical: 8 },
});
