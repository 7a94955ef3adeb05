import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '#ui/button.tsx';
import { List, type ListHandle } from '#ui/list.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { HitRow } from './hit-row.tsx';
import type { PaletteRow, PaletteSection } from './palette-rows.ts';
import { t } from './translations.ts';

interface ResultListProps {
  sections: readonly PaletteSection[];
  words: readonly string[];
  /** Counts the rows of all sections. */
  selectedIndex: number | undefined;
  onOpen: (row: PaletteRow) => void;
  /** Without it, a truncated section ends with a hint. */
  onShowAll: ((kind: string, label: string) => void) | undefined;
}

function SectionHeading({
  section: { label, truncatedKind },
  onShowAll,
}: { section: PaletteSection } & Pick<ResultListProps, 'onShowAll'>): ReactNode {
  return (
    <Row justify="space-between" style={styles.heading}>
      <Text variant="label" weight={600} color="text2" role="heading" aria-level={2}>
        {label}
      </Text>
      {truncatedKind !== undefined && onShowAll && (
        <Button
          variant="link"
          label={t('showAll')}
          aria-label={t('showAllOf', { label })}
          onPress={() => onShowAll(truncatedKind, label)}
        />
      )}
    </Row>
  );
}

export function ResultList({
  sections,
  words,
  selectedIndex,
  onOpen,
  onShowAll,
}: ResultListProps): ReactNode {
  const listRef = useRef<ListHandle>(null);
  const items = sections.flatMap((section) => section.rows.map((row) => ({ id: row.id, row, section })));
  const isTruncated = !onShowAll && sections.some((section) => section.truncatedKind);
  const firstId = items[0]?.id;

  useEffect(() => {
    if (selectedIndex) listRef.current?.scrollIndexIntoView(selectedIndex);
    else listRef.current?.scrollToOffset(0);
  }, [selectedIndex, firstId]);

  return (
    <List
      ref={listRef}
      data={items}
      estimatedItemSize={56}
      keyboardDismissMode={selectedIndex === undefined ? 'on-drag' : 'none'}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        isTruncated ? (
          <Text variant="label" color="text3" style={styles.hint}>
            {t('truncated')}
          </Text>
        ) : null
      }
      renderItem={({ item: { row, section }, index }) => (
        <View style={styles.item}>
          {row === section.rows[0] && <SectionHeading section={section} onShowAll={onShowAll} />}
          <HitRow row={row} words={words} isSelected={index === selectedIndex} onPress={() => onOpen(row)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 8 },
  item: { paddingHorizontal: 8 },
  heading: { minHeight: 36, paddingTop: 4, paddingStart: 8 },
  hint: { padding: 16 },
});
