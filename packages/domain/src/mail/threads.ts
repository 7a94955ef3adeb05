import type { MailMessage } from './rows.ts';

type ThreadMessage = Pick<MailMessage, 'id' | 'internetId' | 'text'>;

/** A mail to oneself is both in Sent and in the inbox. Of such copies, the one with `preferredId` stays. */
export function omitCopies<TMessage extends ThreadMessage>(
  messages: readonly TMessage[],
  preferredId: string,
): TMessage[] {
  const messagesByContent = new Map<string, TMessage>();

  for (const message of messages) {
    // A sender chooses the Message-ID, so by itself it must not hide another mail.
    const key = `${message.internetId}\n${message.text.trim()}`;
    if (!messagesByContent.has(key) || message.id === preferredId) messagesByContent.set(key, message);
  }
  return [...messagesByContent.values()];
}
