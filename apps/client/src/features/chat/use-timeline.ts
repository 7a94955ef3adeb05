import { sendMessage } from '@atrium/domain/chat/message-commands';
import { messageKind } from '@atrium/domain/chat/rows';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { useMemo, useState } from 'react';

import { useOutboxEntries } from '#platform/data/outbox.ts';
import { type LoadState, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

import { buildTimeline, type TimelineItem } from './timeline.ts';

interface Timeline extends LoadState {
  readonly items: TimelineItem[];
  readonly loadOlder: () => void;
}

export function useTimeline(conversationId: string): Timeline {
  const userId = useUserId();
  const [minRowCount, setMinRowCount] = useState(DEFAULT_PAGE_SIZE);
  const { rows, isLoaded, isComplete, hasMore } = useRows(messageKind, {
    where: { conversationId },
    minRowCount,
  });
  const allEntries = useOutboxEntries(sendMessage);

  const items = useMemo(() => {
    const outboxEntries = allEntries.filter((entry) => entry.input.conversationId === conversationId);
    return buildTimeline({ userId, messages: [...rows].reverse(), outboxEntries });
  }, [userId, rows, allEntries, conversationId]);

  function loadOlder(): void {
    if (hasMore) setMinRowCount(rows.length + DEFAULT_PAGE_SIZE);
  }

  return { items, isLoaded, isComplete, loadOlder };
}
