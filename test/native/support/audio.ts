/** Stands in for expo-audio. */
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import { getTestRun } from '../../support/settings.ts';

/** A test advances `durationMillis`, which a phone does only while the app is in the foreground. */
export const recorderStatus = { durationMillis: 0, metering: -20 };

class AudioRecorder {
  path = `${getTestRun().scratchDirectory}/${randomUUID()}.m4a`;
  uri = `file://${this.path}`;

  prepareToRecordAsync = async () => {};
  record = () => (recorderStatus.durationMillis = 0);
  getStatus = () => recorderStatus;
  stop = () => writeFile(this.path, 'audio');
  release() {}
}

export const expoAudio = {
  AudioModule: { AudioRecorder },
  RecordingPresets: { HIGH_QUALITY: {} },
  requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ addListener: () => ({ remove() {} }), pause() {}, remove() {}, release() {} }),
};
