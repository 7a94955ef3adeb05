import { splitDue } from '@atrium/domain/tasks/due';
import { taskKind } from '@atrium/domain/tasks/rows';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { DestinationSummary } from '#platform/shell/destination-summary.tsx';
import { useClock } from '#ui/use-clock.ts';

import { t } from './translations.ts';

export function DueCount(): ReactNode {
  const today = useClock('date');
  const timeZone = useClock('timeZone');
  const { rows } = useRows(taskKind, { where: { assigneeId: useUserId() } });
  const count = rows.filter(
    ({ column, due }) => column !== 'done' && splitDue(due, timeZone).date === today,
  ).length;

  return count > 0 && <DestinationSummary text={t('dueTodayCount', { count })} />;
}
