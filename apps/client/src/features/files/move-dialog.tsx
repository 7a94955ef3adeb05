import { moveFile } from '@atrium/domain/files/commands';
import { type FileItem, fileKind } from '@atrium/domain/files/rows';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import Folder from '@lucide/icons/icons/folder';
import Users from '@lucide/icons/icons/users';
import { type ReactNode, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Banner } from '#ui/banner.tsx';
import { Button, IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useFolderItems, useSharedItems } from './queries.ts';
import { t } from './translations.ts';

export function MoveDialog({ item, onClose }: { item: FileItem; onClose: () => void }): ReactNode {
  const dispatch = useDispatch();
  const userId = useUserId();
  const [path, setPath] = useState<FileItem[]>([]);
  const target = path.at(-1);
  const folderId = target?.id ?? null;
  const targetOwnerId = target?.ownerId ?? userId;
  const targetOwnerName = useUserName(targetOwnerId);
  const result = useFolderItems(folderId, { isFolder: true });
  const sharedItems = useSharedItems().rows;
  // The command checks the source folder, so it must be on the device.
  useRow(fileKind, item.folderId);

  const isOwner = item.ownerId === userId;
  const changesOwner = targetOwnerId !== item.ownerId;
  const folders = [...result.rows, ...(target ? [] : sharedItems)].filter(
    ({ id, isFolder }) => isFolder && id !== item.id,
  );

  async function moveItem(): Promise<void> {
    if (await dispatch(moveFile, { id: item.id, folderId })) onClose();
  }

  return (
    <Dialog
      title={t('moveTitle', { name: item.name })}
      layout="list"
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('moveHere')}
          isDisabled={folderId === item.folderId || (changesOwner && !isOwner)}
          onPress={() => void moveItem()}
        />
      }
    >
      <Row gap={4} padding={GUTTER}>
        {target && (
          <IconButton
            icon={ChevronLeft}
            label={t('backTo', { name: path.at(-2)?.name ?? t('mine') })}
            onPress={() => setPath(path.slice(0, -1))}
          />
        )}
        <Text weight={600} numberOfLines={1}>
          {target?.name ?? t('mine')}
        </Text>
      </Row>
      {changesOwner && isOwner && (
        <Banner tone="warning" icon={Users} title={t('moveChangesOwner', { name: targetOwnerName })} />
      )}
      {folders.length > 0 ? (
        <List
          key={folderId}
          data={folders}
          estimatedItemSize={56}
          onEndReached={result.loadMore}
          renderItem={({ item: folder }) => (
            <ListRow
              leading={<IconTile glyph={Folder} />}
              title={folder.name}
              onPress={() => setPath([...path, folder])}
            />
          )}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={Folder} title={t('noFoldersTitle')} message={t('noFoldersMessage')} />
        </EmptyResult>
      )}
    </Dialog>
  );
}
