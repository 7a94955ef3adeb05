import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { type Opportunity, opportunityKind } from '@atrium/domain/crm/rows';
import Pencil from '@lucide/icons/icons/pencil';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { CopyLinkButton } from '#platform/links/copy-link.tsx';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { DeleteButton } from '#ui/delete-button.tsx';

import { useHasOwnerRights } from '../use-has-owner-rights.ts';
import { OpportunityForm, type OpportunityPresets } from './opportunity-form.tsx';
import { OpportunityRecord } from './opportunity-record.tsx';
import { t } from './translations.ts';

const PANE_PROPS = { parentHref: '/crm', isDetailPane: true };

function ExistingOpportunity({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const dispatch = useDispatch();
  const canEdit = useCanEdit(opportunityKind, opportunity.id);
  const canDelete = useHasOwnerRights(opportunity.ownerId);
  const [isEditing, setIsEditing] = useState(false);

  async function deleteOpportunity(): Promise<void> {
    if (await dispatch(opportunityCommands.delete, { id: opportunity.id })) returnTo('/crm');
  }

  if (isEditing) {
    return (
      <Screen {...PANE_PROPS} title={t('edit')}>
        <OpportunityForm opportunity={opportunity} onClose={() => setIsEditing(false)} />
      </Screen>
    );
  }
  return (
    <Screen
      {...PANE_PROPS}
      title={t('opportunity')}
      actions={
        <>
          <CopyLinkButton kind={opportunityKind} id={opportunity.id} />
          {canEdit && <IconButton icon={Pencil} label={t('edit')} onPress={() => setIsEditing(true)} />}
          {canDelete && (
            <DeleteButton
              label={t('delete')}
              title={t('deleteTitle')}
              message={t('deleteMessage', { title: opportunity.title })}
              onConfirm={() => void deleteOpportunity()}
            />
          )}
        </>
      }
    >
      <OpportunityRecord opportunity={opportunity} canEdit={canEdit} />
    </Screen>
  );
}

export function OpportunityScreen(): ReactNode {
  const { opportunityId, ...presets } = useLocalSearchParams<
    { opportunityId: string } & OpportunityPresets
  >();
  const { row: opportunity, ...result } = useRow(opportunityKind, opportunityId);
  if (opportunity) return <ExistingOpportunity key={opportunityId} opportunity={opportunity} />;

  const isNew = opportunityId === 'new';
  return (
    <Screen {...PANE_PROPS} title={t(isNew ? 'newOpportunity' : 'opportunity')}>
      {isNew ? (
        <OpportunityForm presets={presets} onClose={() => returnTo('/crm')} />
      ) : (
        <MissingRow result={result} />
      )}
    </Screen>
  );
}
