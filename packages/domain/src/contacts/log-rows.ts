import { z } from 'zod';

import { getAdminKey, getUserKey, WORKSPACE_KEY } from '../engine/access.ts';
import { createTextField, idField, newId, timestampField } from '../engine/fields.ts';
import { defineTranslations } from '../engine/i18n.ts';
import { defineKind, type SearchText } from '../engine/kind.ts';
import { channelField } from './events.ts';
import { CONTACTS } from './rows.ts';

export const MAX_LOG_NOTE_LENGTH = 10_000;

const getLogTitle = defineTranslations('contactLogTitles', {
  call: 'Logged call',
  mail: 'Logged mail',
  meeting: 'Logged meeting',
});

export const contactLogFields = {
  channel: channelField,
  note: createTextField(MAX_LOG_NOTE_LENGTH).default(''),
};

export const contactLogInputFields = { id: newId, ...contactLogFields, at: timestampField.optional() };

/** A call, mail or meeting that a user logged to a record, for all its readers. */
export const contactLogSchema = z.object({
  id: idField,
  ...contactLogFields,
  authorId: idField,
  at: timestampField,
});

export type ContactLog = z.infer<typeof contactLogSchema>;

export function getLogSearchText({ channel, note }: ContactLog): SearchText {
  return { title: getLogTitle(channel), body: note };
}

/** A future time would hide every real contact until then. */
export function clampToPresent(at: string, now: string): string {
  return at < now ? at : now;
}

export const partyLogKind = defineKind({
  name: 'contactLog',
  collection: 'contactLogs',
  module: CONTACTS,
  schema: contactLogSchema.extend({ partyId: idField, partyKind: z.enum(['contact', 'company']) }),
  getAccess: ({ authorId }) => ({
    audience: [WORKSPACE_KEY],
    editors: [getUserKey(authorId), getAdminKey(CONTACTS)],
  }),
  getSearchText: (log) => getLogSearchText(log),
  getSearchFacets: ({ at, authorId, partyId }) => ({ at, relatedIds: [authorId, partyId] }),
});
