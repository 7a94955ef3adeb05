import { z } from 'zod';

import { type CommandContext, defineCommand } from '../engine/command.ts';
import { createTextField } from '../engine/fields.ts';
import { ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { updateRow, type Write } from '../engine/writes.ts';
import { planMessageWrites } from './message-writes.ts';
import {
  MAIL,
  mailAccountKind,
  mailFolderKind,
  type MailMessage,
  mailMessageKind,
  type MailSummary,
} from './rows.ts';

export const MAX_MESSAGES_PER_COMMAND = 100;

/** A mail command touches only the caller's rows. */
export const MAIL_COMMAND = {
  module: MAIL,
  getBatchKey: (_input: unknown, userId: string): string => userId,
};

const idsField = z.array(requireEditable(mailMessageKind)).min(1).max(MAX_MESSAGES_PER_COMMAND);

export function isBeingSent({ sendState }: MailSummary): boolean {
  return sendState === 'queued' || sendState === 'sending';
}

function assertNotBeingSent(message: MailMessage): void {
  if (isBeingSent(message)) throw new ProblemError('conflict', 'This mail is being sent.');
}

function changeMessages(
  { input, rows }: CommandContext<{ ids: string[] }>,
  getNext: (message: MailMessage) => MailMessage | undefined,
): Write[] {
  const messages = [...new Set(input.ids)].map((id) => rows.get(mailMessageKind, id));
  return planMessageWrites(
    rows,
    messages.map((previous) => ({ previous, next: getNext(previous) })),
  );
}

export const flagMessages = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.flag',
  summary: 'Marks messages as read or unread, and adds or removes their star.',
  input: z.strictObject({ ids: idsField, isRead: z.boolean().optional(), isStarred: z.boolean().optional() }),
  apply: (context) =>
    changeMessages(context, (message) => ({
      ...message,
      isRead: context.input.isRead ?? message.isRead,
      isStarred: context.input.isStarred ?? message.isStarred,
    })),
});

export const moveMessages = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.move',
  summary: 'Moves messages to a folder, such as the archive, junk or trash.',
  input: z.strictObject({ ids: idsField, folder: requireEditable(mailFolderKind) }),
  apply: (context) =>
    changeMessages(context, (message) => {
      assertNotBeingSent(message);
      return { ...message, folder: context.input.folder };
    }),
});

export const deleteMessages = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailMessage.delete',
  summary: 'Deletes messages permanently, on the mail server too.',
  input: z.strictObject({ ids: idsField }),
  apply: (context) =>
    changeMessages(context, (message) => {
      assertNotBeingSent(message);
      return undefined;
    }),
});

export const setSignature = defineCommand({
  ...MAIL_COMMAND,
  name: 'mailAccount.setSignature',
  summary: 'Sets the text that the app puts under a new mail.',
  input: z.strictObject({ id: requireEditable(mailAccountKind), signature: createTextField(5000) }),
  apply: ({ input }) => [updateRow(mailAccountKind, input.id, { signature: input.signature })],
});
