import { z } from 'zod';

import { contactMade } from '../contacts/events.ts';
import { clampToPresent, contactLogInputFields } from '../contacts/log-rows.ts';
import { defineCommand } from '../engine/command.ts';
import { requireEditable } from '../engine/references.ts';
import { deleteRow, insertRow, raiseEvent } from '../engine/writes.ts';
import { advanceLastContact } from './last-contact.ts';
import { contactLogKind, CRM, opportunityKind } from './rows.ts';

export const contactLogCommands = {
  create: defineCommand({
    name: 'opportunityContactLog.create',
    summary: 'Logs a call, mail or meeting on one opportunity, with a note.',
    module: CRM,
    input: z.strictObject({ ...contactLogInputFields, opportunityId: requireEditable(opportunityKind) }),
    apply({ input, rows, viewer: { userId }, now }) {
      const opportunity = rows.get(opportunityKind, input.opportunityId);
      const contact = { channel: input.channel, at: clampToPresent(input.at ?? now, now) };
      const writes = [
        insertRow(contactLogKind, { ...input, ...contact, authorId: userId }),
        ...advanceLastContact(opportunity, contact),
      ];

      // Everyone sees the company's last contact, which would reveal activity on a private opportunity.
      if (opportunity.companyId !== null && !opportunity.isPrivate) {
        writes.push(
          raiseEvent(contactMade, { ...contact, userId, companyId: opportunity.companyId, contactId: null }),
        );
      }
      return writes;
    },
  }),

  delete: defineCommand({
    name: 'opportunityContactLog.delete',
    summary: 'Deletes one logged contact. The time of the last contact stays.',
    module: CRM,
    input: z.strictObject({ id: requireEditable(contactLogKind) }),
    apply: ({ input }) => [deleteRow(contactLogKind, input.id)],
  }),
};
