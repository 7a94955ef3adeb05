import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import { LONG_PRESS_MS } from './metrics.ts';
import type { DragSurfaceProps } from './types.ts';

/** One gesture covers the board, because a card's own would end when its list unmounts the card. */
export function DragSurface({ handler, children }: DragSurfaceProps): ReactNode {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('board-drag')
        .activateAfterLongPress(LONG_PRESS_MS)
        .maxPointers(1)
        .runOnJS(true)
        .onStart((event) => handler.startDrag(event))
        .onUpdate((event) => handler.moveDrag(event))
        .onEnd((_event, isReleased) => isReleased && handler.dropCard())
        .onFinalize(() => handler.cancelDrag()),
    [handler],
  );

  return (
    <GestureHandlerRootView style={styles.surface}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
