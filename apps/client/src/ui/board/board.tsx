import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  useWindowDimensions,
  View,
} from 'react-native';
import { useStore } from 'zustand';

import { ScrollView } from '../scroll-view.tsx';
import { createStyleHook, useTheme } from '../theme.tsx';
import { GUTTER } from '../tokens.ts';
import { ColumnView } from './column.tsx';
import { DragController } from './drag-controller.ts';
import { DragOverlay } from './drag-overlay.tsx';
import { DragSurface } from './drag-surface';
import { COLUMN_GAP, getColumnWidth } from './metrics.ts';
import { PageDots } from './page-dots.tsx';
import type { BoardProps, Card } from './types.ts';

/** Virtualised columns of cards, which move by mouse, by a long press and through each card's menu. */
export function Board<TCard extends Card>(board: BoardProps<TCard>): ReactNode {
  const { columns } = board;
  const { isPhone } = useTheme();
  const styles = useStyles();
  const [controller] = useState(() => new DragController<TCard>());
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const isSnapping = useStore(controller.store, ({ draggedCard }) => isPhone && !draggedCard);
  const columnWidth = getColumnWidth(width, columns.length, isPhone);

  useLayoutEffect(() => {
    controller.setOptions(board);
    controller.geometry.setLayout({ width, columnWidth, columnIds: columns.map((column) => column.id) });
  });
  useEffect(() => () => controller.cancelDrag(), [controller]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser reports a width of 0 while another screen hides the board.
    if (layout.width > 0) setWidth(layout.width);
  }

  function handleScroll({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>): void {
    controller.geometry.setScrollX(contentOffset.x);
    if (isPhone) setPageIndex(Math.round(contentOffset.x / (columnWidth + COLUMN_GAP)));
  }

  return (
    <View style={styles.board} onLayout={handleLayout}>
      <DragSurface handler={controller}>
        <ScrollView
          ref={(scrollView) => controller.geometry.setScrollView(scrollView)}
          horizontal
          showsHorizontalScrollIndicator={!isPhone}
          snapToInterval={isSnapping ? columnWidth + COLUMN_GAP : undefined}
          decelerationRate="fast"
          scrollEventThrottle={16}
          contentContainerStyle={styles.columns}
          onScroll={handleScroll}
        >
          {columns.map((column) => (
            <ColumnView
              key={column.id}
              board={board}
              column={column}
              controller={controller}
              width={columnWidth}
            />
          ))}
        </ScrollView>
        <DragOverlay board={board} controller={controller} width={columnWidth} />
      </DragSurface>
      {isPhone && columns.length > 1 && <PageDots count={columns.length} currentIndex={pageIndex} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  board: { flex: 1, backgroundColor: colors.panel },
  columns: { gap: COLUMN_GAP, paddingHorizontal: GUTTER },
}));
