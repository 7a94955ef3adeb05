import { getOrCreate } from '@atrium/domain/engine/collections';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { type MailFolder, mailMessageKind, type MailSummary } from '@atrium/domain/mail/rows';
import { createContext, use, useMemo, useState } from 'react';

import { NO_ROWS, useRows } from '#platform/data/rows.ts';
import { useAddressState, useInitialParameter, useMirroredText } from '#platform/shell/address-state.ts';

import { useFolders } from './folders.ts';
import { type MessageListResult, type SearchFields, useSearchResult } from './list/use-search-result.ts';

/** The listed messages of one conversation, newest first. */
export interface Thread {
  readonly id: string;
  readonly latest: MailSummary;
  readonly messages: MailSummary[];
}

/** What the list shows. The folder pane and the open mail share it. */
interface MailView {
  readonly folder: MailFolder | undefined;
  /** While it is set, the list shows results from every folder. */
  readonly search: SearchFields | undefined;
  readonly result: MessageListResult;
  readonly threads: readonly Thread[];
  readonly selectFolder: (id: string) => void;
  readonly setSearch: (search: SearchFields | undefined) => void;
  readonly loadMore: () => void;
}

export const MailViewContext = createContext<MailView | undefined>(undefined);

function groupThreads(messages: readonly MailSummary[]): Thread[] {
  const threadsById = new Map<string, Thread>();
  for (const message of messages) {
    const id = message.threadId;
    getOrCreate(threadsById, id, (): Thread => ({ id, latest: message, messages: [] })).messages.push(
      message,
    );
  }
  return [...threadsById.values()];
}

export function useMailViewState(): MailView {
  const [folderId, setFolderId] = useAddressState('folder');
  const initialText = useInitialParameter('q');
  const [query, setQuery] = useState<{ search?: SearchFields; rowCount?: number }>({
    search: initialText ? { q: initialText } : undefined,
  });
  const { search, rowCount = DEFAULT_PAGE_SIZE } = query;
  useMirroredText('q', search?.q ?? '');
  const folders = useFolders();
  const folder = folders.find(({ id }) => id === folderId) ?? folders[0];

  const folderResult = useRows(
    mailMessageKind,
    folder && !search ? { where: { folder: folder.id }, minRowCount: rowCount } : NO_ROWS,
  );
  const searchResult = useSearchResult(search, rowCount);
  const result = search ? searchResult : folderResult;

  return {
    folder,
    search,
    result,
    threads: useMemo(() => groupThreads(result.rows), [result.rows]),
    selectFolder(id) {
      setFolderId(id === folders[0]?.id ? undefined : id);
      setQuery({});
    },
    setSearch: (newSearch) => setQuery({ search: newSearch }),
    loadMore() {
      if (result.hasMore) setQuery({ ...query, rowCount: result.rows.length + DEFAULT_PAGE_SIZE });
    },
  };
}

export function useMailView(): MailView {
  const view = use(MailViewContext);
  if (!view) throw new Error('useMailView requires MailLayout');
  return view;
}
