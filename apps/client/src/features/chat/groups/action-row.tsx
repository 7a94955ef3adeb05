import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

interface ActionRowProps {
  leading: ReactNode;
  title: string;
  detail: string;
  error?: string;
  children?: ReactNode;
}

/** A row that cannot be pressed itself, so that it can hold a button. */
export function ActionRow({ leading, title, detail, error, children }: ActionRowProps): ReactNode {
  return (
    <Row gap={12} style={styles.row}>
      {leading}
      <Column isFlexible>
        <Text weight={500} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" color={error ? 'danger' : 'text3'} aria-live="polite">
          {error ?? detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
