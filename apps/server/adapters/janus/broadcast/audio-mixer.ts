import type { JanusClient } from '../client.ts';
import { AUDIO_BRIDGE_PLUGIN, createAudioRoom } from '../rooms.ts';
import { OPUS_PAYLOAD_TYPE } from './encoder.ts';
import type { RtpForwarders, StopForwarding } from './forwarders.ts';

/** Mixes the room's microphones in an AudioBridge room. */
export class AudioMixer {
  private readonly inputs = new Map<string, StopForwarding>();

  constructor(
    private readonly client: JanusClient,
    private readonly forwarders: RtpForwarders,
    private readonly room: string,
  ) {}

  /** The mix keeps flowing through silence, so that the encoder never stalls. */
  async start(onPacket: (packet: Buffer) => void): Promise<void> {
    const handle = await createAudioRoom(this.client, this.room);
    const { address, port } = (await this.forwarders.openSocket(onPacket)).address();

    await handle.sendRequest({
      request: 'rtp_forward',
      room: this.room,
      host: address,
      host_family: 'ipv4',
      port,
      codec: 'opus',
      ptype: OPUS_PAYLOAD_TYPE,
      always_on: true,
    });
  }

  async setInputs(trackIds: readonly string[]): Promise<void> {
    for (const [trackId, removeInput] of this.inputs) {
      if (trackIds.includes(trackId)) continue;
      this.inputs.delete(trackId);
      await removeInput();
    }
    for (const trackId of trackIds) {
      if (!this.inputs.has(trackId)) this.inputs.set(trackId, await this.addInput(trackId));
    }
  }

  /** AudioBridge accepts RTP only from the address given at join, so each input is relayed through one socket. */
  private async addInput(trackId: string): Promise<StopForwarding> {
    const bridge: { port?: number } = {};
    const socket = await this.forwarders.openSocket((packet, source) => {
      // The bridge also sends this input the mix of the others.
      if (bridge.port && source.port !== bridge.port) socket.send(packet, bridge.port, source.address);
    });

    const { address: ip, port } = socket.address();
    const handle = await this.client.attachPlugin(AUDIO_BRIDGE_PLUGIN);
    const rtp = { ip, port, payload_type: OPUS_PAYLOAD_TYPE };
    bridge.port = (
      await handle.sendRequest({ request: 'join', room: this.room, codec: 'opus', rtp })
    ).rtp?.port;
    const stopForwarding = await this.forwarders.forwardTrack(trackId, socket, { pt: OPUS_PAYLOAD_TYPE });

    return async () => {
      await stopForwarding();
      await handle.detach();
    };
  }
}
