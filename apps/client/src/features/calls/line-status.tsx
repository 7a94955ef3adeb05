import { type ForwardRule, forwardRuleKind } from '@atrium/domain/calls/rows';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUser } from '#platform/people/directory.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { useTheme } from '#ui/theme.tsx';
import { type ColorName, RADIUS } from '#ui/tokens.ts';

import { type LineStatus, useLineStore } from './line/line-store.ts';
import { useParty } from './party.tsx';
import { usePhoneNumbers } from './phone-numbers.ts';
import { t } from './translations.ts';

export function useLineStatus(): LineStatus | 'offline' {
  const status = useLineStore((state) => state.status);
  return useIsOffline() ? 'offline' : status;
}

export function StatusDot({ color }: { color: ColorName }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useTheme().colors[color] }]} />;
}

function StatusLine({ color, text }: { color: ColorName; text: string }): ReactNode {
  return (
    <Row gap={6}>
      <StatusDot color={color} />
      <Text variant="label" color="text2" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

function ForwardingLine({ rule }: { rule: ForwardRule }): ReactNode {
  const { name } = useParty(rule.target);
  return <StatusLine color="accent" text={t('forwardingSummary', { name, mode: t(rule.mode) })} />;
}

export function LineSummary(): ReactNode {
  const status = useLineStatus();
  const userId = useUserId();
  const user = useUser(userId);
  const rule = useRow(forwardRuleKind, userId).row;
  const { formatNumber } = usePhoneNumbers();
  const number = user?.businessNumber
    ? formatNumber(user.businessNumber)
    : t('extension', { number: user?.phoneExtension ?? '' });

  return (
    <Column gap={4}>
      <StatusLine
        color={status === 'registered' ? 'success' : 'warning'}
        text={t(`line.${status}`, { number })}
      />
      {rule?.enabled && <ForwardingLine rule={rule} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  text: { flexShrink: 1 },
});
