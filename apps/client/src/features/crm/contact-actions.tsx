import { companyKind, contactKind, listCallableNumbers } from '@atrium/domain/contacts/rows';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { Slot } from '#platform/slot.tsx';
import { Row } from '#ui/stack.tsx';

/** Other modules' buttons for reaching the contact or, as a fallback, the company. */
export function ContactActions({
  contactId,
  companyId,
}: {
  contactId?: string | null;
  companyId: string | null;
}): ReactNode {
  const { row: contact } = useRow(contactKind, contactId);
  const { row: company } = useRow(companyKind, companyId);
  const parties = [contact, company].filter((party) => party !== undefined);
  if (parties.length === 0) return null;

  const emails = parties.flatMap((party) => party.emails);
  return (
    <Row gap={8}>
      <Slot
        name="contact.actions"
        phoneNumbers={parties.flatMap(listCallableNumbers)}
        emails={emails.map(({ value }) => value)}
      />
    </Row>
  );
}
