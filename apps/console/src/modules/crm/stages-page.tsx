import { setStages } from '@atrium/domain/crm/pipeline-commands';
import { pipelineKind, stageField } from '@atrium/domain/crm/rows';
import { DEFAULT_STAGE_ORDER } from '@atrium/domain/crm/stages';
import { createId } from '@atrium/domain/engine/ids';
import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { Plus } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { useAllRows, useCommand } from '#platform/api.ts';
import { Page } from '#platform/page.tsx';
import { QueryView } from '#platform/query-view.tsx';

import { RemoveStageDialog } from './remove-stage-dialog.tsx';
import { StageRow } from './stage-row.tsx';
import {
  canHoldCards,
  createDraft,
  type DraftStage,
  getTargetName,
  listTargets,
  removeStage,
  type StagesDraft,
  toCommandInput,
} from './stages-draft.ts';
import { t } from './translations.ts';

interface StagesFormProps {
  stageOrder: readonly string[];
  isSaving: boolean;
  onSave: (draft: StagesDraft) => void;
}

function StagesForm({ stageOrder, isSaving, onSave }: StagesFormProps): ReactNode {
  const form = useForm<StagesDraft>({
    initialValues: createDraft(stageOrder),
    validate: { stages: { name: (name) => stageField.safeParse(name).error?.issues[0]?.message } },
  });
  const [stageToRemove, setStageToRemove] = useState<DraftStage>();
  const draft = form.values;
  const orderError = setStages.input.shape.stageOrder
    .safeParse(toCommandInput(draft).stageOrder)
    .error?.issues.find(({ path }) => path.length === 0)?.message;

  function requestRemoval(stage: DraftStage, index: number): void {
    if (canHoldCards(draft, stage)) setStageToRemove(stage);
    else form.removeListItem('stages', index);
  }

  return (
    <>
      <form noValidate onSubmit={form.onSubmit(onSave)}>
        <Stack gap="sm" maw={560}>
          {draft.stages.map((stage, index) => (
            <StageRow
              key={stage.key}
              form={form}
              stage={stage}
              index={index}
              onRemove={() => requestRemoval(stage, index)}
            />
          ))}
          {draft.removals.map(({ savedName, targetKey }) => (
            <Text key={savedName} size="sm" c="dimmed">
              {t('removedStage', { name: savedName, target: getTargetName(draft, targetKey) })}
            </Text>
          ))}
          {orderError && <Alert color="red" title={orderError} />}
          <Group gap="xs">
            <Button
              variant="default"
              me="auto"
              leftSection={<Plus size={16} />}
              onClick={() => form.insertListItem('stages', { key: createId(), name: '' })}
            >
              {t('addStage')}
            </Button>
            {form.isDirty() && (
              <Button variant="default" onClick={form.reset}>
                {t('discard')}
              </Button>
            )}
            <Button type="submit" disabled={!form.isDirty() || orderError !== undefined} loading={isSaving}>
              {t('save')}
            </Button>
          </Group>
        </Stack>
      </form>
      {stageToRemove && (
        <RemoveStageDialog
          name={stageToRemove.name}
          targets={listTargets(draft, stageToRemove)}
          onRemove={(targetKey) => form.setValues(removeStage(draft, stageToRemove, targetKey))}
          onClose={() => setStageToRemove(undefined)}
        />
      )}
    </>
  );
}

export default function StagesPage(): ReactNode {
  const pipelines = useAllRows(pipelineKind);
  const update = useCommand(setStages);
  const stageOrder = pipelines.data?.[0]?.stageOrder ?? DEFAULT_STAGE_ORDER;

  function saveStages(draft: StagesDraft): void {
    update.mutate(toCommandInput(draft), { onSuccess: () => notifications.show({ message: t('saved') }) });
  }

  return (
    <Page title={t('stages')} description={t('stagesDescription')}>
      <QueryView query={pipelines}>
        {() => (
          <StagesForm
            key={JSON.stringify(stageOrder)}
            stageOrder={stageOrder}
            isSaving={update.isPending}
            onSave={saveStages}
          />
        )}
      </QueryView>
    </Page>
  );
}
