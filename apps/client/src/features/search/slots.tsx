import Search from '@lucide/icons/icons/search';
import { usePathname } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { IconButton } from '#ui/button.tsx';
import { Icon } from '#ui/icon.tsx';
import { KeyCaps } from '#ui/key-caps.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { getSearchComponent } from './lazy.ts';
import { t } from './translations.ts';

const PALETTE_HOTKEY = 'Mod+k';

const SearchPalette = getSearchComponent('SearchPalette');
const usePaletteStore = create(() => ({ isOpen: false }));

const openPalette = (): void => usePaletteStore.setState({ isOpen: true });
const closePalette = (): void => usePaletteStore.setState({ isOpen: false });

export function PaletteHost(): ReactNode {
  const { isOpen } = usePaletteStore();
  const pathname = usePathname();
  useHotkeys([{ keys: [PALETTE_HOTKEY, '/'], label: t('searchEverything'), run: openPalette }], 'general');
  // A tapped notification navigates from outside the palette.
  useEffect(() => closePalette, [pathname]);

  return isOpen && <SearchPalette onClose={closePalette} />;
}

export function SearchButton(): ReactNode {
  return <IconButton icon={Search} label={t('searchEverything')} onPress={openPalette} />;
}

export function SearchBox(): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={t('searchEverything')} style={styles.box} onPress={openPalette}>
      <Icon glyph={Search} size={16} color="text3" />
      <Text variant="label" color="text3" style={styles.label}>
        {t('searchEverything')}
      </Text>
      {Platform.OS === 'web' && <KeyCaps hotkey={PALETTE_HOTKEY} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    width: '36%',
    maxWidth: 520,
    minHeight: 32,
    paddingStart: 10,
    paddingEnd: 5,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
