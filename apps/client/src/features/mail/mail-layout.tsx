import { MAIL, mailAccountKind } from '@atrium/domain/mail/rows';
import Mail from '@lucide/icons/icons/mail';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { ModuleIndex, ModuleLayout } from '#platform/shell/module-layout.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { Column } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';

import { ConnectScreen } from './account/connect-screen.tsx';
import { ComposeButton } from './compose/compose-buttons.tsx';
import { FolderPane } from './list/folder-pane.tsx';
import { ListScreen } from './list/list-screen.tsx';
import { MailViewContext, useMailView, useMailViewState } from './mail-view.ts';
import { t } from './translations.ts';

function MailPanes(): ReactNode {
  const { isPhone, layout } = useTheme();
  const styles = useStyles();
  const result = useRow(mailAccountKind, useUserId());
  if (!result.row) return <ConnectScreen result={result} />;

  return (
    <>
      {layout === 'desktop' && <FolderPane account={result.row} />}
      <Column isFlexible={isPhone} style={!isPhone && styles.list}>
        <ListScreen account={result.row} />
      </Column>
    </>
  );
}

export function MailLayout(): ReactNode {
  return (
    <MailViewContext value={useMailViewState()}>
      <ModuleLayout module={MAIL} main={<MailPanes />} />
    </MailViewContext>
  );
}

export function MailIndex(): ReactNode {
  const { folder } = useMailView();

  return (
    <ModuleIndex
      placeholder={
        folder && (
          <EmptyState
            icon={Mail}
            title={t('noSelectionTitle')}
            message={t('noSelectionMessage')}
            action={<ComposeButton />}
          />
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  list: { width: 320, borderEndWidth: 1, borderColor: colors.line },
}));
