import Plus from '@lucide/icons/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../button.tsx';
import { List } from '../list.tsx';
import { Row } from '../stack.tsx';
import { Text } from '../text.tsx';
import { CardFrame } from './card.tsx';
import type { DragController } from './drag-controller.ts';
import { CARD_GAP } from './metrics.ts';
import { MoveMenu } from './move-menu.tsx';
import { t } from './translations.ts';
import type { BoardColumn, BoardProps, Card } from './types.ts';

const ESTIMATED_CARD_HEIGHT = 128;

interface ColumnViewProps<TCard extends Card> {
  board: BoardProps<TCard>;
  column: BoardColumn<TCard>;
  controller: DragController<TCard>;
  width: number;
}

interface ColumnItemProps<TCard extends Card> extends Pick<BoardProps<TCard>, 'selectedId' | 'renderCard'> {
  card: TCard;
  controller: DragController<TCard>;
  canMove: boolean;
}

function ColumnItem<TCard extends Card>({
  card,
  controller,
  selectedId,
  canMove,
  renderCard,
}: ColumnItemProps<TCard>): ReactNode {
  const isDragged = useStore(controller.store, ({ draggedCard }) => draggedCard?.id === card.id);

  return (
    <View style={[styles.item, isDragged && styles.dragged]}>
      <CardFrame
        title={card.title}
        isSelected={card.id === selectedId}
        onPress={() => controller.getOptions().onOpen?.(card)}
      >
        {renderCard(card)}
      </CardFrame>
      {canMove && <MoveMenu card={card} controller={controller} />}
    </View>
  );
}

export function ColumnView<TCard extends Card>({
  board,
  column,
  controller,
  width,
}: ColumnViewProps<TCard>): ReactNode {
  const { geometry } = controller;
  const { selectedId, renderCard } = board;
  const canMove = board.onMove !== undefined;
  const itemProps = useMemo(
    () => ({ controller, selectedId, canMove, renderCard }),
    [controller, selectedId, canMove, renderCard],
  );

  return (
    <View role="group" aria-label={column.title} style={{ width }}>
      <Row
        gap={8}
        style={styles.header}
        onLayout={(event) => geometry.setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <Text weight={600} role="heading" aria-level={2} numberOfLines={1} style={styles.title}>
          {column.title}
        </Text>
        <Text variant="label" color="text2" numberOfLines={1} style={styles.summary}>
          {column.summary}
        </Text>
        {board.onAdd && (
          <IconButton
            icon={Plus}
            label={t('addTo', { column: column.title })}
            onPress={() => board.onAdd?.(column.id)}
          />
        )}
      </Row>
      <List
        ref={(list) => geometry.setList(column.id, list)}
        data={column.cards}
        extraData={itemProps}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT}
        maintainVisibleContentPosition={false}
        renderItem={({ item }) => <ColumnItem {...itemProps} card={item} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingStart: 4 },
  title: { flexShrink: 1 },
  summary: { flex: 1 },
  item: { paddingBottom: CARD_GAP },
  dragged: { opacity: 0.35 },
});
