import Upload from '@lucide/icons/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FileDropZone } from '#platform/attachments/file-drop-zone.ts';
import { Button } from '#ui/button.tsx';

import { ItemList } from './item-list.tsx';
import { useFolderItems } from './queries.ts';
import { t } from './translations.ts';
import { useUpload } from './use-upload.ts';

const PRELOADED_FOLDER_COUNT = 12;

/** Loads a subfolder's first page from storage or the server, so that opening it waits for neither. */
function FolderPreload({ folderId }: { folderId: string }): ReactNode {
  useFolderItems(folderId);
  return null;
}

export function FolderContents({
  folderId,
  canEdit,
}: {
  folderId: string | null;
  canEdit: boolean;
}): ReactNode {
  const { pickFiles, uploadFiles } = useUpload({ folderId });
  const result = useFolderItems(folderId);
  const preloadedFolders = result.rows.slice(0, PRELOADED_FOLDER_COUNT).filter((item) => item.isFolder);

  return (
    <FileDropZone onFiles={canEdit ? uploadFiles : undefined} style={styles.zone}>
      <ItemList
        view="folder"
        result={result}
        emptyAction={
          canEdit && (
            <Button variant="primary" isLarge icon={Upload} label={t('uploadFiles')} onPress={pickFiles} />
          )
        }
      />
      {preloadedFolders.map(({ id }) => (
        <FolderPreload key={id} folderId={id} />
      ))}
    </FileDropZone>
  );
}

const styles = StyleSheet.create({ zone: { flex: 1 } });
