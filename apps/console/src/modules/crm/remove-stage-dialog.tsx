import { Modal, Radio, Stack } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import type { ReactNode } from 'react';

import { Form } from '#platform/form.tsx';

import type { DraftStage } from './stages-draft.ts';
import { t } from './translations.ts';

interface RemoveStageDialogProps {
  name: string;
  targets: readonly DraftStage[];
  onRemove: (targetKey: string) => void;
  onClose: () => void;
}

export function RemoveStageDialog({ name, targets, onRemove, onClose }: RemoveStageDialogProps): ReactNode {
  const form = useForm({
    initialValues: { targetKey: '' },
    validate: { targetKey: isNotEmpty(t('targetRequired')) },
  });
  const submitForm = form.onSubmit(({ targetKey }) => {
    onClose();
    onRemove(targetKey);
  });

  return (
    <Modal opened title={t('removeTitle', { name })} onClose={onClose}>
      <Form submitLabel={t('removeStage')} isDestructive onSubmit={submitForm}>
        <Radio.Group label={t('target')} {...form.getInputProps('targetKey')}>
          <Stack gap="xs" my="xs">
            {targets.map((target) => (
              <Radio key={target.key} value={target.key} label={target.name} />
            ))}
          </Stack>
        </Radio.Group>
      </Form>
    </Modal>
  );
}
