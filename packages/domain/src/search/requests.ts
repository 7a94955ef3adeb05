import { z } from 'zod';

import { createRequiredTextField, idField } from '../engine/fields.ts';
import { uncheckedId } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';

const resolvedLinkSchema = z.object({ kind: z.string(), id: idField, title: z.string() });

export type ResolvedLink = z.infer<typeof resolvedLinkSchema>;

export const searchWorkspace = defineRequest({
  name: 'workspace.search',
  summary: 'Finds readable rows that hold every word of `q` as a prefix, grouped by kind, newest first.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({
    q: createRequiredTextField(200, 'Enter something to search for.'),
    limit: z.coerce.number().int().min(1).max(100).default(10),
  }),
  output: z.object({ groups: z.array(z.object({ kind: z.string(), items: z.array(resolvedLinkSchema) })) }),
});

export const resolveLinks = defineRequest({
  name: 'link.resolve',
  summary: 'Gives the title of each link that the caller may read, and leaves out the others.',
  module: ORGANISATION,
  level: 'read',
  input: z.strictObject({
    links: z.array(z.strictObject({ kind: z.string().max(100), id: uncheckedId })).max(200),
  }),
  output: z.object({ links: z.array(resolvedLinkSchema) }),
});
