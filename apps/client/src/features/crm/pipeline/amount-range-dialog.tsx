import type { PipelineView } from '@atrium/domain/crm/pipeline-view';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { toTypedAmount, typedAmountField } from '../amounts.ts';
import { t } from './translations.ts';

type AmountRange = Pick<PipelineView, 'minAmount' | 'maxAmount'>;

const rangeSchema = z
  .object({ minAmount: typedAmountField, maxAmount: typedAmountField })
  .refine(({ minAmount = 0, maxAmount = Infinity }) => Number(minAmount) <= Number(maxAmount), {
    path: ['maxAmount'],
    error: t('reversedRange'),
  });

interface AmountRangeDialogProps {
  range: AmountRange;
  onApply: (range: AmountRange) => void;
  onClose: () => void;
}

export function AmountRangeDialog({ range, onApply, onClose }: AmountRangeDialogProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: { minAmount: toTypedAmount(range.minAmount), maxAmount: toTypedAmount(range.maxAmount) },
  });
  const submitRange = handleSubmit(({ minAmount, maxAmount }) => {
    onClose();
    onApply({ minAmount, maxAmount });
  });

  return (
    <Dialog
      title={t('amount')}
      footer={<Button variant="primary" label={t('apply')} onPress={() => void submitRange()} />}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      {(['minAmount', 'maxAmount'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          inputMode="decimal"
          onSubmitEditing={() => void submitRange()}
        />
      ))}
    </Dialog>
  );
}
