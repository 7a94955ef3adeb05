import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import { noop, retry } from 'es-toolkit';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Holds the burst of a large keyframe. */
const RECEIVE_BUFFER_BYTES = 2 * 1024 * 1024;
const MAX_PORT_SEARCH_RETRIES = 20;

export async function bindUdpSocket(address: string, port = 0): Promise<Socket> {
  const socket = createSocket({ type: 'udp4', recvBufferSize: RECEIVE_BUFFER_BYTES });

  await once(socket.bind(port, address), 'listening').catch((error: unknown) => {
    socket.close();
    throw error;
  });
  // A later error is a lost packet, which RTP tolerates.
  return socket.on('error', noop);
}

/** Binds a loopback port for RTP and the next one for RTCP, until `release` hands them to another process. */
export function reserveRtpPort(): Promise<{ port: number; release: () => void }> {
  return retry(async () => {
    const rtpSocket = await bindUdpSocket(LOOPBACK_ADDRESS);
    const { port } = rtpSocket.address();

    try {
      const rtcpSocket = await bindUdpSocket(LOOPBACK_ADDRESS, port + 1);
      return { port, release: () => [rtpSocket, rtcpSocket].forEach((socket) => socket.close()) };
    } catch (error) {
      rtpSocket.close();
      throw error;
    }
  }, MAX_PORT_SEARCH_RETRIES);
}
