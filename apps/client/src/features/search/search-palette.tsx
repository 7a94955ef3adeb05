import { translateMessage } from '@atrium/domain/engine/i18n';
import { MAX_HIT_COUNT, MAX_QUERY_LENGTH } from '@atrium/domain/search/requests';
import { splitWords } from '@atrium/domain/search/tokens';
import CloudOff from '@lucide/icons/icons/cloud-off';
import Search from '@lucide/icons/icons/search';
import X from '@lucide/icons/icons/x';
import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '#ui/banner.tsx';
import { IconButton } from '#ui/button.tsx';
import { EmptyState, LoadingState } from '#ui/empty-state.tsx';
import { KeyCaps } from '#ui/key-caps.tsx';
import { Overlay } from '#ui/overlay.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER, OVERLAY_SHADOW, RADIUS } from '#ui/tokens.ts';

import { FilterBar } from './filter-bar.tsx';
import { buildSearchInput, type Filters } from './filters.ts';
import { type PaletteRow, usePaletteSections } from './palette-rows.ts';
import { ResultList } from './result-list.tsx';
import { t } from './translations.ts';
import { useSearchResults } from './use-search-results.ts';

const STEPS_BY_KEY: Readonly<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

const KEY_HINTS = [
  { hotkey: 'ArrowUp+ArrowDown', label: t('move') },
  { hotkey: 'Enter', label: t('open') },
  { hotkey: 'Escape', label: t('close') },
];

function KeyHints(): ReactNode {
  const styles = useStyles();

  return (
    <Row aria-hidden gap={GUTTER} style={styles.hints}>
      {KEY_HINTS.map(({ hotkey, label }) => (
        <Row key={hotkey} gap={6}>
          <KeyCaps hotkey={hotkey} />
          <Text variant="caption" color="text3">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function SearchPalette({ onClose }: { onClose: () => void }): ReactNode {
  const { isPhone, layout } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [selectedId, setSelectedId] = useState<string>();

  const input = useMemo(() => buildSearchInput(text, filters), [text, filters]);
  const results = useSearchResults(input);
  const isSearching = input.q !== '' && results?.input !== input;
  const words = splitWords(text);
  const sections = usePaletteSections(
    results?.groups ?? [],
    words,
    input.q === '' || !Object.values(filters).some(Boolean),
  );
  const rows = sections.flatMap((section) => section.rows);
  const selectedIndex = Math.max(
    0,
    rows.findIndex((row) => row.id === selectedId),
  );

  function changeText(newText: string): void {
    setText(newText);
    setSelectedId(undefined);
  }

  function openRow(row: PaletteRow | undefined): void {
    if (!row) return;

    onClose();
    router.navigate(row.href);
  }

  function moveSelection(event: TextInputKeyPressEvent): void {
    const step = STEPS_BY_KEY[event.nativeEvent.key];
    if (!step) return;

    event.preventDefault();
    setSelectedId(rows.at((selectedIndex + step) % rows.length)?.id);
  }

  function showAll(kind: string, label: string): void {
    setFilters({ ...filters, kind: { label, input: { kind, limit: MAX_HIT_COUNT } } });
  }

  return (
    <Overlay label={t('searchEverything')} style={styles.layer} onClose={onClose}>
      <Column
        style={
          isPhone ? [styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }] : styles.panel
        }
      >
        <Column gap={10} padding={12} style={styles.header}>
          <Row gap={4}>
            <Column isFlexible>
              <SearchField
                label={t('searchEverything')}
                autoFocus
                maxLength={MAX_QUERY_LENGTH}
                blurOnSubmit={isPhone}
                value={text}
                onChangeText={changeText}
                aria-autocomplete="list"
                onKeyPress={moveSelection}
                onSubmitEditing={isPhone ? undefined : () => openRow(rows[selectedIndex])}
              />
            </Column>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <FilterBar filters={filters} onChange={setFilters} />
        </Column>
        {results?.isLocal && (
          <Banner
            tone="warning"
            icon={CloudOff}
            title={results.problem ? translateMessage(results.problem.detail) : t('offline')}
            message={t('localMessage')}
          />
        )}
        {rows.length > 0 && (
          <ResultList
            sections={sections}
            words={words}
            selectedIndex={isPhone ? undefined : selectedIndex}
            onOpen={openRow}
            onShowAll={filters.kind ? undefined : showAll}
          />
        )}
        {rows.length === 0 &&
          (isSearching ? (
            <LoadingState />
          ) : (
            <EmptyState icon={Search} title={t('emptyTitle')} message={t('emptyMessage')} />
          ))}
        {layout === 'desktop' && <KeyHints />}
      </Column>
    </Overlay>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  layer: { alignItems: isPhone ? 'stretch' : 'center' },
  screen: { flex: 1, backgroundColor: colors.surface },
  panel: {
    flexShrink: 1,
    width: 680,
    height: 640,
    marginVertical: 56,
    overflow: 'hidden',
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.raised,
    boxShadow: OVERLAY_SHADOW,
  },
  header: { borderBottomWidth: 1, borderColor: colors.line },
  hints: {
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
}));
