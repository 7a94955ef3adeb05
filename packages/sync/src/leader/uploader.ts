import { type Problem, ProblemError, toProblem } from '@atrium/domain/engine/problem';

import type { ApiClient } from '../api/api-client.ts';
import type { UploadPercentages } from '../status.ts';
import { hasUpload, listUnsentEntries } from '../store/entry-uploads.ts';
import type { FileStore } from '../store/file-store.ts';
import type { Replica } from '../store/replica.ts';
import type { Upload } from '../store/state.ts';
import { uploadFile } from './upload-file.ts';

const MAX_CONCURRENT_UPLOAD_COUNT = 3;

interface UploaderOptions {
  readonly replica: Replica;
  readonly api: ApiClient;
  readonly files: FileStore;
  readonly onProgress: (percentages: UploadPercentages) => void;
  readonly onUploaded: () => void;
}

/** Uploads the local files that the outbox needs, and deletes those that nothing needs any more. */
export class Uploader {
  private readonly controllers = new Map<string, AbortController>();
  /** Cleared with each connection, since the server deletes an upload that stays unattached for a day. */
  private readonly uploadedIds = new Set<string>();
  private readonly percentages = new Map<string, number>();
  private isOnline = false;

  constructor(private readonly options: UploaderOptions) {}

  readonly isUploaded = (attachmentId: string): boolean => this.uploadedIds.has(attachmentId);

  start(): void {
    this.isOnline = true;
    this.handleStateChange();
  }

  stop(): void {
    this.isOnline = false;
    this.uploadedIds.clear();
    for (const id of this.controllers.keys()) this.abortUpload(id);
  }

  handleStateChange(): void {
    if (Object.keys(this.options.replica.state.files).length === 0) return;

    this.reconcileUploads();
    this.deleteUnusedFiles();
  }

  cancelUpload(attachmentId: string): void {
    this.failEntries(attachmentId, new ProblemError('send_failed', 'The upload was cancelled.').problem);
  }

  private reconcileUploads(): void {
    const uploads = listUnsentEntries(this.options.replica.state.outbox).flatMap(
      (entry) => entry.uploads ?? [],
    );

    for (const id of this.controllers.keys()) {
      if (!uploads.some((upload) => upload.id === id)) this.abortUpload(id);
    }
    for (const upload of uploads) {
      if (!this.isOnline || this.controllers.size >= MAX_CONCURRENT_UPLOAD_COUNT) return;
      if (!this.isUploaded(upload.id) && !this.controllers.has(upload.id)) void this.runUpload(upload);
    }
  }

  private async runUpload(upload: Upload): Promise<void> {
    const { api, files, onUploaded } = this.options;
    const controller = new AbortController();
    const { signal } = controller;
    this.controllers.set(upload.id, controller);

    const onProgress = (sentBytes: number): void => {
      if (!signal.aborted) this.reportProgress(upload, sentBytes);
    };
    const problem = await uploadFile({ api, files, signal, onProgress }, upload).catch(toProblem);
    if (signal.aborted) return;

    this.controllers.delete(upload.id);
    if (problem) return this.failEntries(upload.id, problem);

    this.uploadedIds.add(upload.id);
    this.reconcileUploads();
    onUploaded();
  }

  private abortUpload(id: string): void {
    this.controllers.get(id)?.abort();
    this.controllers.delete(id);
  }

  private reportProgress({ id, size }: Upload, sentBytes: number): void {
    const percentage = size === 0 ? 100 : Math.floor((sentBytes / size) * 100);
    if (percentage === this.percentages.get(id)) return;

    this.percentages.set(id, percentage);
    this.options.onProgress(Object.fromEntries(this.percentages));
  }

  /** The entries keep their input and files until the user retries or discards them. */
  private failEntries(attachmentId: string, problem: Problem): void {
    const { replica } = this.options;
    const entries = listUnsentEntries(replica.state.outbox).filter((entry) => hasUpload(entry, attachmentId));
    const outbox = Object.fromEntries(entries.map((entry) => [entry.id, { ...entry, problem }]));

    replica.commit({ patch: { outbox } });
  }

  /** Bytes that a crash or an error leaves behind are deleted at sign-out. */
  private deleteUnusedFiles(): void {
    const { replica, files } = this.options;
    const entries = Object.values(replica.state.outbox);
    const unusedIds = Object.keys(replica.state.files).filter(
      (id) => replica.state.files[id] === 'released' && !entries.some((entry) => hasUpload(entry, id)),
    );
    if (unusedIds.length === 0) return;

    replica.commit({ patch: { files: Object.fromEntries(unusedIds.map((id) => [id, null])) } });
    for (const id of unusedIds) {
      this.uploadedIds.delete(id);
      this.percentages.delete(id);
      files.deleteFile(id).catch((error: unknown) => replica.events.emit('storageError', error));
    }
  }
}
