import { contactCommands } from '@atrium/domain/contacts/commands';
import { type Contact, contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import type { Opportunity } from '@atrium/domain/crm/rows';
import X from '@lucide/icons/icons/x';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { RowPickerDialog } from '#platform/pickers/row-picker.tsx';
import { Avatar } from '#ui/avatar.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { showToast } from '#ui/toast.tsx';

import { RecordLink } from '../record-link.tsx';
import { t } from './translations.ts';

function ContactRow({
  contactId,
  onRemove,
}: {
  contactId: string;
  onRemove?: (contact: Contact) => Promise<void>;
}): ReactNode {
  const { row: contact } = useRow(contactKind, contactId);
  if (!contact) return null;

  const { name, jobTitle, email, phone } = contact;
  return (
    <Row gap={10}>
      <Avatar id={contactId} name={name} size={32} />
      <Column isFlexible>
        <RecordLink
          href={getLinkHref({ kind: contactKind.name, id: contactId })}
          title={name}
          detail={jobTitle || (email ?? phone ?? '')}
        />
      </Column>
      {onRemove && (
        <IconButton icon={X} label={t('removeContact', { name })} onPress={() => void onRemove(contact)} />
      )}
    </Row>
  );
}

export function ContactsSection({
  opportunity: { id, contactIds },
  canEdit,
}: {
  opportunity: Opportunity;
  canEdit: boolean;
}): ReactNode {
  const dispatch = useDispatch();
  const [isPicking, setIsPicking] = useState(false);
  if (!useHasLevel(CONTACTS, 'read')) return null;

  function addContact(contactId: string): void {
    void dispatch(opportunityCommands.addContact, { id, contactId });
  }

  async function removeContact({ id: contactId, name }: Contact): Promise<void> {
    if (!(await dispatch(opportunityCommands.removeContact, { id, contactId }))) return;

    showToast({
      message: t('contactRemoved', { name }),
      action: { label: t('undo'), onPress: () => addContact(contactId) },
    });
  }

  return (
    <Section
      title={t('contacts')}
      action={canEdit && <Button variant="link" label={t('addContact')} onPress={() => setIsPicking(true)} />}
    >
      {contactIds.length === 0 && (
        <Text variant="label" color="text3">
          {t('noContacts')}
        </Text>
      )}
      {contactIds.map((contactId) => (
        <ContactRow key={contactId} contactId={contactId} onRemove={canEdit ? removeContact : undefined} />
      ))}
      {isPicking && (
        <RowPickerDialog
          title={t('addContact')}
          kind={contactKind}
          createCommand={contactCommands.create}
          getPreview={(contact) => contact.email}
          onSelect={addContact}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}
