import { defineTranslations } from '@atrium/domain/engine/i18n';
import { userKind } from '@atrium/domain/organisation/rows';
import { requestExportLink } from '@atrium/sync/api/export-link';
import { Button } from '@mantine/core';
import { Download, Upload } from 'lucide-react';
import type { ReactNode } from 'react';

import { api } from '#platform/api.ts';
import { showError } from '#platform/errors.ts';
import { openFormDialog } from '#platform/form-dialog.tsx';

import { ImportForm } from './import-form.tsx';

const t = defineTranslations('peopleImport', {
  import: 'Import',
  export: 'Export',
  title: 'Import people',
  formatsHint:
    'Choose a CSV or Excel (.xlsx) file with a name and an e-mail address in each row. New people can sign in once you invite them.',
});

async function downloadExport(): Promise<void> {
  const { url, fileName } = await requestExportLink(api, userKind);
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function openImportDialog(): void {
  openFormDialog(t('title'), (closeDialog) => (
    <ImportForm kind={userKind} formatsHint={t('formatsHint')} onDone={closeDialog} />
  ));
}

export default function PeopleActions(): ReactNode {
  return (
    <>
      <Button variant="default" leftSection={<Upload size={16} />} onClick={openImportDialog}>
        {t('import')}
      </Button>
      <Button
        variant="default"
        leftSection={<Download size={16} />}
        onClick={() => void downloadExport().catch(showError)}
      >
        {t('export')}
      </Button>
    </>
  );
}
