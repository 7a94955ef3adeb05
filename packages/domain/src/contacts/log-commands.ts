import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { uncheckedId } from '../engine/fields.ts';
import { requireEditable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, type Write } from '../engine/writes.ts';
import { contactMade } from './events.ts';
import { clampToPresent, contactLogInputFields, partyLogKind } from './log-rows.ts';
import { companyKind, contactKind, CONTACTS } from './rows.ts';

export const partyLogCommands = {
  create: defineCommand({
    name: 'contactLog.create',
    summary: 'Logs a call, mail or meeting on the contact or company `partyId`, with a note.',
    module: CONTACTS,
    // Whoever may write in the module may edit every contact and company.
    input: z.strictObject({ ...contactLogInputFields, partyId: uncheckedId }),
    apply({ input, rows, viewer: { userId }, now }) {
      const contact = rows.find(contactKind, input.partyId);
      const companyId = contact ? contact.companyId : rows.get(companyKind, input.partyId).id;
      const at = clampToPresent(input.at ?? now, now);

      return [
        insertRow(partyLogKind, {
          ...input,
          at,
          partyKind: contact ? 'contact' : 'company',
          authorId: userId,
        }),
        raiseEvent(contactMade, {
          channel: input.channel,
          at,
          userId,
          companyId,
          contactId: contact?.id ?? null,
        }),
      ];
    },
  }),

  delete: defineCommand({
    name: 'contactLog.delete',
    summary: 'Deletes one logged contact of a contact or company. The time of the last contact stays.',
    module: CONTACTS,
    input: z.strictObject({ id: requireEditable(partyLogKind) }),
    apply: ({ input }) => [deleteRow(partyLogKind, input.id)],
  }),
};

export function deletePartyLogs(rows: RowReader, partyId: string): Write[] {
  return rows.list(partyLogKind, { partyId }).map(({ id }) => deleteRow(partyLogKind, id));
}

export function movePartyLogs(rows: RowReader, partyId: string, targetId: string): Write[] {
  return rows
    .list(partyLogKind, { partyId })
    .map(({ id }) => updateRow(partyLogKind, id, { partyId: targetId }));
}
