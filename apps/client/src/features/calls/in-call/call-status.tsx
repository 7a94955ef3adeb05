import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CallState } from '#ports/phone.ts';
import { formatDuration } from '#ui/format.ts';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import type { TextVariant } from '#ui/tokens.ts';

import { StatusDot } from '../line-status.tsx';
import { t } from '../translations.ts';

const TICK_INTERVAL_MS = 250;

function countSecondsSince(startMs: number | undefined): number {
  return startMs === undefined ? 0 : Math.floor((Date.now() - startMs) / 1000);
}

/** The timer of an answered call, or else its phase. */
export function CallStatus({ state, variant }: { state: CallState; variant: TextVariant }): ReactNode {
  const { phase, isHeld, answeredAtMs } = state;
  const [elapsedSeconds, setElapsedSeconds] = useState(() => countSecondsSince(answeredAtMs));
  const time = formatDuration(elapsedSeconds).padStart(5, '0');
  const activeText = isHeld ? `${t('onHold')} · ${time}` : time;

  useEffect(() => {
    const timer = setInterval(() => setElapsedSeconds(countSecondsSince(answeredAtMs)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [answeredAtMs]);

  return (
    <Row gap={8}>
      <StatusDot color={phase === 'active' && !isHeld ? 'success' : 'warning'} />
      <Text role="timer" variant={variant} weight={500} style={styles.figures}>
        {phase === 'active' ? activeText : t(`phase.${phase}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
});
