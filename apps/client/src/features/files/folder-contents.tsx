import FolderPlus from '@lucide/icons/icons/folder-plus';
import ImageGlyph from '@lucide/icons/icons/image';
import Plus from '@lucide/icons/icons/plus';
import Upload from '@lucide/icons/icons/upload';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FileDropZone } from '#platform/attachments/file-drop-zone.ts';
import { Button, IconButton } from '#ui/button.tsx';
import { Menu } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { ItemList } from './item-list.tsx';
import { NameDialog } from './name-dialog.tsx';
import { useFolderItems } from './queries.ts';
import { t } from './translations.ts';
import { useUpload } from './use-upload.ts';

const PRELOADED_FOLDER_COUNT = 12;

export function AddButtons({ folderId }: { folderId: string | null }): ReactNode {
  const { isPhone } = useTheme();
  const { pickFiles, pickPhotos } = useUpload({ folderId });
  const [isNaming, setIsNaming] = useState(false);

  return (
    <>
      {isPhone ? (
        <Menu
          label={t('add')}
          items={[
            { label: t('uploadFiles'), icon: Upload, onSelect: pickFiles },
            { label: t('uploadPhotos'), icon: ImageGlyph, onSelect: pickPhotos },
            { label: t('newFolder'), icon: FolderPlus, onSelect: () => setIsNaming(true) },
          ]}
          renderTrigger={(trigger) => <IconButton {...trigger} icon={Plus} label={t('add')} />}
        />
      ) : (
        <>
          <Button icon={FolderPlus} label={t('newFolder')} onPress={() => setIsNaming(true)} />
          <Button variant="primary" icon={Upload} label={t('upload')} onPress={pickFiles} />
        </>
      )}
      {isNaming && <NameDialog folderId={folderId} onClose={() => setIsNaming(false)} />}
    </>
  );
}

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
