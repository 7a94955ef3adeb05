import SearchX from '@lucide/icons/icons/search-x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLocalValue } from '#platform/data/client.ts';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { SearchField } from '#ui/search-field.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { EmojiButton, LARGE_EMOJI_BUTTON_SIZE } from './emoji-button.tsx';
import { type EmojiEntry, searchEmoji } from './emoji-search.ts';

const MAX_COLUMN_COUNT = 10;
const RECENT_COUNT = 20;
const TONE_SAMPLES = ['✋', '✋🏻', '✋🏼', '✋🏽', '✋🏾', '✋🏿'];

function getVariant(variants: readonly string[], toneIndex: number): string {
  return variants[toneIndex] ?? variants[0] ?? '';
}

export default function EmojiPicker({ onSelect }: { onSelect: (emoji: string) => void }): ReactNode {
  const { layout } = useTheme();
  const { width } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [recentIds, setRecentIds] = useLocalValue<string[]>('emoji/recent');
  const [toneIndex = 0, setToneIndex] = useLocalValue<number>('emoji/tone');
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor((width - 2 * GUTTER) / LARGE_EMOJI_BUTTON_SIZE));

  const rows = useMemo(() => {
    const matches = searchEmoji(query, recentIds ?? []);
    return Array.from({ length: Math.ceil(matches.length / columnCount) }, (_, index) => ({
      id: String(index),
      entries: matches.slice(index * columnCount, (index + 1) * columnCount),
    }));
  }, [query, recentIds, columnCount]);

  function selectEntry(entry: EmojiEntry | undefined): void {
    if (!entry) return;
    setRecentIds([...new Set([entry.id, ...(recentIds ?? [])])].slice(0, RECENT_COUNT));
    onSelect(getVariant(entry.variants, toneIndex));
  }

  return (
    <>
      <Row gap={8} padding={GUTTER}>
        <Column isFlexible>
          <SearchField
            label={t('searchEmoji')}
            autoFocus={layout === 'desktop'}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => selectEntry(rows[0]?.entries[0])}
          />
        </Column>
        <EmojiButton
          emoji={getVariant(TONE_SAMPLES, toneIndex)}
          label={t('skinTone')}
          isLarge
          onPress={() => setToneIndex((toneIndex + 1) % TONE_SAMPLES.length)}
        />
      </Row>
      {rows.length === 0 ? (
        <EmptyState icon={SearchX} title={t('noEmojiTitle')} message={t('noEmojiMessage')} />
      ) : (
        <List
          key={query}
          data={rows}
          extraData={toneIndex}
          estimatedItemSize={LARGE_EMOJI_BUTTON_SIZE}
          renderItem={({ item }) => (
            <Row style={styles.row}>
              {item.entries.map((entry) => (
                <EmojiButton
                  key={entry.id}
                  emoji={getVariant(entry.variants, toneIndex)}
                  label={entry.label}
                  isLarge
                  onPress={() => selectEntry(entry)}
                />
              ))}
            </Row>
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER },
});
