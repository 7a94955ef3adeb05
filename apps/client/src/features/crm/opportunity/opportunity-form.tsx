import { companyCommands } from '@atrium/domain/contacts/commands';
import { companyKind, CONTACTS } from '@atrium/domain/contacts/rows';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import type { Opportunity } from '@atrium/domain/crm/rows';
import { listStages } from '@atrium/domain/crm/stages';
import { createId } from '@atrium/domain/engine/ids';
import Building from '@lucide/icons/icons/building';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { CustomFieldInputs } from '#platform/custom-fields/custom-field-inputs.tsx';
import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { useWorkspace } from '#platform/people/directory.ts';
import { PersonField } from '#platform/people/person-field.tsx';
import { RowPickerField } from '#platform/pickers/row-picker.tsx';
import { DateTimeField } from '#ui/date-time-field.ts';
import { FormLayout, useShouldAutoFocus } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';
import { SelectField } from '#ui/select-field.tsx';
import { SwitchRow } from '#ui/switch-row.tsx';

import { toTypedAmount, typedAmountField } from '../amounts.ts';
import { useHasOwnerRights } from '../use-has-owner-rights.ts';
import { useStageOrder } from '../use-stage-order.ts';
import { t } from './translations.ts';

const formSchema = opportunityCommands.create.input
  .omit({ id: true, contactIds: true })
  .extend({ amount: typedAmountField.transform((amount) => amount ?? '0') });

/** The initial values of a new opportunity, from the route's parameters. */
export type OpportunityPresets = { stage?: string; companyId?: string; contactId?: string };

interface OpportunityFormProps {
  /** Without it, the form creates one. */
  opportunity?: Opportunity;
  presets?: OpportunityPresets;
  onClose: () => void;
}

export function OpportunityForm({ opportunity, presets = {}, onClose }: OpportunityFormProps): ReactNode {
  const shouldAutoFocus = useShouldAutoFocus({ isNew: !opportunity });
  const dispatch = useDispatch();
  const userId = useUserId();
  const stageOrder = useStageOrder();
  const currency = useWorkspace()?.currency;
  const canReadContacts = useHasLevel(CONTACTS, 'read');
  const hasOwnerRights = useHasOwnerRights(opportunity?.ownerId ?? userId);
  const contactIds = presets.contactId ? [presets.contactId] : [];

  const form = useDraftForm({
    draftKey: `opportunity/${opportunity?.id ?? 'new'}`,
    schema: formSchema,
    values: {
      title: opportunity?.title ?? '',
      companyId: opportunity?.companyId ?? presets.companyId ?? null,
      amount: toTypedAmount(opportunity?.amount),
      closeDate: opportunity?.closeDate ?? null,
      stage: opportunity?.stage ?? presets.stage ?? stageOrder[0],
      ownerId: opportunity?.ownerId ?? userId,
      isPrivate: opportunity?.isPrivate ?? false,
      description: opportunity?.description ?? '',
      custom: {},
    },
    onSave: (values, changes) =>
      opportunity
        ? dispatch(opportunityCommands.update, { id: opportunity.id, ...changes })
        : dispatch(opportunityCommands.create, { id: createId(), ...values, contactIds }),
    onSaved: onClose,
  });
  const { control, saveForm } = form;
  const company = useController({ control, name: 'companyId' }).field;
  const closeDate = useController({ control, name: 'closeDate' });
  const stage = useController({ control, name: 'stage' }).field;
  const owner = useController({ control, name: 'ownerId' }).field;
  const privacy = useController({ control, name: 'isPrivate' }).field;
  const custom = useController({ control, name: 'custom' }).field;

  return (
    <FormLayout form={form} submitLabel={opportunity ? undefined : t('create')} onCancel={onClose}>
      <FormTextField
        control={control}
        name="title"
        label={t('title')}
        autoFocus={shouldAutoFocus}
        onSubmitEditing={saveForm}
      />
      {canReadContacts && (
        <RowPickerField
          label={t('company')}
          kind={companyKind}
          icon={Building}
          createCommand={companyCommands.create}
          selectedId={company.value}
          onSelect={company.onChange}
          onClear={() => company.onChange(null)}
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        label={t('amount')}
        hint={currency && t('amountHint', { currency })}
        inputMode="decimal"
        onSubmitEditing={saveForm}
      />
      <DateTimeField
        label={t('closeDate')}
        mode="date"
        isClearable
        value={closeDate.field.value ?? null}
        error={closeDate.fieldState.error?.message}
        onChange={closeDate.field.onChange}
      />
      <SelectField
        label={t('stage')}
        options={listStages(stageOrder).map((name) => ({ value: name, label: name }))}
        value={stage.value}
        onChange={stage.onChange}
      />
      <PersonField
        label={t('owner')}
        userId={owner.value}
        isDisabled={!hasOwnerRights}
        onChange={owner.onChange}
      />
      <SwitchRow
        label={t('private')}
        hint={t('privateHint')}
        isOn={privacy.value ?? false}
        isDisabled={!hasOwnerRights}
        onChange={privacy.onChange}
      />
      <CustomFieldInputs
        entity="opportunity"
        storedValues={opportunity?.custom}
        patch={custom.value}
        onChange={custom.onChange}
      />
      <FormTextField control={control} name="description" label={t('description')} multiline />
    </FormLayout>
  );
}
