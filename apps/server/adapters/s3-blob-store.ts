import { Readable } from 'node:stream';

import { NoSuchKey, S3, S3ServiceException } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { chunk } from 'es-toolkit';

import type { S3Settings } from '#platform/settings';
import { type BlobStore, createStorageFullError } from '#ports/blob-store';

const MAX_KEYS_PER_DELETION = 1000;
/** Above the size of an upload's part, which therefore takes one request. */
const MULTIPART_BYTES = 16 * 1024 * 1024;
const PRECONDITION_FAILED_STATUS = 412;
const INSUFFICIENT_STORAGE_STATUS = 507;

/** A download holds its socket for as long as the client takes to read, so a limit would let slow clients block all others. */
const AGENT_OPTIONS = { maxSockets: Infinity };

function createClient({ endpoint, region, credentials }: S3Settings): S3 {
  return new S3({
    region,
    credentials,
    ...(endpoint && { endpoint, forcePathStyle: true }),
    // Not every S3-compatible server knows the optional checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      requestTimeout: 60_000,
      throwOnRequestTimeout: true,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

/** Returns if the write failed only because the key exists. */
function handleWriteError(error: unknown): void {
  const status = error instanceof S3ServiceException ? error.$metadata.httpStatusCode : undefined;

  if (status === INSUFFICIENT_STORAGE_STATUS) throw createStorageFullError();
  if (status !== PRECONDITION_FAILED_STATUS) throw error;
}

export function createS3BlobStore(settings: S3Settings): BlobStore {
  const client = createClient(settings);
  const { bucket } = settings;

  async function copyParts(key: string, partKeys: readonly string[]): Promise<void> {
    const { UploadId } = await client.createMultipartUpload({ Bucket: bucket, Key: key });
    const upload = { Bucket: bucket, Key: key, UploadId };

    try {
      const parts = await Promise.all(
        partKeys.map(async (partKey, index) => {
          const PartNumber = index + 1;
          const result = await client.uploadPartCopy({
            ...upload,
            PartNumber,
            CopySource: encodeURI(`${bucket}/${partKey}`),
          });
          return { PartNumber, ETag: result.CopyPartResult?.ETag };
        }),
      );
      await client.completeMultipartUpload({
        ...upload,
        MultipartUpload: { Parts: parts },
        IfNoneMatch: '*',
      });
    } catch (error) {
      await client.abortMultipartUpload(upload);
      throw error;
    }
  }

  return {
    async putObject(key, source) {
      const params = { Bucket: bucket, Key: key, Body: Readable.from(source), IfNoneMatch: '*' };
      await new Upload({ client, params, partSize: MULTIPART_BYTES }).done().catch(handleWriteError);
    },

    concatenateObjects: (key, partKeys) => copyParts(key, partKeys).catch(handleWriteError),

    async findObject(key, range) {
      try {
        const response = await client.getObject({
          Bucket: bucket,
          Key: key,
          Range: range && `bytes=${range.start}-${range.end - 1}`,
        });
        return response.Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    async deleteObjects(keys) {
      for (const batch of chunk(keys, MAX_KEYS_PER_DELETION)) {
        const response = await client.deleteObjects({
          Bucket: bucket,
          Delete: { Objects: batch.map((key) => ({ Key: key })), Quiet: true },
        });

        const [failure] = response.Errors ?? [];
        if (failure) throw new Error(`Deleting the S3 object "${failure.Key}" failed with ${failure.Code}`);
      }
    },
  };
}
