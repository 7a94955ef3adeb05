import { MIN_STAGE_COUNT } from '@atrium/domain/crm/pipeline-commands';
import { ActionIcon, Group, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ArrowDown, ArrowUp, Trash } from 'lucide-react';
import type { ReactNode } from 'react';

import type { DraftStage, StagesDraft } from './stages-draft.ts';
import { t } from './translations.ts';

const BUTTON_PROPS = { variant: 'default', size: 'input-sm' };

interface StageRowProps {
  form: Pick<UseFormReturnType<StagesDraft>, 'values' | 'getInputProps' | 'reorderListItem'>;
  stage: DraftStage;
  index: number;
  onRemove: () => void;
}

export function StageRow({ form, stage: { name, savedName }, index, onRemove }: StageRowProps): ReactNode {
  const stageCount = form.values.stages.length;
  const moveStage = (offset: number): void =>
    form.reorderListItem('stages', { from: index, to: index + offset });

  return (
    <Group gap="xs" align="flex-start" wrap="nowrap">
      <TextInput
        flex={1}
        aria-label={t('stageName', { position: index + 1 })}
        autoFocus={savedName === undefined}
        {...form.getInputProps(`stages.${index}.name`)}
      />
      <ActionIcon
        {...BUTTON_PROPS}
        aria-label={t('moveUp', { name })}
        disabled={index === 0}
        onClick={() => moveStage(-1)}
      >
        <ArrowUp size={16} />
      </ActionIcon>
      <ActionIcon
        {...BUTTON_PROPS}
        aria-label={t('moveDown', { name })}
        disabled={index === stageCount - 1}
        onClick={() => moveStage(1)}
      >
        <ArrowDown size={16} />
      </ActionIcon>
      <ActionIcon
        {...BUTTON_PROPS}
        aria-label={t('remove', { name })}
        disabled={stageCount <= MIN_STAGE_COUNT}
        onClick={onRemove}
      >
        <Trash size={16} />
      </ActionIcon>
    </Group>
  );
}
