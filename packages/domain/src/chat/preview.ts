import { truncateText } from '../engine/text.ts';
import type { Message } from './rows.ts';

const PREVIEW_LENGTH = 120;
const PAIRED_MARKS = /(\*\*|~~|```|`)(.+?)\1/g;
const LINK = /\[([^\]]+)\]\(\S+\)/g;

/** One line of plain text, for lists and notifications. It is empty for a deleted message. */
export function getMessagePreview({ body, attachments }: Pick<Message, 'body' | 'attachments'>): string {
  if (body) return truncateText(body, PREVIEW_LENGTH).replace(PAIRED_MARKS, '$2').replace(LINK, '$1');

  const names = attachments.map(({ kind, name }) => (kind === 'voice' ? 'Voice message' : name));
  return truncateText(names.join(', '), PREVIEW_LENGTH);
}
