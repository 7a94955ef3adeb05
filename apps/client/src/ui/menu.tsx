import Check from '@lucide/icons/icons/check';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import { createRef, type ReactNode, type Ref, useState } from 'react';
import { type LayoutRectangle, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { IconButton } from './button.tsx';
import { Dialog } from './dialog.tsx';
import { type Glyph, Icon } from './icon.tsx';
import { Overlay } from './overlay.tsx';
import { ScrollView } from './scroll-view.tsx';
import { Text } from './text.tsx';
import { createStyleHook, useTheme } from './theme.tsx';
import { GUTTER, OVERLAY_SHADOW, RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

const MIN_WIDTH = 220;
const EDGE_GAP = 8;

export interface MenuItem {
  readonly label: string;
  readonly icon?: Glyph;
  /** Makes the item one of a set of choices. */
  readonly isChecked?: boolean;
  /** Puts the item last, under a line. */
  readonly isDestructive?: boolean;
  readonly onSelect: () => void;
}

interface MenuTrigger {
  readonly ref: Ref<View>;
  readonly onPress: () => void;
}

interface MenuProps {
  label: string;
  /** A function is called only while the menu is open, so that list rows do not build their items. */
  items: readonly MenuItem[] | (() => readonly MenuItem[]);
  /** Further `MenuRow`s, between `items` and the destructive ones. */
  renderExtraRows?: (onClose: () => void) => ReactNode;
  /** Spread the argument onto the control that opens the menu. */
  renderTrigger: (trigger: MenuTrigger) => ReactNode;
}

/** Without `onClose`, the menu stays open. */
export function MenuRow({ item, onClose }: { item: MenuItem; onClose?: () => void }): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();

  function selectItem(): void {
    onClose?.();
    item.onSelect();
  }

  return (
    <Touchable role="menuitem" aria-current={item.isChecked} style={styles.item} onPress={selectItem}>
      {item.icon && (
        <Icon glyph={item.icon} size={isPhone ? 20 : 16} color={item.isDestructive ? 'danger' : 'text2'} />
      )}
      <Text color={item.isDestructive ? 'danger' : 'text'} numberOfLines={1} style={styles.label}>
        {item.label}
      </Text>
      {item.isChecked && <Icon glyph={Check} size={16} color="accent" />}
    </Touchable>
  );
}

/** Opens towards the larger half of the window, and stays inside it. */
function getPopoverPosition(anchor: LayoutRectangle, viewport: { width: number; height: number }): ViewStyle {
  const width = Math.max(MIN_WIDTH, anchor.width);
  const left = Math.min(anchor.x, viewport.width - width - EDGE_GAP);
  const top = anchor.y + anchor.height + 4;

  return anchor.y < viewport.height / 2
    ? { width, left, top, maxHeight: viewport.height - top - EDGE_GAP }
    : { width, left, bottom: viewport.height - anchor.y + 4, maxHeight: anchor.y - 2 * EDGE_GAP };
}

interface MenuOverlayProps extends Pick<MenuProps, 'label' | 'items' | 'renderExtraRows'> {
  /** In window coordinates. Without it, the menu is a dialog. */
  anchor?: LayoutRectangle;
  /** Above the items of a dialog. */
  header?: ReactNode;
  onClose: () => void;
}

/** The open state of `Menu`, for a menu that must outlive its trigger. */
export function MenuOverlay({
  label,
  items,
  anchor,
  header,
  renderExtraRows,
  onClose,
}: MenuOverlayProps): ReactNode {
  const styles = useStyles();
  const viewport = useWindowDimensions();
  const allItems = typeof items === 'function' ? items() : items;
  const safeItems = allItems.filter((item) => !item.isDestructive);
  const destructiveItems = allItems.filter((item) => item.isDestructive);
  const renderRow = (item: MenuItem, index: number): ReactNode => (
    <MenuRow key={index} item={item} onClose={onClose} />
  );
  const rows = (
    <>
      {safeItems.map(renderRow)}
      {renderExtraRows?.(onClose)}
      {safeItems.length > 0 && destructiveItems.length > 0 && (
        <View role="separator" style={styles.separator} />
      )}
      {destructiveItems.map(renderRow)}
    </>
  );

  return anchor ? (
    <Overlay label={label} hasScrim={false} onClose={onClose}>
      <ScrollView role="menu" style={[styles.popover, getPopoverPosition(anchor, viewport)]}>
        {rows}
      </ScrollView>
    </Overlay>
  ) : (
    <Dialog title={label} layout="rows" onClose={onClose}>
      {header}
      <View role="menu">{rows}</View>
    </Dialog>
  );
}

/** A sheet on phones, and a popover at its trigger on larger screens. */
export function Menu({ renderTrigger, ...props }: MenuProps): ReactNode {
  const { isPhone } = useTheme();
  const [trigger] = useState(() => createRef<View>());
  const [placement, setPlacement] = useState<Pick<MenuOverlayProps, 'anchor'>>();

  function openMenu(): void {
    if (isPhone) return setPlacement({});

    trigger.current?.measureInWindow((x, y, width, height) =>
      setPlacement({ anchor: { x, y, width, height } }),
    );
  }

  return (
    <>
      {renderTrigger({ ref: trigger, onPress: openMenu })}
      {placement && <MenuOverlay {...props} {...placement} onClose={() => setPlacement(undefined)} />}
    </>
  );
}

interface MenuButtonProps extends Omit<MenuProps, 'renderTrigger'> {
  /** Defaults to an ellipsis. */
  icon?: Glyph;
  /** Defaults to `label`, which is the title of the menu. */
  buttonLabel?: string;
  isBusy?: boolean;
}

/** A `Menu` whose trigger is an icon button. */
export function MenuButton({ icon = Ellipsis, buttonLabel, isBusy, ...props }: MenuButtonProps): ReactNode {
  return (
    <Menu
      {...props}
      renderTrigger={(trigger) => (
        <IconButton {...trigger} icon={icon} label={buttonLabel ?? props.label} isBusy={isBusy} />
      )}
    />
  );
}

const useStyles = createStyleHook(({ colors, cardStyle, isPhone, targetSize }) => ({
  popover: {
    ...cardStyle,
    position: 'absolute',
    padding: 4,
    boxShadow: OVERLAY_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isPhone ? 12 : 8,
    minHeight: isPhone ? 48 : targetSize,
    paddingHorizontal: isPhone ? GUTTER : 8,
    borderRadius: isPhone ? 0 : RADIUS.row,
  },
  separator: { height: 1, marginVertical: 4, backgroundColor: colors.line },
  label: { flex: 1 },
}));
