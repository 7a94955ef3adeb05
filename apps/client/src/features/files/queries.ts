import { getUserKey } from '@atrium/domain/engine/access';
import type { RowQuery } from '@atrium/domain/engine/query';
import { type FileItem, fileKind } from '@atrium/domain/files/rows';
import { getTeamKey } from '@atrium/domain/organisation/team-rows';
import { useMemo } from 'react';

import { useClientState } from '#platform/data/client.ts';
import { type LoadState, usePagedRows, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

const PAGE_SIZE = 100;
const BY_NAME = { orderBy: 'sortKey', direction: 'asc' } as const;

export interface ItemResult extends LoadState {
  readonly rows: readonly FileItem[];
  readonly loadMore?: () => void;
}

export function usePagedItems(query: RowQuery<FileItem>): ItemResult {
  return usePagedRows(fileKind, query, PAGE_SIZE);
}

/** A null `folderId` is the user's own top level. */
export function useFolderItems(folderId: string | null, filter?: { isFolder: boolean }): ItemResult {
  const userId = useUserId();
  const ownerId = folderId === null ? userId : undefined;

  return usePagedItems({ ...BY_NAME, where: { folderId, ownerId, trashState: 'none', ...filter } });
}

/** Other users' items that are shared directly with the user or one of their teams. */
export function useSharedItems(): ItemResult {
  const userId = useUserId();
  const keys = useClientState(({ replica }) => replica.viewer.keys);
  const result = useRows(fileKind, { ...BY_NAME, where: { isShared: true, trashState: 'none' } });

  return useMemo(() => {
    const isUserOrOwnTeam = (id: string): boolean => keys.has(getUserKey(id)) || keys.has(getTeamKey(id));
    return {
      ...result,
      rows: result.rows.filter((item) => item.ownerId !== userId && item.sharedWith.some(isUserOrOwnTeam)),
    };
  }, [result, keys, userId]);
}
