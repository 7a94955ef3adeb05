import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../stack.tsx';
import { createStyleHook } from '../theme.tsx';
import { RADIUS } from '../tokens.ts';

export function PageDots({ count, currentIndex }: { count: number; currentIndex: number }): ReactNode {
  const styles = useStyles();

  return (
    <Row aria-hidden gap={6} padding={10} justify="center">
      {Array.from({ length: count }, (_item, index) => (
        <View key={index} style={[styles.dot, index === currentIndex && styles.current]} />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: { width: 6, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.control },
  current: { width: 18, backgroundColor: colors.accent },
}));
