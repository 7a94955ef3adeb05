import { type Problem, toProblem } from '@atrium/domain/engine/problem';
import { listSearchableKinds, type SearchDocument, toSearchDocument } from '@atrium/domain/search/document';
import { searchDocuments } from '@atrium/domain/search/local-search';
import { type SearchGroup, type SearchInput, searchWorkspace } from '@atrium/domain/search/requests';
import type { SyncClient } from '@atrium/sync/client';
import { useEffect, useState } from 'react';

import { useClient, useIsOffline } from '#platform/data/client.ts';
import { loadAddressNormalizer } from '#platform/people/address-lookup.ts';

const DEBOUNCE_MS = 80;

export interface SearchResults {
  readonly input: SearchInput;
  readonly groups: readonly SearchGroup[];
  readonly isLocal: boolean;
  /** Why the server was not searched although the device is online. */
  readonly problem?: Problem;
}

async function searchDevice(client: SyncClient, input: SearchInput): Promise<SearchResults> {
  const { replica } = client;
  const normalize = await loadAddressNormalizer(client);
  const documentsById = new Map<string, SearchDocument>();

  for (const kind of listSearchableKinds(replica.registry, replica.viewer)) {
    if (!replica.isLoaded({ kind: kind.name })) await replica.loadScope({ kind: kind.name });

    for (const { row } of replica.store.listRecords(kind.name, {})) {
      const document = toSearchDocument(kind, row);
      if (document) documentsById.set(row.id, document);
    }
  }
  return { input, groups: searchDocuments(documentsById, input, normalize), isLocal: true };
}

async function searchServer(client: SyncClient, input: SearchInput): Promise<SearchResults> {
  try {
    return { input, ...(await client.api.sendRequest(searchWorkspace, input)), isLocal: false };
  } catch (error) {
    return { ...(await searchDevice(client, input)), problem: toProblem(error) };
  }
}

/** `input` must keep its identity while unchanged. The results of an earlier input stay until the new ones arrive. */
export function useSearchResults(input: SearchInput): SearchResults | undefined {
  const client = useClient();
  const isOffline = useIsOffline();
  const [results, setResults] = useState<SearchResults>();

  useEffect(() => {
    let isCurrent = true;

    async function runSearch(): Promise<void> {
      const search = isOffline ? searchDevice : searchServer;
      const newResults = input.q === '' ? undefined : await search(client, input);
      if (isCurrent) setResults(newResults);
    }

    const timer = setTimeout(() => void runSearch(), DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [client, input, isOffline]);

  return results;
}
