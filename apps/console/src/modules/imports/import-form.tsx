import type { RowKind } from '@atrium/domain/engine/kind';
import { t } from '@atrium/domain/imports/translations';
import { canStartImport, ImportFlow } from '@atrium/sync/api/import-flow';
import { Alert, Button, FileButton, Group, Progress, Stack, Text } from '@mantine/core';
import { type ReactNode, useState, useSyncExternalStore } from 'react';

import { api, queryClient } from '#platform/api.ts';
import { describeError } from '#platform/errors.ts';

import { MappingFields } from './mapping-fields.tsx';
import { ReportView } from './report-view.tsx';

interface ImportFormProps {
  kind: RowKind;
  formatsHint: string;
  onDone: () => void;
}

export function ImportForm({ kind, formatsHint, onDone }: ImportFormProps): ReactNode {
  const [flow] = useState(() => new ImportFlow(api, kind));
  const state = useSyncExternalStore(flow.subscribe, flow.getState);

  function openFile(file: File | null): void {
    if (file) void flow.openFile({ name: file.name, size: file.size, readContent: () => file });
  }

  async function startImport(): Promise<void> {
    await flow.startImport();
    await queryClient.invalidateQueries();
  }

  if (state.step === 'report') return <ReportView report={state.report} onDone={onDone} />;
  if (state.step === 'importing') {
    return (
      <Stack>
        <Text fw={500}>{t('progress', state)}</Text>
        <Progress aria-label={t('importing')} value={(100 * state.processedCount) / state.rowCount} />
      </Stack>
    );
  }

  const isPreview = state.step === 'preview';
  return (
    <Stack>
      {'error' in state && <Alert color="red">{describeError(state.error)}</Alert>}
      {isPreview ? (
        <MappingFields flow={flow} state={state} />
      ) : (
        <Text>{`${formatsHint} ${t('previewHint')}`}</Text>
      )}
      <Group justify="flex-end">
        {/* The key resets the input, so that a corrected file of the same name can be chosen again. */}
        <FileButton key={state.step} onChange={openFile}>
          {(props) => (
            <Button {...props} variant={isPreview ? 'default' : 'filled'} loading={state.step === 'reading'}>
              {t(isPreview ? 'chooseAnotherFile' : 'chooseFile')}
            </Button>
          )}
        </FileButton>
        {isPreview && (
          <Button disabled={!canStartImport(state)} onClick={() => void startImport()}>
            {t('startImport', { count: state.preview.rowCount })}
          </Button>
        )}
      </Group>
    </Stack>
  );
}
