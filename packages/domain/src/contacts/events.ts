import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField, timestampField } from '../engine/fields.ts';

export const channelField = z.enum(['call', 'mail', 'meeting']);

const communicationFields = { channel: channelField, userId: idField, at: timestampField };
const mergeSchema = z.object({ id: idField, duplicateId: idField });
const deletionSchema = z.object({ id: idField });

/** A user called, wrote to or met `address`: a phone number in any spelling, or an e-mail address. */
export const communicationLogged = defineEvent(
  'communication.logged',
  z.object({ address: z.string(), ...communicationFields }),
);

/** At least one of the two ids is set. */
export const contactMade = defineEvent(
  'contact.made',
  z.object({ contactId: idField.nullable(), companyId: idField.nullable(), ...communicationFields }),
);

// Listeners run after the row is gone, so other modules' references to these rows have no foreign key.

/** `duplicateId` was merged into `id`. No `contactDeleted` is raised for it. */
export const contactMerged = defineEvent('contact.merged', mergeSchema);
export const contactDeleted = defineEvent('contact.deleted', deletionSchema);

/** `duplicateId` was merged into `id`. No `companyDeleted` is raised for it. */
export const companyMerged = defineEvent('company.merged', mergeSchema);
export const companyDeleted = defineEvent('company.deleted', deletionSchema);
