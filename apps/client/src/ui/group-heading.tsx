import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text.tsx';
import { GUTTER } from './tokens.ts';

/** Starts a group of rows in a list. */
export function GroupHeading({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="label" weight={600} color="text2" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 4 },
});
