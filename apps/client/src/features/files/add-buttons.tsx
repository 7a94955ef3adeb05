import FolderPlus from '@lucide/icons/icons/folder-plus';
import ImageGlyph from '@lucide/icons/icons/image';
import Plus from '@lucide/icons/icons/plus';
import Upload from '@lucide/icons/icons/upload';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/button.tsx';
import { MenuButton } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { NameDialog } from './name-dialog.tsx';
import { t } from './translations.ts';
import { useUpload } from './use-upload.ts';

export function AddButtons({ folderId }: { folderId: string | null }): ReactNode {
  const { isPhone } = useTheme();
  const { pickFiles, pickPhotos } = useUpload({ folderId });
  const [isNaming, setIsNaming] = useState(false);

  return (
    <>
      {isPhone ? (
        <MenuButton
          icon={Plus}
          label={t('add')}
          items={[
            { label: t('uploadFiles'), icon: Upload, onSelect: pickFiles },
            { label: t('uploadPhotos'), icon: ImageGlyph, onSelect: pickPhotos },
            { label: t('newFolder'), icon: FolderPlus, onSelect: () => setIsNaming(true) },
          ]}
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
