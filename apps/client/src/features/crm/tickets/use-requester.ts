import { contactKind } from '@atrium/domain/contacts/rows';

import { useRow } from '#platform/data/rows.ts';
import { useUser } from '#platform/people/directory.ts';

/** `name` is `undefined` for a contact that was deleted or that the user cannot read. */
export function useRequester(requesterId: string | null | undefined): {
  name: string | undefined;
  isContact: boolean;
} {
  const user = useUser(requesterId);
  const { row: contact } = useRow(contactKind, user ? null : requesterId);

  return { name: (user ?? contact)?.name, isContact: contact !== undefined };
}
