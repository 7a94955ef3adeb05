import type { TemporaryFile } from './user-files.ts';

export interface Playback {
  readonly uri: string;
  readonly startSeconds: number;
  readonly onProgress: (positionSeconds: number) => void;
  readonly onEnd: () => void;
  readonly onError: () => void;
}

export interface Recording {
  /** The current input level in dBFS, where 0 is the loudest. */
  getDecibels(): number;
  /** Leaves out pauses, such as a phone makes while the app is in the background. */
  getDurationSeconds(): number;
  /** Returns the clip in a format that iOS, Android and browsers all play. */
  finish(): Promise<TemporaryFile>;
  discard(): Promise<void>;
}

/** Voice clips and voicemail. */
export interface Audio {
  /** Returns the function that stops the playback and frees its player. */
  startPlayback(playback: Playback): () => void;
  /** Asks for the microphone, and rejects if it is denied or missing. */
  startRecording(): Promise<Recording>;
}
