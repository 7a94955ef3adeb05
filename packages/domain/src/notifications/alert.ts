import { z } from 'zod';

import { idField } from '../engine/fields.ts';
import type { Link } from '../engine/kind.ts';

export const alertSchema = z.object({
  /** The row that a tap opens. */
  link: z.object({ kind: z.string(), id: idField }),
  /** Showing the topic suppresses its new alerts and dismisses its earlier ones. */
  topic: z.string(),
  title: z.string(),
  text: z.string(),
  /** The time at which a reminder is due. Other alerts have none. */
  reminderAt: z.string().optional(),
});

/** A notification as a device receives it. */
export type Alert = z.infer<typeof alertSchema>;

export function formatTopic({ kind, id }: Link): string {
  return `${kind}/${id}`;
}

export function parseTopic(topic: string): Link {
  const [kind = '', id = ''] = topic.split('/');
  return { kind, id };
}

/** The same for a reminder that a phone scheduled and for its push. APNs allows 64 bytes, and `parseTopic` reads it. */
export function formatReminderId(topic: string, reminderAt: string): string {
  return `${topic}/${Date.parse(reminderAt)}`;
}
