import { type FileItem, fileKind } from '@atrium/domain/files/rows';
import Trash from '@lucide/icons/icons/trash';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DownloadButton } from '#platform/attachments/download-button.tsx';
import { useRow } from '#platform/data/rows.ts';
import { useCanEdit } from '#platform/data/viewer.ts';
import { useUserName } from '#platform/people/directory.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { Banner } from '#ui/banner.tsx';
import { useTheme, createStyleHook } from '#ui/theme.tsx';
import { PANE_WIDTH } from '#ui/tokens.ts';

import { AddButtons } from './add-buttons.tsx';
import { FolderContents } from './folder-contents.tsx';
import { ItemList, LayoutButton } from './item-list.tsx';
import { ItemMenu } from './item-menu.tsx';
import { FilePreview } from './preview/file-preview.tsx';
import { usePagedItems } from './queries.ts';
import { t } from './translations.ts';
import { VersionHistory } from './version-history.tsx';

function TrashedContents({ folderId }: { folderId: string }): ReactNode {
  return <ItemList view="folder" result={usePagedItems({ where: { folderId, trashState: 'inherited' } })} />;
}

function ItemContents({ item, canEdit }: { item: FileItem; canEdit: boolean }): ReactNode {
  const styles = useStyles();

  if (item.attachment) {
    return (
      <View style={styles.panes}>
        <View style={styles.preview}>
          <FilePreview key={item.attachment.id} attachment={item.attachment} />
        </View>
        <View style={styles.history}>
          <VersionHistory file={item} canEdit={canEdit} />
        </View>
      </View>
    );
  }
  return item.trashState === 'none' ? (
    <FolderContents folderId={item.id} canEdit={canEdit} />
  ) : (
    <TrashedContents folderId={item.id} />
  );
}

function LoadedItemScreen({ item }: { item: FileItem }): ReactNode {
  const { isPhone } = useTheme();
  const isTrashed = item.trashState !== 'none';
  const canEdit = useCanEdit(fileKind, item.id) && !isTrashed;
  const ownership = t('ownedBy', { name: useUserName(item.ownerId) });
  const { row: folder } = useRow(fileKind, item.folderId);
  const parentHref = folder ? `/files/${folder.id}` : '/files';
  useShownRow(fileKind, item.id);

  return (
    <Screen
      title={item.name}
      subtitle={canEdit ? ownership : `${t('viewOnly')} · ${ownership}`}
      hasBackButton
      // Nested folders share one route, which `parentHref` cannot tell apart in the stack.
      onLeave={() => (isPhone && router.canGoBack() ? router.back() : router.replace(parentHref))}
      actions={
        <>
          {item.attachment ? (
            <DownloadButton attachment={{ ...item.attachment, name: item.name }} />
          ) : (
            <LayoutButton />
          )}
          {item.isFolder && canEdit && <AddButtons folderId={item.id} />}
          <ItemMenu item={item} />
        </>
      }
    >
      {isTrashed && (
        <Banner tone="warning" icon={Trash} title={t('inTrashTitle')} message={t('inTrashMessage')} />
      )}

      <ItemContents item={item} canEdit={canEdit} />
    </Screen>
  );
}

/** A folder's contents, or a file's preview and versions. */
export function ItemScreen(): ReactNode {
  const { fileId } = useLocalSearchParams<{ fileId: string }>();
  const { row: item, ...result } = useRow(fileKind, fileId);
  if (item) return <LoadedItemScreen key={item.id} item={item} />;

  return (
    <Screen title={t('files')} parentHref="/files">
      <MissingRow result={result} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  panes: {
    flex: 1,
    flexDirection: isPhone ? 'column' : 'row',
  },
  preview: { flex: 3, minWidth: 0, backgroundColor: colors.panel },
  history: isPhone
    ? { flex: 2, borderTopWidth: 1, borderColor: colors.line }
    : { width: PANE_WIDTH.detail, borderStartWidth: 1, borderColor: colors.line },
}));
