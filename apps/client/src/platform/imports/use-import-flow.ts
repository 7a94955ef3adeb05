import { getOrCreate } from '@atrium/domain/engine/collections';
import type { RowKind } from '@atrium/domain/engine/kind';
import { t } from '@atrium/domain/imports/translations';
import type { ApiClient } from '@atrium/sync/api/api-client';
import { ImportFlow, type ImportState } from '@atrium/sync/api/import-flow';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { useClient } from '../data/client.ts';
import { showError } from '../errors.ts';

/** Imports whose dialog was closed while they ran. Opening it again shows their outcome. */
const backgroundFlows = new WeakMap<ApiClient, Map<RowKind, ImportFlow>>();

interface ImportControls {
  readonly flow: ImportFlow;
  readonly state: ImportState;
  readonly chooseFile: () => void;
  readonly startImport: () => void;
}

export function useImportFlow(kind: RowKind, title: string): ImportControls {
  const { api } = useClient();
  const { userFiles } = useAppServices().ports;
  const [flow] = useState(() => backgroundFlows.get(api)?.get(kind) ?? new ImportFlow(api, kind));

  useEffect(() => {
    const flows = getOrCreate(backgroundFlows, api, () => new Map());
    flows.delete(kind);

    return () => {
      if (flow.getState().step === 'importing') flows.set(kind, flow);
    };
  }, [api, kind, flow]);

  async function chooseFile(): Promise<void> {
    const [file, otherFile] = await userFiles.pickFiles();
    if (otherFile) return showToast({ message: t('oneFileOnly') });
    if (!file) return;

    // On phones, Expo's `fetch` reads `file:` URIs.
    await flow.openFile({ ...file, readContent: async () => (await fetch(file.uri)).arrayBuffer() });
  }

  async function startImport(): Promise<void> {
    await flow.startImport();
    if (backgroundFlows.get(api)?.has(kind)) showToast({ message: t('importEnded', { title }) });
  }

  return {
    flow,
    state: useSyncExternalStore(flow.subscribe, flow.getState),
    chooseFile: () => void chooseFile().catch(showError),
    startImport: () => void startImport(),
  };
}
