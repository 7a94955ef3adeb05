import LayoutGrid from '@lucide/icons/icons/layout-grid';
import { router, usePathname } from 'expo-router';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { PANE_WIDTH, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { useDestinations } from '../data/viewer.ts';
import type { Destination } from '../feature.ts';
import { useHotkeys } from '../hotkeys/use-hotkeys.ts';
import { t } from '../translations.ts';
import { useCurrentDestination } from './use-current-destination.ts';

const MORE: Destination = { label: t('more'), icon: LayoutGrid, href: '/more', placement: 'tab' };

interface NavigationItemProps {
  destination: Destination;
  isSelected: boolean;
  /** Set while the current route belongs to `destination`. */
  pathname: string | undefined;
}

/** Navigates to the module's last route or, if the module is the current one, to its index route. */
const NavigationItem = memo(function NavigationItem({
  destination: { label, icon, href, hotkey, Badge },
  isSelected,
  pathname,
}: NavigationItemProps): ReactNode {
  const styles = useStyles();
  const lastPathname = useRef(href);

  useEffect(() => {
    if (pathname !== undefined) lastPathname.current = pathname;
  }, [pathname]);

  function openDestination(): void {
    if (pathname === undefined) router.navigate(lastPathname.current);
    else if (pathname !== href) router.dismissTo(href);
  }

  useHotkeys([hotkey !== undefined && { keys: [`g ${hotkey}`], label, run: openDestination }], 'navigation');

  return (
    <Touchable
      role="link"
      aria-current={isSelected && 'page'}
      style={[styles.item, isSelected && styles.selected]}
      activeStyle={isSelected ? styles.selected : undefined}
      onPress={openDestination}
    >
      <Icon glyph={icon} size={20} color={isSelected ? 'accent' : 'text2'} />
      <Text
        variant="micro"
        weight={isSelected ? 600 : 500}
        color={isSelected ? 'accent' : 'text3'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
      <View style={styles.badge}>{Badge && <Badge />}</View>
    </Touchable>
  );
});

export function TabBar(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const destinations = useDestinations();
  const current = useCurrentDestination();
  if (destinations.length === 0 || current?.isFullScreen?.(pathname)) return null;

  const tabs = [...destinations.filter((destination) => destination.placement === 'tab'), MORE];
  const selectedTab = current?.placement === 'tab' ? current : MORE;

  return (
    <Row role="navigation" aria-label={t('navigation')} align="stretch" style={styles.tabBar}>
      {tabs.map((tab) => (
        <NavigationItem
          key={tab.href}
          destination={tab}
          isSelected={tab === selectedTab}
          pathname={tab === current || tab.href === pathname ? pathname : undefined}
        />
      ))}
    </Row>
  );
}

export function Rail(): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const current = useCurrentDestination();
  const destinations = useDestinations();

  const renderItem = (destination: Destination): ReactNode => (
    <NavigationItem
      key={destination.href}
      destination={destination}
      isSelected={destination === current}
      pathname={destination === current ? pathname : undefined}
    />
  );

  return (
    <Column role="navigation" aria-label={t('navigation')} style={styles.rail}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.railItems}>
        {destinations.filter((destination) => destination.placement !== 'footer').map(renderItem)}
      </ScrollView>
      <Column>
        {destinations.filter((destination) => destination.placement === 'footer').map(renderItem)}
      </Column>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  tabBar: { minHeight: 56, borderTopWidth: 1, borderColor: colors.line },
  rail: {
    width: PANE_WIDTH.rail,
    paddingHorizontal: 4,
    paddingVertical: 8,
    borderEndWidth: 1,
    borderColor: colors.line,
  },
  railItems: { flexGrow: 1 },
  item: {
    // The rail's items shrink before it scrolls, so that all fit on a laptop.
    ...(isPhone ? { flex: 1, minHeight: 52 } : { flexGrow: 1, minHeight: 44, maxHeight: 54 }),
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.row,
  },
  selected: { backgroundColor: isPhone ? 'transparent' : colors.accentSoft },
  // A long count grows to both sides, and so stays within the rail.
  badge: { position: 'absolute', top: 3, start: '50%', width: 40, marginStart: -6, alignItems: 'center' },
}));
