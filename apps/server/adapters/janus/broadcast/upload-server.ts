import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { noop } from 'es-toolkit';
import pLimit from 'p-limit';

import type { BroadcastListener } from '#ports/media-server';

import { LOOPBACK_ADDRESS } from './udp.ts';

interface UploadServer {
  readonly url: string;
  readonly hasReceivedUpload: () => boolean;
  readonly close: () => Promise<void>;
}

/** Receives ffmpeg's PUT and DELETE requests on loopback, so that a stream leaves nothing on disk. */
export async function startUploadServer(listener: BroadcastListener): Promise<UploadServer> {
  const secret = randomUUID();
  // ffmpeg does not wait for a segment's response before it uploads the playlist.
  const enqueue = pLimit(1);
  let hasReceivedUpload = false;

  async function handleRequest(request: IncomingMessage): Promise<void> {
    const [, directory, name] = (request.url ?? '').split('/');
    if (directory !== secret || !name) return;
    if (request.method === 'DELETE') return enqueue(() => listener.deleteFile(name));

    hasReceivedUpload = true;
    const content = buffer(request);
    await Promise.all([content, enqueue(async () => listener.writeFile(name, await content))]);
  }

  const server = createServer((request, response) => {
    handleRequest(request).then(
      () => response.end(),
      (error: unknown) => listener.onFailure(error),
    );
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}/${secret}`,
    hasReceivedUpload: () => hasReceivedUpload,
    close() {
      server.close().closeAllConnections();
      return enqueue(noop);
    },
  };
}
