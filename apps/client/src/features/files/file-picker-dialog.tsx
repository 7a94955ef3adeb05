import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { FileItem } from '@atrium/domain/files/rows';
import FileText from '@lucide/icons/icons/file-text';
import Folder from '@lucide/icons/icons/folder';
import { type ReactNode, useState } from 'react';

import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { ListRow } from '#ui/list-row.tsx';
import { List } from '#ui/list.tsx';

import { useFolderItems, useSharedItems } from './queries.ts';
import { t } from './translations.ts';

interface FilePickerDialogProps {
  title: string;
  onSelect: (attachment: Attachment) => void;
  onClose: () => void;
}

export function FilePickerDialog({ title, onSelect, onClose }: FilePickerDialogProps): ReactNode {
  const [path, setPath] = useState<FileItem[]>([]);
  const folder = path.at(-1);
  const result = useFolderItems(folder?.id ?? null);
  const sharedItems = useSharedItems().rows;
  const items = folder ? [...result.rows] : [...result.rows, ...sharedItems];

  function selectItem(item: FileItem): void {
    if (!item.attachment) return setPath([...path, item]);

    onSelect({ ...item.attachment, name: item.name });
    onClose();
  }

  return (
    <Dialog
      title={folder?.name ?? title}
      layout="list"
      footer={
        folder && (
          <Button
            label={t('backTo', { name: path.at(-2)?.name ?? t('mine') })}
            onPress={() => setPath(path.slice(0, -1))}
          />
        )
      }
      onClose={onClose}
    >
      {items.length > 0 ? (
        <List
          key={folder?.id}
          data={items}
          estimatedItemSize={56}
          onEndReached={result.loadMore}
          renderItem={({ item }) => (
            <ListRow
              leading={<IconTile glyph={item.isFolder ? Folder : FileText} />}
              title={item.name}
              onPress={() => selectItem(item)}
            />
          )}
        />
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={Folder} title={t('nothingToAttachTitle')} message={t('nothingToAttachMessage')} />
        </EmptyResult>
      )}
    </Dialog>
  );
}
