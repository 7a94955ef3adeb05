import type { sendMessage } from '@atrium/domain/chat/message-commands';
import type { Message } from '@atrium/domain/chat/rows';
import type { OutboxEntry } from '@atrium/sync/store/state';
import type { z } from 'zod';

import { countDaysBetween } from '#ui/format.ts';

/** Messages of one author that are closer together than this share one heading. */
const RUN_GAP_MS = 5 * 60_000;

type ShownMessage = Pick<Message, 'id' | 'authorId' | 'body' | 'createdAt'>;

export interface TimelineItem {
  readonly id: string;
  readonly message: ShownMessage;
  readonly status: 'pending' | 'sent' | 'failed' | undefined;
  /** The outbox entry of a message that is pending or failed. */
  readonly entryId: string | undefined;
  readonly startsDay: boolean;
  readonly startsRun: boolean;
}

interface TimelineInput {
  readonly userId: string;
  /** Oldest first. It includes the pending messages, but not the failed ones, which were rolled back. */
  readonly messages: readonly Message[];
  readonly outboxEntries: readonly OutboxEntry<z.input<typeof sendMessage.input>>[];
}

export function buildTimeline({ userId, messages, outboxEntries }: TimelineInput): TimelineItem[] {
  const entriesByMessageId = new Map(outboxEntries.map((entry) => [entry.input.id, entry]));
  const lastConfirmed = messages.findLast((message) => !entriesByMessageId.has(message.id));
  const failedMessages = outboxEntries
    .filter((entry) => entry.problem)
    .map(({ input, createdAt }) => ({ id: input.id, body: input.body ?? '', authorId: userId, createdAt }));

  function getStatus(message: ShownMessage): TimelineItem['status'] {
    const entry = entriesByMessageId.get(message.id);
    if (entry) return entry.problem ? 'failed' : 'pending';
    return message === lastConfirmed && message.authorId === userId ? 'sent' : undefined;
  }

  return [...messages, ...failedMessages].map((message, index, all) => {
    const previous = all[index - 1];
    const startsDay = !previous || countDaysBetween(previous.createdAt, message.createdAt) > 0;
    const continuesRun =
      previous?.authorId === message.authorId &&
      Date.parse(message.createdAt) - Date.parse(previous.createdAt) < RUN_GAP_MS;

    return {
      id: message.id,
      message,
      status: getStatus(message),
      entryId: entriesByMessageId.get(message.id)?.id,
      startsDay,
      startsRun: startsDay || !continuesRun,
    };
  });
}
