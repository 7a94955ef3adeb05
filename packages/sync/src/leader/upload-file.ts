import { startUpload } from '@atrium/domain/attachments/requests';
import { hasProblemCode, ProblemError, problemSchema, toProblemError } from '@atrium/domain/engine/problem';

import type { ApiClient } from '../api/api-client.ts';
import type { FileStore, PartResponse, PartUpload } from '../store/file-store.ts';
import type { Upload } from '../store/state.ts';

const MAX_FAILED_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;
const PART_STORED_STATUS = 204;

interface UploadContext extends Pick<PartUpload, 'signal' | 'onProgress'> {
  readonly api: ApiClient;
  readonly files: FileStore;
}

/** A proxy can answer in the server's place, with a body that is not a problem. */
function toResponseError({ status, body }: PartResponse): ProblemError {
  try {
    return toProblemError(problemSchema.parse(JSON.parse(body)));
  } catch {
    return new ProblemError('send_failed', `The upload failed with status ${status}.`);
  }
}

async function uploadMissingParts(
  { api, files, signal, onProgress }: UploadContext,
  upload: Upload,
): Promise<void> {
  const { missingParts } = await api.sendRequest(startUpload, upload);

  for (const { url, start, end } of missingParts) {
    if (signal.aborted) return;

    const response = await files.uploadPart(upload.id, {
      url: `${api.serverUrl}${url}`,
      start,
      end,
      signal,
      onProgress: (sentBytes) => onProgress(start + sentBytes),
    });
    if (!response) {
      throw new ProblemError('not_found', 'The file is no longer on this device. Attach it again.');
    }
    if (response.status !== PART_STORED_STATUS) throw toResponseError(response);
  }
}

/** A lost connection and an expired URL are not failures: the next attempt resumes with new URLs. */
function isFailure(error: unknown): error is ProblemError {
  return (
    error instanceof ProblemError && !hasProblemCode(error, 'unavailable', 'token_invalid', 'rate_limited')
  );
}

/** Resolves once the upload is complete or `signal` is aborted. Rejects with the `ProblemError` that ends it. */
export async function uploadFile(context: UploadContext, upload: Upload): Promise<void> {
  let failedAttemptCount = 0;

  while (!context.signal.aborted) {
    try {
      return await uploadMissingParts(context, upload);
    } catch (error) {
      if (isFailure(error)) {
        failedAttemptCount += 1;
        if (error.problem.status < 500 || failedAttemptCount >= MAX_FAILED_ATTEMPT_COUNT) throw error;
      }
    }
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
  }
}
