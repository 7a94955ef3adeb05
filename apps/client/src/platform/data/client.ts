import type { Command } from '@atrium/domain/engine/command';
import type { SyncClient } from '@atrium/sync/client';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { z } from 'zod';

import { showError } from '../errors.ts';

/** Local values under this prefix count as unsent work when the person signs out. */
export const DRAFT_PREFIX = 'draft/';

export const ClientContext = createContext<SyncClient | undefined>(undefined);

export function useClient(): SyncClient {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient requires a signed-in session');
  return client;
}

/** `select` must return a primitive or an object that keeps its identity while unchanged. */
export function useClientState<TValue>(select: (client: SyncClient) => TValue): TValue {
  const client = useClient();
  return useSyncExternalStore(client.subscribe, () => select(client));
}

export function useIsOffline(): boolean {
  return useClientState((client) => client.status.connection === 'offline');
}

type Dispatch = <TSchema extends z.ZodType>(
  command: Command<TSchema>,
  input: z.input<TSchema>,
) => Promise<boolean>;

/** The returned function resolves to whether the command was queued. If not, it has shown the reason. */
export function useDispatch(): Dispatch {
  const client = useClient();

  return useCallback<Dispatch>(
    async (command, input) => {
      try {
        await client.dispatch(command, input);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [client],
  );
}

/** State that survives restarts and an expired session. Setting `null` deletes it. */
export function useLocalValue<TValue>(key: string): [TValue | undefined, (value: TValue | null) => void] {
  const client = useClient();
  const value = useClientState(({ replica }) => replica.state.values[key] as TValue | undefined);

  return [value, useCallback((newValue) => client.setLocalValue(key, newValue), [client, key])];
}

export function useDraftText(key: string): [string, (text: string) => void] {
  const [text = '', setValue] = useLocalValue<string>(`${DRAFT_PREFIX}${key}`);
  return [text, useCallback((newText) => setValue(newText || null), [setValue])];
}
