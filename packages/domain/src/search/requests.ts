import { z } from 'zod';

import { createRequiredTextField, idField, timestampField, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';

export const MAX_QUERY_LENGTH = 200;
export const MAX_HIT_COUNT = 100;
export const MAX_TIMELINE_LENGTH = 500;

/** Whoever resolves it checks the reader's access. */
export const linkSchema = z.strictObject({ kind: z.string().max(100), id: uncheckedId });

const hitSchema = z.object({
  kind: z.string(),
  id: idField,
  title: z.string(),
  snippet: z.string(),
  context: z.string(),
  at: timestampField.nullable(),
});
const hitPageSchema = z.object({ items: z.array(hitSchema), hasMore: z.boolean() });
const groupSchema = hitPageSchema.extend({ kind: z.string() });

export const searchWorkspace = defineRequest({
  name: 'workspace.search',
  summary:
    'Finds readable rows that hold every word of `q` as a prefix and every quoted phrase, grouped by kind: exact names first, then the newest.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({
    q: createRequiredTextField(MAX_QUERY_LENGTH, 'Enter something to search for.'),
    limit: z.coerce.number().int().min(1).max(MAX_HIT_COUNT).default(10).describe('Per kind.'),
    kind: z.string().max(100).optional(),
    personId: uncheckedId.optional().describe('The id of a user or a contact.'),
    conversationId: uncheckedId.optional(),
    from: timestampField.optional(),
    to: timestampField.optional().describe('Exclusive.'),
  }),
  output: z.object({ groups: z.array(groupSchema) }),
});

export const resolveLinks = defineRequest({
  name: 'link.resolve',
  summary: 'Gives the title of each link that the caller may read, and leaves out the others.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({ links: z.array(linkSchema).max(200) }),
  output: z.object({ links: z.array(hitSchema.pick({ kind: true, id: true, title: true })) }),
});

export const listTimeline = defineRequest({
  name: 'timeline.list',
  summary: 'Lists the readable activity that concerns a contact, company or opportunity, newest first.',
  module: ORGANISATION,
  level: 'read',
  input: linkSchema.extend({ limit: z.int().min(1).max(MAX_TIMELINE_LENGTH).default(20) }),
  output: hitPageSchema,
});

export type SearchHit = z.infer<typeof hitSchema>;
export type SearchGroup = z.infer<typeof groupSchema>;
export type SearchInput = z.output<typeof searchWorkspace.input>;
