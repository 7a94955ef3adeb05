import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
import { restrictToUsers } from '../engine/access.ts';
import { idField, timestampField } from '../engine/fields.ts';
import { defineTranslations } from '../engine/i18n.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';

export const CALLS = 'calls';
export const FORWARD_MODES = ['always', 'busy', 'noAnswer'] as const;

const getTitle = defineTranslations('callTitles', {
  in: 'Incoming call {{number}}',
  out: 'Outgoing call {{number}}',
  missed: 'Missed call {{number}}',
  voicemail: 'Voicemail {{number}}',
});

/** An extension, a short number or a number in E.164 form. */
export const dialNumberField = z
  .string()
  .regex(/^(\d{2,6}|\+[1-9]\d{6,14})$/, 'Enter an extension or a full phone number.');

/** One person's record of one call. */
export const callKind = defineKind({
  name: 'call',
  collection: 'calls',
  module: CALLS,
  schema: z.object({
    id: idField,
    userId: idField,
    direction: z.enum(['in', 'out']),
    /** Empty when the caller withheld their number. */
    from: z.string(),
    to: z.string(),
    status: z.enum(['ringing', 'active', 'ended', 'missed', 'voicemail']),
    startedAt: timestampField,
    answeredAt: timestampField.nullable(),
    durationSec: z.int().nonnegative(),
    forwardedTo: z.string().nullable(),
    voicemail: attachmentSchema.nullable(),
    /** False until a voicemail was played or a missed call was seen. */
    heard: z.boolean(),
  }),
  paging: { partitionBy: 'userId', orderBy: 'startedAt', cacheLimit: 500, dependsOnKey: () => false },
  getAccess: (call) => restrictToUsers(call.userId),
  getSearchText: ({ direction, status, from, to }) => ({
    title: getTitle(status === 'missed' || status === 'voicemail' ? status : direction, {
      number: direction === 'in' ? from : to,
    }),
  }),
  getSearchFacets: ({ direction, from, to, startedAt, durationSec }) => ({
    at: startedAt,
    addresses: [direction === 'in' ? from : to],
    details: { durationSec },
  }),
  getAttachments: ({ voicemail }) => (voicemail ? [voicemail] : []),
});

/** Its id is the user's. */
export const forwardRuleKind = defineKind({
  name: 'forwardRule',
  collection: 'forwardRules',
  module: CALLS,
  schema: z.object({
    id: idField,
    enabled: z.boolean(),
    target: dialNumberField,
    mode: z.enum(FORWARD_MODES),
  }),
  keyTypes: ['user'],
  getAccess: ({ id }) => restrictToUsers(id),
});

export type Call = RowOf<typeof callKind>;
export type ForwardRule = RowOf<typeof forwardRuleKind>;

export function getRemoteNumber(call: Call): string {
  return call.direction === 'in' ? call.from : call.to;
}
