import type { Command } from '@atrium/domain/engine/command';
import type { Row, RowKind } from '@atrium/domain/engine/kind';
import { hasProblemCode } from '@atrium/domain/engine/problem';
import type { OnlineRequest } from '@atrium/domain/engine/request';
import { ApiClient, type SessionUser } from '@atrium/sync/api/api-client';
import {
  MutationCache,
  QueryCache,
  QueryClient,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';

import { type FormErrorTarget, showError } from './errors.ts';

const SESSION_KEY = ['session'];

/** Scripts cannot see the session's cookie. Without this marker, a signed-out page would cause a 401 to find out. */
const SESSION_MARKER_KEY = 'atrium.console.hasSession';

export const api = new ApiClient(location.origin, 'console');

function isSessionOver(error: unknown): boolean {
  return hasProblemCode(error, 'session_expired', 'session_revoked', 'account_disabled');
}

function endSessionIfOver(error: unknown): void {
  if (isSessionOver(error)) setSessionUser(null);
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
  queryCache: new QueryCache({ onError: endSessionIfOver }),
  mutationCache: new MutationCache({
    onError: endSessionIfOver,
    onSuccess: () => queryClient.invalidateQueries(),
  }),
});

/** Also removes the previous user's queries from the cache. */
export function setSessionUser(user: SessionUser | null): void {
  localStorage.setItem(SESSION_MARKER_KEY, String(user !== null));
  queryClient.setQueryData(SESSION_KEY, user);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== SESSION_KEY[0] });
}

async function resumeSession(): Promise<SessionUser | null> {
  if (localStorage.getItem(SESSION_MARKER_KEY) !== 'true') return null;

  return api
    .resumeSession()
    .catch((error: unknown) => (isSessionOver(error) ? null : Promise.reject(error as Error)));
}

/** The data is `null` when signed out. */
export function useSessionUser(): UseQueryResult<SessionUser | null> {
  return useQuery({
    queryKey: SESSION_KEY,
    staleTime: 'static',
    queryFn: resumeSession,
  });
}

export function useAllRows<TRow extends Row>(
  kind: RowKind<TRow>,
  parameters: Record<string, string> = {},
): UseQueryResult<TRow[]> {
  return useQuery({ queryKey: [kind.name, parameters], queryFn: () => api.fetchAllRows(kind, parameters) });
}

function sortByName<TRow extends { name: string }>(rows: TRow[]): TRow[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return rows.toSorted((left, right) => collator.compare(left.name, right.name));
}

/** In alphabetical order. The API sorts by code point, which puts "Émile" after "Zoe". */
export function useRowsByName<TRow extends Row & { name: string }>(
  kind: RowKind<TRow>,
): UseQueryResult<TRow[]> {
  return useQuery({ queryKey: [kind.name, {}], queryFn: () => api.fetchAllRows(kind), select: sortByName });
}

/** For a request that only reads. */
export function useRequestResult<TInput extends z.ZodType, TOutput extends z.ZodType>(
  request: OnlineRequest<TInput, TOutput>,
  input: z.input<TInput>,
): UseQueryResult<z.output<TOutput>> {
  return useQuery({ queryKey: [request.name, input], queryFn: () => api.sendRequest(request, input) });
}

/** Success refetches the page's data. An error shows at the fields of `form`, or else as a notification. */
export function useCommand<TInput extends z.ZodType>(
  command: Command<TInput>,
  form?: FormErrorTarget,
): UseMutationResult<void, Error, z.input<TInput>> {
  return useMutation({
    mutationFn: (input: z.input<TInput>) => api.sendCommand(command, input),
    onError: (error) => showError(error, form),
  });
}

/** Like `useCommand`, for a request that changes something. */
export function useRequest<TInput extends z.ZodType, TOutput extends z.ZodType>(
  request: OnlineRequest<TInput, TOutput>,
  form?: FormErrorTarget,
): UseMutationResult<z.output<TOutput>, Error, z.input<TInput>> {
  return useMutation({
    mutationFn: (input: z.input<TInput>) => api.sendRequest(request, input),
    onError: (error) => showError(error, form),
  });
}
