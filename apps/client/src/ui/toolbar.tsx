import type { ReactNode } from 'react';

import { ScrollView } from './scroll-view.tsx';
import { createStyleHook } from './theme.tsx';
import { GUTTER } from './tokens.ts';

/** The row of view switches and filter chips under a header. It scrolls sideways when they do not fit. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  toolbar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderColor: colors.line },
  content: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
}));
