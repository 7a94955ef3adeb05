import { sumAmounts } from '@atrium/domain/crm/amount';
import { applyPipelineView, listShownStages, type PipelineView } from '@atrium/domain/crm/pipeline-view';
import type { Opportunity } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import { useMemo } from 'react';

import type { BoardColumn } from '#ui/board/types.ts';

import { useFormatAmount } from '../amounts.ts';
import { useStageOrder } from '../use-stage-order.ts';
import { t } from './translations.ts';

interface Pipeline {
  readonly columns: BoardColumn<Opportunity>[];
  /** The count and total of the open opportunities that pass the owner and amount filters. */
  readonly openSummary: string;
}

export function usePipeline(opportunities: readonly Opportunity[], view: PipelineView): Pipeline {
  const stageOrder = useStageOrder();
  const formatAmount = useFormatAmount();

  return useMemo(() => {
    function summarizeCards(cards: readonly Opportunity[]): { count: number; total: string } {
      return { count: cards.length, total: formatAmount(sumAmounts(cards.map((card) => card.amount))) };
    }

    const matches = applyPipelineView(opportunities, view);
    const openCards = matches.filter((card) => getOutcome(card) === 'open');
    const columns = listShownStages(stageOrder, view).map((stage) => {
      const cards = matches.filter((card) => card.stage === stage);
      return { id: stage, title: stage, summary: t('columnSummary', summarizeCards(cards)), cards };
    });
    return { columns, openSummary: t('openSummary', summarizeCards(openCards)) };
  }, [opportunities, view, stageOrder, formatAmount]);
}
