import { createId } from '@atrium/domain/engine/ids';
import type { RowKind } from '@atrium/domain/engine/kind';
import { t } from '@atrium/domain/imports/translations';
import { requestExportLink } from '@atrium/sync/api/export-link';
import Download from '@lucide/icons/icons/download';
import Upload from '@lucide/icons/icons/upload';
import { lazy, type ReactNode, Suspense, useState, useTransition } from 'react';

import { MenuButton, type MenuItem } from '#ui/menu.tsx';
import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { useClient } from '../data/client.ts';
import { useHasLevel } from '../data/viewer.ts';
import { showError } from '../errors.ts';

const ImportDialog = lazy(() => import('./import-dialog.tsx'));

interface ImportExportMenuProps {
  kind: RowKind;
  /** Such as "Import contacts". */
  importLabel: string;
  /** One sentence on the files that can be imported. */
  formatsHint: string;
  /** Leave it out for a kind without an export. */
  exportLabel?: string;
  exportMime?: string;
  /** The screen's other actions, which come first. */
  items?: readonly MenuItem[];
}

/** The overflow menu of a list's header. */
export function ImportExportMenu({
  kind,
  importLabel,
  formatsHint,
  exportLabel,
  exportMime = 'text/csv',
  items = [],
}: ImportExportMenuProps): ReactNode {
  const { api } = useClient();
  const { userFiles } = useAppServices().ports;
  const canImport = useHasLevel(kind.module, 'write');
  const [isDialogOpen, setDialogOpen] = useState(false);
  const [isExporting, startTransition] = useTransition();

  async function downloadExport(): Promise<void> {
    const { url, fileName } = await requestExportLink(api, kind);
    const outcome = await userFiles.downloadFile(url, { id: createId(), name: fileName, mime: exportMime });
    if (outcome === 'saved') showToast({ message: t('exportSaved', { fileName }) });
  }

  const menuItems = [...items];
  if (canImport) menuItems.push({ label: importLabel, icon: Upload, onSelect: () => setDialogOpen(true) });
  if (exportLabel) {
    const startExport = (): void => startTransition(() => downloadExport().catch(showError));
    menuItems.push({ label: exportLabel, icon: Download, onSelect: startExport });
  }
  if (menuItems.length === 0) return null;

  return (
    <>
      <MenuButton label={t('listActions')} items={menuItems} isBusy={isExporting} />
      {isDialogOpen && (
        <Suspense>
          <ImportDialog
            kind={kind}
            title={importLabel}
            formatsHint={formatsHint}
            onClose={() => setDialogOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
