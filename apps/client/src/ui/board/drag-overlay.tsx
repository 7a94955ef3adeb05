import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useStore } from 'zustand';

import { createStyleHook } from '../theme.tsx';
import { RADIUS } from '../tokens.ts';
import { CardFrame } from './card.tsx';
import type { DragController } from './drag-controller.ts';
import { CARD_GAP } from './metrics.ts';
import type { BoardProps, Card } from './types.ts';

interface DragOverlayProps<TCard extends Card> {
  board: BoardProps<TCard>;
  controller: DragController<TCard>;
  width: number;
}

/** The dragged card, and a marker for the gap or the column where it would land. */
export function DragOverlay<TCard extends Card>({
  board,
  controller,
  width,
}: DragOverlayProps<TCard>): ReactNode {
  const styles = useStyles();
  const card = useStore(controller.store, ({ draggedCard }) => draggedCard);
  if (!card) return null;

  const { cardPosition, markerPosition } = controller;
  const markerStyle = board.isSorted
    ? [styles.columnMarker, { width, transform: [{ translateX: markerPosition.x }] }]
    : [styles.gapMarker, { width, transform: markerPosition.getTranslateTransform() }];

  return (
    <View aria-hidden style={styles.overlay}>
      <Animated.View style={[styles.card, { width, transform: cardPosition.getTranslateTransform() }]}>
        <CardFrame title={card.title} isRaised>
          {board.renderCard(card)}
        </CardFrame>
      </Animated.View>
      <Animated.View style={markerStyle} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  card: { position: 'absolute', opacity: 0.92 },
  gapMarker: {
    position: 'absolute',
    top: -CARD_GAP / 2 - 2,
    height: 4,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  columnMarker: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    borderRadius: RADIUS.card,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
  },
}));
