import { type Message, messageKind } from '@atrium/domain/chat/rows';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { useMemo, useState } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import { type LoadState, NO_ROWS, useRows } from '#platform/data/rows.ts';

import { getContiguousRange, type TimelineScope } from './timeline.ts';

/** A message this close to the end is in the last page, with some context above it. */
const MAX_DISTANCE_IN_LAST_PAGE = DEFAULT_PAGE_SIZE - 10;

interface MessageWindow extends LoadState {
  /** Oldest first, without gaps. */
  readonly messages: Message[];
  /** Enough has loaded to position the list. It stays true while more loads. */
  readonly isReady: boolean;
  readonly hasNewer: boolean;
  readonly loadOlder: () => void;
  readonly loadNewer: () => void;
}

/** Pages backwards from the end or, for a distant `anchorSequence`, in both directions from there. */
export function useMessageWindow(
  scope: TimelineScope,
  lastSequence: number,
  anchorSequence: number | undefined,
): MessageWindow {
  const isOffline = useIsOffline();
  const [pivot] = useState(
    anchorSequence !== undefined && lastSequence - anchorSequence > MAX_DISTANCE_IN_LAST_PAGE
      ? anchorSequence
      : undefined,
  );
  const [olderCount, setOlderCount] = useState(DEFAULT_PAGE_SIZE);
  const [newerCount, setNewerCount] = useState(DEFAULT_PAGE_SIZE);
  const [wasReady, setWasReady] = useState(false);

  const older = useRows(messageKind, {
    where: pivot ? { ...scope, sequence: { lte: pivot } } : scope,
    minRowCount: olderCount,
  });
  const newer = useRows(
    messageKind,
    pivot
      ? { where: { ...scope, sequence: { gt: pivot } }, direction: 'asc', minRowCount: newerCount }
      : NO_ROWS,
  );
  const messages = useMemo(
    () => getContiguousRange([...older.rows].reverse().concat(newer.rows), pivot),
    [older.rows, newer.rows, pivot],
  );

  const { isLoaded } = older;
  const isComplete = lastSequence === 0 || (older.isComplete && (!pivot || newer.isComplete));
  const isAnchorCached =
    !pivot && messages.some((message) => message.sequence <= (anchorSequence ?? lastSequence));
  const isReady = wasReady || (isLoaded && (isComplete || isOffline || isAnchorCached));
  if (isReady && !wasReady) setWasReady(true);

  return {
    messages,
    isLoaded,
    isComplete,
    isReady,
    hasNewer: pivot !== undefined && (messages.at(-1)?.sequence ?? 0) < lastSequence,
    loadOlder: () => older.hasMore && setOlderCount(older.rows.length + DEFAULT_PAGE_SIZE),
    loadNewer: () => newer.hasMore && setNewerCount(newer.rows.length + DEFAULT_PAGE_SIZE),
  };
}
