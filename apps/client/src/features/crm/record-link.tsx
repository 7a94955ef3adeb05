import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '#ui/text.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

/** Opens a related record from a `Section`. */
export function RecordLink({
  href,
  title,
  detail,
}: {
  href: string;
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <Touchable role="link" hitSlop={detail ? 0 : 8} style={styles.link} onPress={() => router.navigate(href)}>
      <Text color="accent" weight={500} numberOfLines={1}>
        {title}
      </Text>
      {detail ? (
        <Text variant="label" color="text3" numberOfLines={1}>
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    maxWidth: '100%',
    boxSizing: 'content-box',
    margin: -4,
    padding: 4,
    borderRadius: RADIUS.row,
  },
});
