import { randomBytes } from 'node:crypto';

import { setAvatar } from '@atrium/domain/organisation/profile-commands';
import { PART_BYTES } from '@atrium/server/platform/blobs/keys';
import { expect, test } from 'vitest';

import { downloadAttachment, uploadAttachment } from '../support/attachments.ts';
import { startBalancer } from '../support/balancer.ts';
import { testBlobStoreContract } from '../support/blob-store-contract.ts';
import { startTestServer } from '../support/server.ts';
import { createTestWorkspace } from '../support/workspace.ts';
import { startSeaweedFs } from './support/seaweedfs.ts';

const environment = await startSeaweedFs();
const server = await startTestServer({ environment });

testBlobStoreContract(server.platform.ports.blobStore);

test('two processes that share no disk serve an upload in parts', async () => {
  const secondServer = await startTestServer({ environment, databaseUrl: server.databaseUrl });
  const url = await startBalancer([server.url, secondServer.url]);
  const { maya, jonas } = await createTestWorkspace({ ...server, url });
  const bytes = randomBytes(2 * PART_BYTES + 1);

  const avatar = await uploadAttachment(maya, { bytes, name: 'scan.png', mime: 'image/png' });
  await maya.sendCommand(setAvatar, { avatar });

  expect(bytes.equals(await downloadAttachment(jonas, avatar))).toBe(true);
});
