import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';

import { testBlobStoreContract } from '@atrium/test/blob-store-contract';
import { getTestRun } from '@atrium/test/settings';

import { createDiskBlobStore } from './disk-blob-store.ts';

testBlobStoreContract(createDiskBlobStore(await mkdtemp(join(getTestRun().scratchDirectory, 'blobs-'))));
