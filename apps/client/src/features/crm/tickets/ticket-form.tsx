import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import type { Ticket } from '@atrium/domain/crm/ticket-rows';
import { createId } from '@atrium/domain/engine/ids';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { CustomFieldInputs } from '#platform/custom-fields/custom-field-inputs.tsx';
import { useDispatch } from '#platform/data/client.ts';
import { useDraftForm } from '#platform/data/draft-form.ts';
import { FormLayout, useShouldAutoFocus } from '#ui/form-layout.tsx';
import { FormTextField } from '#ui/form-text-field.tsx';

import { AssigneeField, PriorityField, RequesterField } from './ticket-fields.tsx';
import { t } from './translations.ts';

const formSchema = ticketCommands.create.input.omit({ id: true, status: true });

interface TicketFormProps {
  /** Without it, the form creates one. */
  ticket?: Ticket;
  initialRequesterId?: string;
  onSaved: (id: string) => void;
  onCancel: () => void;
}

export function TicketForm({ ticket, initialRequesterId, onSaved, onCancel }: TicketFormProps): ReactNode {
  const shouldAutoFocus = useShouldAutoFocus({ isNew: !ticket });
  const dispatch = useDispatch();
  const [id] = useState(() => ticket?.id ?? createId());

  const form = useDraftForm({
    draftKey: `ticket/${ticket?.id ?? 'new'}`,
    schema: formSchema,
    values: {
      subject: ticket?.subject ?? '',
      description: ticket?.description ?? '',
      requesterId: ticket?.requesterId ?? initialRequesterId,
      priority: ticket?.priority ?? 'normal',
      assigneeId: ticket?.assigneeId ?? null,
      custom: {},
    },
    onSave: (values, changes) =>
      ticket
        ? dispatch(ticketCommands.update, { id, ...changes })
        : dispatch(ticketCommands.create, { id, ...values }),
    onSaved: () => onSaved(id),
  });
  const { control } = form;
  const requester = useController({ control, name: 'requesterId' }).field;
  const priority = useController({ control, name: 'priority' }).field;
  const assignee = useController({ control, name: 'assigneeId' }).field;
  const custom = useController({ control, name: 'custom' }).field;

  return (
    <FormLayout form={form} submitLabel={ticket ? undefined : t('create')} onCancel={onCancel}>
      <FormTextField control={control} name="subject" label={t('subject')} autoFocus={shouldAutoFocus} />
      <FormTextField control={control} name="description" label={t('description')} multiline />
      <RequesterField value={requester.value} onChange={requester.onChange} />
      <PriorityField value={priority.value} onChange={priority.onChange} />
      <AssigneeField value={assignee.value} onChange={assignee.onChange} />
      <CustomFieldInputs
        entity="ticket"
        storedValues={ticket?.custom}
        patch={custom.value}
        onChange={custom.onChange}
      />
    </FormLayout>
  );
}
