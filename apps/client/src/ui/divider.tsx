import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { GUTTER } from './tokens.ts';

/** A hairline, with a centred label or, when accented, a label at its end. */
export function Divider({ label, isAccented }: { label?: string; isAccented?: boolean }): ReactNode {
  const { colors } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: isAccented ? colors.accent : colors.line }]} />;
  if (label === undefined) return <Row>{line}</Row>;

  return (
    <Row gap={12} style={styles.labelled}>
      {line}
      <Text variant="caption" weight={600} color={isAccented ? 'accent' : 'text3'}>
        {label}
      </Text>
      {!isAccented && line}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, height: 1 },
  labelled: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
