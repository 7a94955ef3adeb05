import type { MailAccount, MailFolder } from '@atrium/domain/mail/rows';
import Settings from '@lucide/icons/icons/settings';
import { type ReactNode, useState } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import { IconButton } from '#ui/button.tsx';
import { CompactRow } from '#ui/compact-row.tsx';
import { PANE_PROPS } from '#ui/focus/markers.ts';
import { Header } from '#ui/header.tsx';
import { Icon } from '#ui/icon.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { SettingsDialog } from '../account/settings-dialog.tsx';
import { ComposeButton } from '../compose/compose-buttons.tsx';
import { getBadgeCount, getFolderIcon, getFolderName, useFolders } from '../folders.ts';
import { useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';
import { useFolderActions } from './use-folder-actions.tsx';

function FolderRow({ folder }: { folder: MailFolder }): ReactNode {
  const styles = useStyles();
  const view = useMailView();
  const isSelected = !view.search && view.folder?.id === folder.id;
  const count = getBadgeCount(folder);

  return (
    <CompactRow role="link" isSelected={isSelected} onPress={() => view.selectFolder(folder.id)}>
      <Icon glyph={getFolderIcon(folder)} size={16} color={isSelected ? 'accent' : 'text2'} />
      <Text
        variant="label"
        weight={isSelected ? 600 : 500}
        color={isSelected ? 'accent' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {getFolderName(folder)}
      </Text>
      {count > 0 && (
        <Text variant="caption" color={isSelected ? 'accent' : 'text3'}>
          {count}
        </Text>
      )}
    </CompactRow>
  );
}

function describeStatus({ status }: MailAccount): string {
  if (status === 'ready') return t('upToDate');
  return t(status === 'syncing' ? 'syncing' : 'notSyncing');
}

export function FolderPane({ account }: { account: MailAccount }): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const folders = useFolders();
  const { actions, dialog } = useFolderActions();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const ownFolders = folders.filter(({ role }) => role === null);
  const renderFolder = (folder: MailFolder): ReactNode => <FolderRow key={folder.id} folder={folder} />;

  return (
    <Column {...PANE_PROPS} style={styles.pane}>
      <Header
        title={t('mail')}
        isLarge
        actions={<IconButton icon={Settings} label={t('settings')} onPress={() => setIsSettingsOpen(true)} />}
      />
      <ScrollView role="navigation" aria-label={t('folders')} contentContainerStyle={styles.content}>
        <ComposeButton variant="primary" style={styles.compose} />
        {folders.filter(({ role }) => role !== null).map(renderFolder)}
        <Row style={styles.heading}>
          <Text variant="caption" weight={600} color="text3" style={styles.name}>
            {t('folders')}
          </Text>
          {actions.map(({ label, icon, onSelect }) => (
            <IconButton key={label} icon={icon} label={label} onPress={onSelect} />
          ))}
        </Row>
        {ownFolders.map(renderFolder)}
      </ScrollView>
      <Column padding={GUTTER}>
        <Text variant="caption" color="text2" numberOfLines={1}>
          {account.address}
        </Text>
        <Text variant="caption" color="text3">
          {isOffline ? t('offline') : describeStatus(account)}
        </Text>
      </Column>
      {dialog}
      {isSettingsOpen && <SettingsDialog account={account} onClose={() => setIsSettingsOpen(false)} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  pane: { width: 200, borderEndWidth: 1, borderColor: colors.line, backgroundColor: colors.panel },
  content: { gap: 2, padding: 8 },
  compose: { marginTop: 4, marginBottom: 8 },
  heading: { marginTop: 12, paddingStart: 8 },
  name: { flex: 1 },
}));
