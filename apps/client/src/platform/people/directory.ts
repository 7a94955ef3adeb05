import type { Attachment } from '@atrium/domain/attachments/attachment';
import { type User, userKind, type Workspace, workspaceKind } from '@atrium/domain/organisation/rows';
import { useShallow } from 'zustand/react/shallow';

import { useClientState } from '../data/client.ts';
import { useRow, useRows } from '../data/rows.ts';
import { t } from '../translations.ts';

export function useWorkspace(): Workspace | undefined {
  return useRows(workspaceKind).rows[0];
}

export function useUser(userId: string | null | undefined): User | undefined {
  return useRow(userKind, userId).row;
}

/** The shell keeps the directory loaded, so the users are there on the first render. */
export function useUsers(userIds: readonly string[]): (User | undefined)[] {
  return useClientState(
    useShallow(({ replica }) =>
      userIds.map((id) => replica.store.findRecord(userKind.name, id)?.row as User | undefined),
    ),
  );
}

export function useUserNames(userIds: readonly string[]): string[] {
  return useUsers(userIds).map((user) => user?.name ?? t('unknownPerson'));
}

export function useUserName(userId: string): string {
  return useUserNames([userId]).join();
}

export function useUserPhoto(userId: string): Attachment | undefined {
  return useUsers([userId])[0]?.avatar ?? undefined;
}

export function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
