import { pipelineKind } from '@atrium/domain/crm/rows';
import { DEFAULT_STAGE_ORDER } from '@atrium/domain/crm/stages';

import { useRows } from '#platform/data/rows.ts';

export function useStageOrder(): readonly string[] {
  return useRows(pipelineKind).rows[0]?.stageOrder ?? DEFAULT_STAGE_ORDER;
}
