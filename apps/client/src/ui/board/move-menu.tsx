import ArrowDown from '@lucide/icons/icons/arrow-down';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import ArrowUp from '@lucide/icons/icons/arrow-up';
import ArrowUpToLine from '@lucide/icons/icons/arrow-up-to-line';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import type { ReactNode } from 'react';

import { type Glyph, Icon } from '../icon.tsx';
import { Menu, type MenuItem } from '../menu.tsx';
import { createStyleHook } from '../theme.tsx';
import { RADIUS } from '../tokens.ts';
import { Touchable } from '../touchable.tsx';
import type { BoardOptions, DragController } from './drag-controller.ts';
import { describeMove, describeSortedMove } from './moves.ts';
import { t } from './translations.ts';
import type { Card, CardMove } from './types.ts';

interface MoveMenuProps<TCard extends Card> {
  card: TCard;
  controller: DragController<TCard>;
}

function listMenuItems<TCard extends Card>(
  id: string,
  { columns, isSorted, onMove }: BoardOptions<TCard>,
): MenuItem[] {
  const column = columns.find(({ cards }) => cards.some((card) => card.id === id));
  if (!column) return [];

  const index = column.cards.findIndex((card) => card.id === id);
  const items: MenuItem[] = [];

  function addItem(label: string, icon: Glyph, move: CardMove | undefined): void {
    if (move) items.push({ label, icon, onSelect: () => onMove?.(move) });
  }

  if (!isSorted) {
    if (index > 1) addItem(t('moveToTop'), ArrowUpToLine, describeMove(id, column, 0));
    if (index > 0) addItem(t('moveUp'), ArrowUp, describeMove(id, column, index - 1));
    if (index < column.cards.length - 1) {
      addItem(t('moveDown'), ArrowDown, describeMove(id, column, index + 2));
    }
  }
  for (const target of columns.filter((other) => other !== column)) {
    const move = isSorted ? describeSortedMove(id, target) : describeMove(id, target, 0);
    addItem(t('moveTo', { column: target.title }), ArrowRight, move);
  }
  return items;
}

/** Offers every move without dragging, for keyboards and screen readers. */
export function MoveMenu<TCard extends Card>({ card, controller }: MoveMenuProps<TCard>): ReactNode {
  const styles = useStyles();
  const label = t('move', { title: card.title });

  return (
    <Menu
      label={label}
      items={() => listMenuItems(card.id, controller.getOptions())}
      renderTrigger={(trigger) => (
        <Touchable {...trigger} aria-label={label} style={styles.button}>
          <Icon glyph={Ellipsis} size={16} color="text3" />
        </Touchable>
      )}
    />
  );
}

const useStyles = createStyleHook(({ targetSize }) => ({
  button: {
    position: 'absolute',
    top: 24 - targetSize / 2,
    end: 22 - targetSize / 2,
    width: targetSize,
    height: targetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
}));
