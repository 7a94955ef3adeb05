import type { RowKind } from '@atrium/domain/engine/kind';
import { t } from '@atrium/domain/imports/translations';
import { canStartImport } from '@atrium/sync/api/import-flow';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import CloudOff from '@lucide/icons/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { ProgressBar } from '#ui/progress-bar.tsx';
import { Text } from '#ui/text.tsx';

import { useIsOffline } from '../data/client.ts';
import { describeError } from '../errors.ts';
import { MappingForm } from './mapping-form.tsx';
import { ReportView } from './report-view.tsx';
import { useImportFlow } from './use-import-flow.ts';

interface ImportDialogProps {
  kind: RowKind;
  title: string;
  formatsHint: string;
  onClose: () => void;
}

export default function ImportDialog({ kind, title, formatsHint, onClose }: ImportDialogProps): ReactNode {
  const { flow, state, chooseFile, startImport } = useImportFlow(kind, title);
  const isOffline = useIsOffline();
  const dialogProps = { title, onClose };
  const banners = (
    <>
      {isOffline && <Banner isInset tone="warning" icon={CloudOff} title={t('offline')} />}
      {'error' in state && (
        <Banner isInset tone="danger" icon={CircleAlert} title={describeError(state.error)} />
      )}
    </>
  );

  switch (state.step) {
    case 'choose':
    case 'reading':
      return (
        <Dialog
          {...dialogProps}
          footer={
            <Button
              variant="primary"
              label={t(state.step === 'reading' ? 'reading' : 'chooseFile')}
              isBusy={state.step === 'reading'}
              isDisabled={isOffline}
              onPress={chooseFile}
            />
          }
        >
          {banners}
          <Text>{formatsHint}</Text>
          <Text color="text2">{t('previewHint')}</Text>
        </Dialog>
      );

    case 'preview':
      return (
        <Dialog
          {...dialogProps}
          footer={
            <>
              <Button label={t('chooseAnotherFile')} isDisabled={isOffline} onPress={chooseFile} />
              <Button
                variant="primary"
                label={t('startImport', { count: state.preview.rowCount })}
                isDisabled={isOffline || !canStartImport(state)}
                onPress={startImport}
              />
            </>
          }
        >
          {banners}
          <MappingForm flow={flow} state={state} />
        </Dialog>
      );

    case 'importing':
      return (
        <Dialog {...dialogProps}>
          <Text weight={500}>{t('progress', state)}</Text>
          <ProgressBar label={t('importing')} percentage={(100 * state.processedCount) / state.rowCount} />
          <Text variant="label" color="text3">
            {t('closeHint')}
          </Text>
        </Dialog>
      );

    case 'report':
      return (
        <Dialog
          {...dialogProps}
          layout={state.report.refused.length + state.report.warnings.length > 0 ? 'list' : 'rows'}
          footer={<Button variant="primary" label={t('done')} onPress={onClose} />}
        >
          <ReportView report={state.report} />
        </Dialog>
      );
  }
}
