import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import type { PipelineView } from '@atrium/domain/crm/pipeline-view';
import { CRM, type Opportunity, opportunityKind } from '@atrium/domain/crm/rows';
import Handshake from '@lucide/icons/icons/handshake';
import Plus from '@lucide/icons/icons/plus';
import { router, useGlobalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch, useLocalValue } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { ImportExportMenu } from '#platform/imports/import-export-menu.tsx';
import { Board } from '#platform/lazy-board.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import type { CardMove } from '#ui/board/types.ts';
import { Button, HeaderButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { Toolbar } from '#ui/toolbar.tsx';

import { OpportunityCard } from './opportunity-card.tsx';
import { t } from './translations.ts';
import { usePipeline } from './use-pipeline.ts';
import { ViewChips } from './view-chips.tsx';

const DEFAULT_VIEW: PipelineView = {};

const NEW_OPPORTUNITY_BUTTON = {
  variant: 'primary',
  icon: Plus,
  label: t('newOpportunity'),
  onPress: (): void => router.navigate('/crm/new'),
} as const;

function renderCard(opportunity: Opportunity): ReactNode {
  return <OpportunityCard opportunity={opportunity} />;
}

export function PipelineScreen(): ReactNode {
  const { opportunityId } = useGlobalSearchParams<{ opportunityId?: string }>();

  const dispatch = useDispatch();
  const canWrite = useHasLevel(CRM, 'write');
  const [view = DEFAULT_VIEW, setView] = useLocalValue<PipelineView>('crm/pipelineView');
  const result = useRows(opportunityKind);
  const { columns, openSummary } = usePipeline(result.rows, view);
  const hasOpportunities = result.rows.length > 0;

  function moveCard({ columnId, ...placement }: CardMove): void {
    void dispatch(opportunityCommands.move, { ...placement, stage: columnId });
  }

  function addCard(stage: string): void {
    router.navigate({ pathname: '/crm/new', params: { stage } });
  }

  return (
    <Screen
      title={t('pipeline')}
      subtitle={hasOpportunities ? openSummary : undefined}
      isLarge
      parentHref="/more"
      actions={
        <>
          <ImportExportMenu
            kind={opportunityKind}
            importLabel={t('importOpportunities')}
            exportLabel={t('exportOpportunities')}
            formatsHint={t('opportunityFormats')}
          />
          {canWrite && <HeaderButton {...NEW_OPPORTUNITY_BUTTON} />}
        </>
      }
    >
      {hasOpportunities && (
        <Toolbar>
          <ViewChips view={view} onChange={(changes) => setView({ ...view, ...changes })} />
        </Toolbar>
      )}
      {hasOpportunities ? (
        <Board
          columns={columns}
          renderCard={renderCard}
          selectedId={opportunityId}
          isSorted={(view.sort ?? 'manual') !== 'manual'}
          onOpen={({ id }) => router.navigate(`/crm/${id}`)}
          onMove={canWrite ? moveCard : undefined}
          onAdd={canWrite ? addCard : undefined}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState
            icon={Handshake}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={canWrite && <Button {...NEW_OPPORTUNITY_BUTTON} isLarge />}
          />
        </EmptyResult>
      )}
    </Screen>
  );
}
