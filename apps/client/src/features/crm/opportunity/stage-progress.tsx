import type { Opportunity } from '@atrium/domain/crm/rows';
import { getOutcome, getProgressPercent } from '@atrium/domain/crm/stages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { t } from './translations.ts';

const OUTCOME_COLORS = { open: 'accent', won: 'success', lost: 'text3' } as const;
/** With more stages than this, only the current one is named. */
const MAX_LABELLED_STAGE_COUNT = 5;

export function StageProgress({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const { stage, stageOrder } = opportunity;
  const { colors } = useTheme();
  const styles = useStyles();
  const outcome = getOutcome(opportunity);
  const percent = getProgressPercent(opportunity);
  const color = OUTCOME_COLORS[outcome];
  const labelledStages = stageOrder.filter(
    (name) => name === stage || stageOrder.length <= MAX_LABELLED_STAGE_COUNT,
  );

  return (
    <Column gap={6} style={styles.progress}>
      <Row justify="space-between">
        <Text variant="label" color="text2">
          {outcome === 'lost'
            ? stage
            : t('stagePosition', { position: stageOrder.indexOf(stage) + 1, count: stageOrder.length })}
        </Text>
        <Text variant="label" weight={600} color={color}>
          {t('percent', { percent })}
        </Text>
      </Row>
      <View
        accessible
        role="progressbar"
        aria-label={t('progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </View>
      <Row gap={8} justify="space-between">
        {labelledStages.map((name) => (
          <Text
            key={name}
            variant="caption"
            weight={name === stage ? 600 : 400}
            color={name === stage ? 'text' : 'text3'}
            numberOfLines={1}
            style={styles.stage}
          >
            {name}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  progress: { paddingVertical: 4 },
  track: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.line },
  stage: { flexShrink: 1 },
}));
