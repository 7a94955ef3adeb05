import { z } from 'zod';

import { createTextField, idField, timestampField, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ORGANISATION } from '../organisation/rows.ts';

const auditEntrySchema = z.object({
  id: idField,
  /** `<row>.<verb>`, like the name of a command. */
  action: z.string(),
  /** `null` when no signed-in user acted, as for a failed sign-in or `npm run admin`. */
  actorId: idField.nullable(),
  targetId: idField.nullable(),
  /** The target's name at the time, which outlasts the target. */
  targetName: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  createdAt: timestampField,
});

export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditEntries = defineRequest({
  name: 'audit.list',
  summary: 'Lists sign-ins and administrative changes, newest first.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({
    actorId: uncheckedId.optional(),
    targetId: uncheckedId.optional(),
    action: createTextField(100).optional(),
    from: timestampField.optional(),
    before: timestampField.optional(),
    /** The `next` of the previous page. */
    cursor: uncheckedId.optional(),
  }),
  output: z.object({ items: z.array(auditEntrySchema), next: idField.nullable() }),
});

export const listAuditActions = defineRequest({
  name: 'audit.listActions',
  summary: 'Lists the distinct actions in the audit log.',
  module: ORGANISATION,
  level: 'admin',
  input: z.strictObject({}),
  output: z.object({ actions: z.array(z.string()) }),
});
