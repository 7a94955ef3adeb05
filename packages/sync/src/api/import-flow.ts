import { createId } from '@atrium/domain/engine/ids';
import type { RowKind } from '@atrium/domain/engine/kind';
import { hasProblemCode } from '@atrium/domain/engine/problem';
import { createFileTooLargeError, MAX_IMPORT_BYTES } from '@atrium/domain/imports/limits';
import { findMappingError, listNotationQuestions, mapColumn } from '@atrium/domain/imports/mapping';
import {
  type ImportPreview,
  type ImportProgress,
  type ImportReport,
  IMPORTS_PATH,
  type Notation,
} from '@atrium/domain/imports/protocol';
import { getImportProgress } from '@atrium/domain/imports/requests';
import { createNanoEvents } from 'nanoevents';

import type { ApiClient } from './api-client.ts';

const POLL_INTERVAL_MS = 500;

export interface ImportFile {
  readonly name: string;
  readonly size: number;
  readContent(): BodyInit | Promise<BodyInit>;
}

export interface PreviewState {
  readonly step: 'preview';
  readonly file: ImportFile;
  readonly preview: ImportPreview;
  readonly notation: Notation;
  readonly error?: unknown;
}

export type ImportState =
  | { readonly step: 'choose' | 'reading'; readonly error?: unknown }
  | PreviewState
  | { readonly step: 'importing'; readonly processedCount: number; readonly rowCount: number }
  | { readonly step: 'report'; readonly report: ImportReport };

export function canStartImport({ preview, notation }: PreviewState): boolean {
  return !findMappingError(preview) && listNotationQuestions(preview).every(({ option }) => notation[option]);
}

/** The steps of an import, which the app and the console both display. Its methods never reject. */
export class ImportFlow {
  private state: ImportState = { step: 'choose' };
  private readonly events = createNanoEvents<{ change: () => void }>();
  private readonly path: string;

  constructor(
    private readonly api: ApiClient,
    kind: RowKind,
  ) {
    this.path = `${IMPORTS_PATH}/${kind.collection}`;
  }

  readonly getState = (): ImportState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => this.events.on('change', listener);

  async openFile(file: ImportFile): Promise<void> {
    this.setState({ step: 'reading' });
    try {
      if (file.size > MAX_IMPORT_BYTES) throw createFileTooLargeError();

      const preview = (await this.postFile('/preview', file)) as ImportPreview;
      this.setState({ step: 'preview', file, preview, notation: {} });
    } catch (error) {
      this.setState({ step: 'choose', error });
    }
  }

  mapColumn(columnIndex: number, key: string | null): void {
    if (this.state.step !== 'preview') return;
    this.setState({ ...this.state, preview: mapColumn(this.state.preview, columnIndex, key) });
  }

  answerQuestion(option: keyof Notation, answer: string): void {
    if (this.state.step !== 'preview') return;
    this.setState({ ...this.state, notation: { ...this.state.notation, [option]: answer } });
  }

  async startImport(): Promise<void> {
    const previewState = this.state;
    if (previewState.step !== 'preview') return;

    this.setState({ step: 'importing', processedCount: 0, rowCount: previewState.preview.rowCount });
    try {
      this.setState({ step: 'report', report: await this.runImport(previewState) });
    } catch (error) {
      this.setState({ ...previewState, error });
    }
  }

  private async runImport({ file, preview, notation }: PreviewState): Promise<ImportReport> {
    const id = createId();
    const mapping = preview.columns.map((column) => column.field ?? '').join(',');
    const timer = setInterval(() => void this.pollProgress(id), POLL_INTERVAL_MS);

    try {
      const query = new URLSearchParams({ ...notation, id, mapping }).toString();
      return (await this.postFile(`?${query}`, file).finally(() => clearInterval(timer))) as ImportReport;
    } catch (error) {
      // The server goes on when a proxy's timeout or a change of network ends the request.
      const report = hasProblemCode(error, 'unavailable') && (await this.waitForReport(id));
      if (!report) throw error;
      return report;
    }
  }

  private async waitForReport(id: string): Promise<ImportReport | null | undefined> {
    for (;;) {
      const progress = await this.pollProgress(id);
      if (!progress?.isRunning) return progress?.report;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }

  /** Resolves to `undefined` before the import has started, and while the server cannot be reached. */
  private async pollProgress(id: string): Promise<ImportProgress | undefined> {
    const progress = await this.api.sendRequest(getImportProgress, { id }).catch(() => undefined);

    if (progress && this.state.step === 'importing' && progress.processedCount > this.state.processedCount) {
      this.setState({ ...this.state, processedCount: progress.processedCount });
    }
    return progress;
  }

  private async postFile(pathSuffix: string, file: ImportFile): Promise<unknown> {
    return this.api.fetchAuthorized(`${this.path}${pathSuffix}`, { file: await file.readContent() });
  }

  private setState(state: ImportState): void {
    this.state = state;
    this.events.emit('change');
  }
}
