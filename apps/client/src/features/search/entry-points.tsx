import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useEffect } from 'react';
import { create } from 'zustand';

import { IconButton } from '#ui/button.tsx';
import { Icon } from '#ui/icon.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { getSearchComponent } from './lazy.ts';
import { subscribeToShortcut } from './shortcut/subscribe';
import { t } from './translations.ts';

const SearchPalette = getSearchComponent('SearchPalette');
const usePaletteStore = create(() => ({ isOpen: false }));

const openPalette = (): void => usePaletteStore.setState({ isOpen: true });
const closePalette = (): void => usePaletteStore.setState({ isOpen: false });

export function PaletteHost(): ReactNode {
  const { isOpen } = usePaletteStore();
  useEffect(() => subscribeToShortcut(openPalette), []);
  useEffect(() => closePalette, []);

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
      <Text variant="caption" color="text3">
        {t('shortcut')}
      </Text>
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
    paddingHorizontal: 10,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
