import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { compareText } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { type DirectoryItem, DirectoryRow } from './directory/directory-row.tsx';
import { ExpandableItems } from './expandable-items.tsx';

interface RelatedSectionProps {
  title: string;
  items: readonly DirectoryItem[];
  /** Without it, an empty section is left out. */
  emptyMessage?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function RelatedSection({
  items,
  emptyMessage,
  children,
  ...sectionProps
}: RelatedSectionProps): ReactNode {
  const sortedItems = useMemo(
    () => [...items].sort((left, right) => compareText(left.name, right.name)),
    [items],
  );
  if (items.length === 0 && emptyMessage === undefined) return null;

  return (
    <Section {...sectionProps}>
      {items.length === 0 ? (
        <Text variant="label" color="text3">
          {emptyMessage}
        </Text>
      ) : (
        <Column style={styles.rows}>
          <ExpandableItems
            items={sortedItems}
            renderItem={(item) => <DirectoryRow key={item.id} item={item} />}
          />
        </Column>
      )}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Offsets the padding of the list rows.
  rows: { marginHorizontal: -GUTTER, marginVertical: -6 },
});
