import { randomUUID } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';
import { retry } from 'es-toolkit';
import { execa } from 'execa';

import { cleanups } from '../../support/cleanups.ts';
import { getTestRun } from '../../support/settings.ts';

const ENDPOINT = 'http://127.0.0.1:8333';
const BUCKET = 'atrium';

/** Starts SeaweedFS on its default ports in the test's network namespace. Resolves to the server's `S3_*` variables. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(join(getTestRun().scratchDirectory, 'seaweedfs-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = { name: 'atrium', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const subprocess = execa({ cwd: directory, reject: false })`weed -logtostderr server -dir=.
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false -master.peers=none
    -master.volumeSizeLimitMB=256 -volume.max=20 -volume.minFreeSpace=0 -filer.localSocket=filer.sock
    -s3 -s3.config=s3.json -s3.localSocket=s3.sock -s3.port.iceberg=0`;
  cleanups.push(async () => {
    subprocess.kill('SIGKILL');
    await subprocess;
  });

  const client = new S3({
    endpoint: ENDPOINT,
    region: 'us-east-1',
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  await Promise.race([
    retry(() => client.createBucket({ Bucket: BUCKET }), { retries: 300, delay: 200 }),
    subprocess.then(({ message }) => Promise.reject(new Error(`weed exited: ${message}`))),
  ]);

  return {
    S3_ENDPOINT: ENDPOINT,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
}
