import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '#ui/button.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';

/** Lies over a message list, so that its coming and going moves no message. */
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
