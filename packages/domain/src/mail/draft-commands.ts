import { z } from 'zod';

import { attachmentsField } from '../attachments/attachment.ts';
import { type CommandContext, defineCommand } from '../engine/command.ts';
import { createTextField, newId, uncheckedId } from '../engine/fields.ts';
import { createNoAccessError, ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { updateRow, type Write } from '../engine/writes.ts';
import { isValidAddress } from './addresses.ts';
import { isBeingSent, MAIL_COMMAND } from './commands.ts';
import { buildPreview, planMessageWrites } from './message-writes.ts';
import { buildQuote } from './quotes.ts';
import {
  getRoleFolderId,
  getThreadId,
  mailAccountKind,
  type MailMessage,
  mailMessageKind,
  type MailQuote,
} from './rows.ts';

export const MAX_RECIPIENT_COUNT = 500;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_HEADER_LENGTH = 998;
export const MAX_ANCESTOR_COUNT = 20;
export const MAX_TEXT_LENGTH = 200_000;
const MAX_TOTAL_ATTACHMENT_BYTES = 50 * 1024 * 1024;

const addressField = createTextField(MAX_ADDRESS_LENGTH);
const validAddressField = addressField.refine(isValidAddress, {
  error: ({ input }) => `“${String(input)}” is not an e-mail address.`,
});

function createRecipientFields(
  field: z.ZodString,
): Record<'to' | 'cc' | 'bcc', z.ZodDefault<z.ZodArray<z.ZodString>>> {
  const listField = z
    .array(field)
    .max(MAX_RECIPIENT_COUNT, `Enter at most ${MAX_RECIPIENT_COUNT} addresses.`)
    .default([]);
  return { to: listField, cc: listField, bcc: listField };
}

/** A draft can hold an address that is half typed. */
const draftSchema = z.strictObject({
  id: newId,
  ...createRecipientFields(addressField),
  subject: createTextField(MAX_HEADER_LENGTH).default(''),
  text: z
    .string()
    .max(2 * MAX_TEXT_LENGTH, 'The text is too long.')
    .default(''),
  attachments: attachmentsField.default([]),
  quotedId: uncheckedId.nullable().default(null).describe('A mail with `html` to quote under the text.'),
  ancestorIds: z
    .array(
      z
        .string()
        .max(MAX_HEADER_LENGTH)
        .regex(/^<[^\s<>]+>$/),
    )
    .max(MAX_ANCESTOR_COUNT)
    .default([]),
});

export type DraftContent = Omit<z.output<typeof draftSchema>, 'id'>;

function readQuote(rows: RowReader, ownerId: string, quotedId: string | null): MailQuote | null {
  if (quotedId === null) return null;

  const original = rows.find(mailMessageKind, quotedId);
  if (original?.ownerId !== ownerId) {
    throw new ProblemError('conflict', 'The quoted mail is no longer in your mailbox. Remove the quote.');
  }
  return buildQuote(original);
}

function writeDraft(
  { input, rows, viewer: { userId }, now }: CommandContext<z.output<typeof draftSchema>>,
  sendFields?: Pick<MailMessage, 'sendState' | 'sendDetail'>,
): Write[] {
  const account = rows.find(mailAccountKind, userId);
  const previous = rows.find(mailMessageKind, input.id);
  if (previous && previous.ownerId !== userId) throw createNoAccessError();
  if (!account) throw new ProblemError('conflict', 'Connect your mailbox first.');
  if (previous && (!previous.isDraft || isBeingSent(previous))) {
    throw new ProblemError('conflict', 'This mail has already been sent.');
  }

  const internetId = `<${input.id}@${account.address.split('@').at(-1)}>`;
  const next: MailMessage = {
    ...input,
    ownerId: userId,
    folder: getRoleFolderId(userId, 'drafts'),
    threadId: getThreadId(userId, internetId, input.ancestorIds),
    internetId,
    from: account.address,
    replyTo: [],
    html: '',
    quote: previous?.quote?.id === input.quotedId ? previous.quote : readQuote(rows, userId, input.quotedId),
    preview: buildPreview(input.text),
    hasAttachments: input.attachments.length > 0,
    hasInvitation: false,
    isIncomplete: false,
    isDraft: true,
    isRead: true,
    isStarred: previous?.isStarred ?? false,
    revision: (previous?.revision ?? 0) + 1,
    sendState: previous?.sendState ?? null,
    sendDetail: previous?.sendDetail ?? '',
    receivedAt: now,
    ...sendFields,
  };
  return planMessageWrites(rows, [{ previous, next }]);
}

export const saveDraft = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.saveDraft',
  summary: 'Creates or replaces a draft. `text` is Markdown.',
  input: draftSchema,
  apply: (context) => writeDraft(context),
});

export const sendMail = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.send',
  summary: 'Creates or replaces a draft, and sends it after `undoSeconds`.',
  input: draftSchema
    .extend({ ...createRecipientFields(validAddressField), undoSeconds: z.int().min(0).max(60).default(0) })
    .refine(({ to, cc, bcc }) => to.length + cc.length + bcc.length > 0, {
      path: ['to'],
      error: 'Enter a recipient.',
    })
    .refine(
      ({ attachments }) =>
        attachments.reduce((total, { size }) => total + size, 0) <= MAX_TOTAL_ATTACHMENT_BYTES,
      {
        path: ['attachments'],
        error: 'Attach at most 50 MB to one mail.',
      },
    ),
  apply: (context) => writeDraft(context, { sendState: 'queued', sendDetail: '' }),
});

export const cancelSend = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.cancelSend',
  summary: 'Turns a mail that is still queued back into a draft.',
  input: z.strictObject({ id: requireEditable(mailMessageKind) }),
  apply({ input, rows }) {
    if (rows.get(mailMessageKind, input.id).sendState !== 'queued') {
      throw new ProblemError('conflict', 'It is too late to undo sending this mail.');
    }
    return [updateRow(mailMessageKind, input.id, { sendState: null })];
  },
});
