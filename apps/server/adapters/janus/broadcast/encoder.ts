import { execFile, spawn } from 'node:child_process';
import { promisify } from 'node:util';

import { PLAYLIST_NAME } from '@atrium/domain/meetings/protocol';
import { noop } from 'es-toolkit';

import { bindUdpSocket, LOOPBACK_ADDRESS, reserveRtpPort } from './udp.ts';

export const OPUS_PAYLOAD_TYPE = 111;
export const VP8_PAYLOAD_TYPE = 96;

const FRAME_SIZE = '1280:720';
const FRAME_RATE = 15;
const SEGMENT_SECONDS = 2;
const MAX_LOG_LENGTH = 1000;

const ENCODER_OPTIONS = [
  '-nostdin -loglevel error',
  `-protocol_whitelist pipe,udp,rtp -localaddr ${LOOPBACK_ADDRESS} -analyzeduration 1000000 -f sdp -i pipe:0`,
  `-vf scale=${FRAME_SIZE}:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=${FRAME_SIZE}:-1:-1,setsar=1`,
  `-fps_mode cfr -r ${FRAME_RATE} -g ${FRAME_RATE * SEGMENT_SECONDS} -sc_threshold 0`,
  '-c:v libx264 -preset superfast -tune zerolatency -pix_fmt yuv420p -crf 25 -maxrate 1500k -bufsize 3000k',
  '-af aresample=async=1000 -c:a aac -ac 1 -b:a 64k',
  `-f hls -hls_time ${SEGMENT_SECONDS} -hls_list_size 8 -hls_flags independent_segments+delete_segments -method PUT`,
].flatMap((line) => line.split(' '));

export interface Encoder {
  readonly sendAudio: (packet: Buffer) => void;
  readonly sendVideo: (packet: Buffer) => void;
  readonly close: () => void;
}

function buildInputSdp(audioPort: number, videoPort: number): string {
  return [
    'v=0',
    `o=- 0 0 IN IP4 ${LOOPBACK_ADDRESS}`,
    's=-',
    `c=IN IP4 ${LOOPBACK_ADDRESS}`,
    't=0 0',
    `m=audio ${audioPort} RTP/AVP ${OPUS_PAYLOAD_TYPE}`,
    `a=rtpmap:${OPUS_PAYLOAD_TYPE} opus/48000/2`,
    `m=video ${videoPort} RTP/AVP ${VP8_PAYLOAD_TYPE}`,
    `a=rtpmap:${VP8_PAYLOAD_TYPE} VP8/90000`,
    '',
  ].join('\r\n');
}

export async function isEncoderInstalled(): Promise<boolean> {
  const result = await promisify(execFile)('ffmpeg', ['-hide_banner', '-encoders']).catch(() => undefined);
  return result?.stdout.includes('libx264') ?? false;
}

/** Starts an ffmpeg process that turns Opus and VP8 RTP into HLS files, and uploads them to `uploadUrl`. */
export async function startEncoder(uploadUrl: string, onFailure: (error: unknown) => void): Promise<Encoder> {
  const [socket, audio, video] = await Promise.all([
    bindUdpSocket(LOOPBACK_ADDRESS),
    reserveRtpPort(),
    reserveRtpPort(),
  ]);
  audio.release();
  video.release();

  // ffmpeg decodes untrusted media, so it gets none of the secrets in this process's environment.
  const ffmpeg = spawn('ffmpeg', [...ENCODER_OPTIONS, `${uploadUrl}/${PLAYLIST_NAME}`], {
    env: { PATH: process.env.PATH },
    stdio: ['pipe', 'ignore', 'pipe'],
  });
  let logTail = '';
  const reportExit = (code: number | null): void =>
    onFailure(new Error(`ffmpeg exited with code ${code}: ${logTail}`));

  ffmpeg.on('error', onFailure).on('close', reportExit);
  ffmpeg.stderr.on('data', (chunk: Buffer) => {
    logTail = (logTail + chunk.toString()).slice(-MAX_LOG_LENGTH);
  });
  ffmpeg.stdin.on('error', noop).end(buildInputSdp(audio.port, video.port));

  return {
    sendAudio: (packet) => socket.send(packet, audio.port, LOOPBACK_ADDRESS),
    sendVideo: (packet) => socket.send(packet, video.port, LOOPBACK_ADDRESS),
    close() {
      ffmpeg.off('close', reportExit).kill('SIGKILL');
      socket.close();
    },
  };
}
