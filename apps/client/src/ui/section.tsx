import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { GUTTER } from './tokens.ts';

const HEADING_HEIGHT = 20;

/** One block of a record or settings page, with a hairline under it. */
export function Section({
  title,
  action,
  children,
}: {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();

  return (
    <Column gap={10} padding={GUTTER} style={styles.section}>
      {title === undefined ? null : (
        <Row justify="space-between">
          <Text variant="label" weight={600} role="heading" aria-level={2}>
            {title}
          </Text>
          <View style={styles.action}>{action}</View>
        </Row>
      )}
      {children}
    </Column>
  );
}

/** A label and its value in a `Section`. */
export function PropertyRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={12} align={typeof children === 'string' ? 'baseline' : 'center'}>
      <Text variant="label" color="text3" style={styles.label}>
        {label}
      </Text>
      <Column isFlexible align="flex-start">
        {typeof children === 'string' ? (
          <Text variant="label" weight={500} selectable style={styles.value}>
            {children}
          </Text>
        ) : (
          children
        )}
      </Column>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, targetSize }) => ({
  section: { borderBottomWidth: 1, borderColor: colors.line },
  // The button keeps its size without making this heading taller than one that has none.
  action: { marginVertical: (HEADING_HEIGHT - targetSize) / 2, marginEnd: -8 },
  label: { width: 112 },
  value: { maxWidth: '100%' },
}));
