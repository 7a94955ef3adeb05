import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '#ui/button.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';

/** Overlays a message list, so that mounting or unmounting it causes no layout shift. */
export function FloatingButton({ edge, ...props }: ButtonProps & { edge: 'top' | 'bottom' }): ReactNode {
  return (
    <View style={[styles.layer, { [edge]: 8 }]}>
      <Button {...props} variant={edge === 'top' ? 'primary' : 'secondary'} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    start: GUTTER,
    end: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: RADIUS.full },
});
