import type { RemoteInfo, Socket } from 'node:dgram';

import { ignoreJanusErrors, type JanusClient, type JanusHandle } from '../client.ts';
import { ERROR_CODES, parseTrackId } from '../rooms.ts';
import { bindUdpSocket } from './udp.ts';

export type StopForwarding = () => Promise<void>;

const ignoreMissingFeed = ignoreJanusErrors(ERROR_CODES.noSuchFeed, ERROR_CODES.noSuchVideoRoom);

/** Receives plain RTP from Janus, on UDP sockets of this process. */
export class RtpForwarders {
  private readonly sockets = new Set<Socket>();

  constructor(
    private readonly client: JanusClient,
    private readonly videoRoom: JanusHandle,
    private readonly room: string,
  ) {}

  /** Packets from any host but Janus are dropped. */
  async openSocket(onPacket: (packet: Buffer, source: RemoteInfo) => void): Promise<Socket> {
    const socket = await bindUdpSocket(this.client.localAddress);
    this.sockets.add(socket);

    return socket.on('message', (packet, source) => {
      if (source.address === this.client.remoteAddress) onPacket(packet, source);
    });
  }

  /** Forwards nothing if the publisher has left. Stopping also closes `socket`. */
  async forwardTrack(
    trackId: string,
    socket: Socket,
    options: { pt: number; simulcast?: boolean; rtcp_port?: number },
  ): Promise<StopForwarding> {
    const { feed, mid } = parseTrackId(trackId);
    const { address, port } = socket.address();
    const publisher = { room: this.room, publisher_id: feed };
    const reply = await this.videoRoom
      .sendRequest({
        request: 'rtp_forward',
        ...publisher,
        host: address,
        host_family: 'ipv4',
        streams: [{ mid, port, ...options }],
      })
      .catch(ignoreMissingFeed);

    return async () => {
      if (this.sockets.delete(socket)) socket.close();
      for (const { stream_id: streamId } of reply?.forwarders ?? []) {
        await this.videoRoom
          .sendRequest({ request: 'stop_rtp_forward', ...publisher, stream_id: streamId })
          .catch(ignoreMissingFeed);
      }
    };
  }

  closeSockets(): void {
    for (const socket of this.sockets) socket.close();
    this.sockets.clear();
  }
}
