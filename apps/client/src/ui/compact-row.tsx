import type { ReactNode } from 'react';

import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

/** One line of a sidebar or of a list of suggestions. */
export function CompactRow(props: Omit<TouchableProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} style={styles.row} />;
}

const useStyles = createStyleHook(({ targetSize }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: targetSize,
    paddingHorizontal: 8,
    borderRadius: RADIUS.row,
  },
}));
