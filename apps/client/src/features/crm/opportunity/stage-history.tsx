import type { Opportunity } from '@atrium/domain/crm/rows';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUserNames } from '#platform/people/directory.ts';
import { formatShortDate } from '#ui/format.ts';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { formatPastDate } from './dates.ts';
import { t } from './translations.ts';

export function StageHistory({ entries }: { entries: Opportunity['stageHistory'] }): ReactNode {
  const styles = useStyles();
  const newestFirst = [...entries].reverse();
  const userNames = useUserNames(newestFirst.map((entry) => entry.byId));

  return (
    <Section title={t('stageHistory')}>
      <Column role="list" aria-label={t('stageHistory')} gap={10}>
        {newestFirst.map(({ stage, at }, index) => (
          <Row key={index} role="listitem" gap={12} align="stretch">
            <Column align="center">
              <View style={[styles.dot, index === 0 && styles.currentDot]} />
              {index < entries.length - 1 && <View style={styles.connector} />}
            </Column>
            <Column isFlexible>
              <Text variant="label" weight={index === 0 ? 600 : 500}>
                {stage}
              </Text>
              <Text variant="caption" color="text3">
                {userNames[index]}
              </Text>
            </Column>
            <Text variant="caption" color="text3">
              {formatPastDate(at, formatShortDate)}
            </Text>
          </Row>
        ))}
      </Column>
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.control,
  },
  currentDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  // The negative margin spans the gap down to the next dot.
  connector: { flex: 1, width: 2, marginBottom: -15, backgroundColor: colors.line },
}));
