import {
  type AudioMode,
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { getActiveCallSession } from 'expo-callkit-telecom';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Audio, Playback, Recording } from '#ports/audio.ts';

import { deletePath, readFileSize, toPath } from './phone-paths.ts';

const PROGRESS_INTERVAL_MS = 200;
const KEEP_AWAKE_TAG = 'voice-clip';

/** A call or meeting owns the audio session, and another mode would cut off its microphone. */
async function setAudioMode(mode: Partial<AudioMode>): Promise<void> {
  if (!(await getActiveCallSession())) await setAudioModeAsync(mode);
}

function startPlayback({ uri, startSeconds, onProgress, onEnd, onError }: Playback): () => void {
  // By default iOS deactivates the session when a player stops, which would silence a call after its ringback.
  const player = createAudioPlayer(
    { uri },
    { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true },
  );
  let phase: 'loading' | 'started' | 'stopped' = 'loading';

  async function seekAndPlay(): Promise<void> {
    await Promise.all([setAudioMode({ playsInSilentMode: true }), player.seekTo(startSeconds)]);
    if (phase === 'started') player.play();
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) return onError();
    if (status.didJustFinish) return onEnd();
    if (status.playing) return onProgress(status.currentTime);
    if (!status.isLoaded || phase !== 'loading') return;

    phase = 'started';
    seekAndPlay().catch(onError);
  });

  return () => {
    phase = 'stopped';
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  };
}

async function startRecording(): Promise<Recording> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new Error('The microphone permission was denied');

  // AAC in an MPEG-4 container on both platforms.
  const options = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
  await setAudioMode({ allowsRecording: true, playsInSilentMode: true });
  const recorder = new AudioModule.AudioRecorder(options);
  await recorder.prepareToRecordAsync(options);
  recorder.record();
  // A screen that locks would pause the recording.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);

  async function stopRecorder(): Promise<string> {
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
    await recorder.stop();
    const { uri } = recorder;
    recorder.release();
    await setAudioMode({ allowsRecording: false, playsInSilentMode: true });

    if (!uri) throw new Error('The recorder produced no file');
    return uri;
  }

  return {
    getDecibels: () => recorder.getStatus().metering ?? -Infinity,
    getDurationSeconds: () => recorder.getStatus().durationMillis / 1000,

    async finish() {
      const uri = await stopRecorder();
      return { uri, name: 'voice-clip.m4a', mime: 'audio/mp4', size: await readFileSize(uri) };
    },

    discard: async () => deletePath(toPath(await stopRecorder())),
  };
}

export const phoneAudio: Audio = { startPlayback, startRecording };
