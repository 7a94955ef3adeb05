import Check from '@lucide/icons/icons/check';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Clock from '@lucide/icons/icons/clock';
import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { Icon } from '#ui/icon.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import type { TimelineItem } from '../timeline/timeline.ts';
import { t } from '../translations.ts';

const STATUS_ICONS = { pending: Clock, sent: Check, failed: CircleAlert };

export function MessageStatus({ status, entryId }: Pick<TimelineItem, 'status' | 'entryId'>): ReactNode {
  const client = useClient();
  if (!status) return null;

  const color = status === 'failed' ? 'danger' : 'text3';
  return (
    <Row gap={4}>
      <Icon glyph={STATUS_ICONS[status]} size={12} color={color} />
      <Text variant="caption" weight={500} color={color}>
        {t(status)}
      </Text>
      {status === 'failed' && entryId !== undefined && (
        <>
          <Button variant="link" label={t('retry')} onPress={() => client.retryEntry(entryId)} />
          <Button variant="link" label={t('discard')} onPress={() => client.discardEntry(entryId)} />
        </>
      )}
    </Row>
  );
}
