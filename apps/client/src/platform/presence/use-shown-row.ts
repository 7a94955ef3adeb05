import type { RowKind } from '@atrium/domain/engine/kind';
import { formatTopic } from '@atrium/domain/notifications/alert';
import { useEffect } from 'react';

import { useIsOnScreen } from '../shell/use-is-on-screen.ts';
import { addShownItem } from './activity-store.ts';

/** While the screen is visible, notifications with this row as their topic are suppressed and dismissed on all devices. */
export function useShownRow(kind: RowKind, id: string | null | undefined): void {
  const topic = useIsOnScreen() && id ? formatTopic({ kind: kind.name, id }) : undefined;

  useEffect(() => (topic ? addShownItem('topics', topic) : undefined), [topic]);
}
