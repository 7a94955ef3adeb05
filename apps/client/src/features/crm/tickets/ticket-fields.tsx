import { contactCommands } from '@atrium/domain/contacts/commands';
import { contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import { type Ticket, TICKET_PRIORITIES, TICKET_STATUSES } from '@atrium/domain/crm/ticket-rows';
import { type ReactNode, useState } from 'react';

import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { useUser } from '#platform/people/directory.ts';
import { PersonDialog } from '#platform/people/people-dialogs.tsx';
import { PersonField } from '#platform/people/person-field.tsx';
import { RowPickerField } from '#platform/pickers/row-picker.tsx';
import { Button } from '#ui/button.tsx';
import { Field } from '#ui/field.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { PickerField, SelectField } from '#ui/select-field.tsx';

import { t as translateStatus } from '../translations.ts';
import { t } from './translations.ts';

const STATUS_OPTIONS = TICKET_STATUSES.map((value) => ({ value, label: translateStatus(value) }));
const PRIORITY_OPTIONS = TICKET_PRIORITIES.map((value) => ({ value, label: t(value) }));
const REQUESTER_TYPES = (['contact', 'colleague'] as const).map((value) => ({ value, label: t(value) }));

interface TicketFieldProps<TValue> {
  value: TValue | undefined;
  isDisabled?: boolean;
  onChange: (value: TValue) => void;
}

export function StatusField(props: TicketFieldProps<Ticket['status']>): ReactNode {
  return <SelectField {...props} label={t('status')} options={STATUS_OPTIONS} />;
}

export function PriorityField(props: TicketFieldProps<Ticket['priority']>): ReactNode {
  return <SelectField {...props} label={t('priority')} options={PRIORITY_OPTIONS} />;
}

export function AssigneeField({ value, isDisabled, onChange }: TicketFieldProps<string | null>): ReactNode {
  const userId = useUserId();
  const assignee = useUser(value);
  const [isPicking, setIsPicking] = useState(false);

  function selectAssignee(assigneeId: string | null): void {
    setIsPicking(false);
    onChange(assigneeId);
  }

  return (
    <>
      <PickerField
        label={t('assignee')}
        valueLabel={assignee?.name}
        isDisabled={isDisabled}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PersonDialog
          title={t('assignee')}
          selectedId={value}
          footer={
            <>
              {value && <Button label={t('unassign')} onPress={() => selectAssignee(null)} />}
              {value !== userId && <Button label={t('assignToMe')} onPress={() => selectAssignee(userId)} />}
            </>
          }
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function RequesterField({ value, onChange }: TicketFieldProps<string>): ReactNode {
  const canReadContacts = useHasLevel(CONTACTS, 'read');
  const colleague = useUser(value);
  const [type = colleague ? 'colleague' : 'contact', setType] = useState<'contact' | 'colleague'>();
  if (!canReadContacts) return <PersonField label={t('requester')} userId={value} onChange={onChange} />;

  return (
    <>
      <Field label={t('requesterType')}>
        <SegmentedControl
          label={t('requesterType')}
          options={REQUESTER_TYPES}
          value={type}
          onChange={setType}
        />
      </Field>
      {type === 'colleague' ? (
        <PersonField label={t('requester')} userId={value} onChange={onChange} />
      ) : (
        <RowPickerField
          label={t('requester')}
          kind={contactKind}
          createCommand={contactCommands.create}
          getPreview={(contact) => contact.email}
          selectedId={value}
          onSelect={onChange}
        />
      )}
    </>
  );
}
