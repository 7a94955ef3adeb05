import type { Command } from '@atrium/domain/engine/command';
import type { OutboxEntry } from '@atrium/sync/store/state';
import type { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';

import { useClientState } from './client.ts';

/** The unconfirmed uses of `command`, oldest first. Those with a `problem` have failed; the others are pending. */
export function useOutboxEntries<TSchema extends z.ZodType>(
  command: Command<TSchema>,
): OutboxEntry<z.input<TSchema>>[] {
  return useClientState(
    useShallow(({ replica }) =>
      Object.values(replica.state.outbox)
        .filter((entry): entry is OutboxEntry<z.input<TSchema>> => entry.name === command.name)
        .sort((left, right) => left.order - right.order),
    ),
  );
}
