import { opportunityKind } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import type { ReactNode } from 'react';

import { useRows } from '#platform/data/rows.ts';
import { Text } from '#ui/text.tsx';

import { t } from './translations.ts';

export function OpenCount(): ReactNode {
  const count = useRows(opportunityKind).rows.filter(
    (opportunity) => getOutcome(opportunity) === 'open',
  ).length;
  if (count === 0) return null;

  return (
    <Text variant="label" color="text3">
      {t('openCount', { count })}
    </Text>
  );
}
