import { type Attachment, MAX_VOICE_CLIP_SECONDS } from '@atrium/domain/attachments/attachment';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Recording } from '#ports/audio.ts';
import type { TemporaryFile } from '#ports/user-files.ts';
import { showToast } from '#ui/toast.tsx';

import { useAppServices } from '../app.ts';
import { useClient } from '../data/client.ts';
import { showError } from '../errors.ts';
import { t } from './translations.ts';
import { pausePlayback } from './use-playback.ts';
import { buildWaveform, toWaveformLevel } from './waveform.ts';

const SAMPLE_INTERVAL_MS = 100;

export interface RecordingProgress {
  readonly elapsedSeconds: number;
  readonly levels: readonly number[];
}

interface RecordingSession {
  readonly recording: Recording;
  /** Set when the time limit stops the microphone. The clip then waits to be sent or discarded. */
  file?: Promise<TemporaryFile>;
}

interface VoiceRecorder {
  /** Is `undefined` unless a clip is being recorded or waits to be sent. */
  readonly progress: RecordingProgress | undefined;
  /** Does nothing unless the recorder is idle. */
  readonly startRecording: () => Promise<void>;
  readonly finishRecording: () => Promise<Attachment | undefined>;
  readonly discardRecording: () => void;
}

export function useVoiceRecorder(): VoiceRecorder {
  const client = useClient();
  const { audio } = useAppServices().ports;
  const session = useRef<RecordingSession | 'idle' | 'busy'>('idle');
  const [progress, setProgress] = useState<RecordingProgress>();

  async function startRecording(): Promise<void> {
    if (session.current !== 'idle') return;

    session.current = 'busy';
    pausePlayback();
    const recording = await audio.startRecording().catch(() => undefined);

    // The component unmounted while the permission prompt was open.
    if (session.current !== 'busy') return recording?.discard();

    session.current = recording ? { recording } : 'idle';
    if (recording) setProgress({ elapsedSeconds: 0, levels: [] });
    else showToast({ message: t('microphoneUnavailable') });
  }

  async function finishRecording(): Promise<Attachment | undefined> {
    const { current } = session;
    if (typeof current === 'string' || !progress) return undefined;

    session.current = 'busy';
    setProgress(undefined);
    try {
      const file = await (current.file ?? current.recording.finish());
      const durationSec = Math.max(1, Math.round(progress.elapsedSeconds));
      return await client.stageFile(file.uri, {
        ...file,
        kind: 'voice',
        durationSec,
        waveform: buildWaveform(progress.levels),
      });
    } finally {
      session.current = 'idle';
    }
  }

  function discardRecording(): void {
    const { current } = session;
    if (typeof current === 'object' && !current.file) current.recording.discard().catch(showError);

    session.current = 'idle';
    setProgress(undefined);
  }

  const sampleLevel = useEffectEvent(() => {
    const { current } = session;
    if (typeof current === 'string' || current.file) return;

    const elapsedSeconds = Math.min(current.recording.getDurationSeconds(), MAX_VOICE_CLIP_SECONDS);
    const level = toWaveformLevel(current.recording.getDecibels());
    setProgress((previous) => previous && { elapsedSeconds, levels: [...previous.levels, level] });

    if (elapsedSeconds === MAX_VOICE_CLIP_SECONDS) {
      current.file = current.recording.finish();
      showToast({ message: t('recordingLimit') });
    }
  });
  const discardOnUnmount = useEffectEvent(discardRecording);

  const isRecording = progress !== undefined;
  useEffect(() => {
    const timer = isRecording ? setInterval(() => sampleLevel(), SAMPLE_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isRecording]);
  useEffect(() => () => discardOnUnmount(), []);

  return { progress, startRecording, finishRecording, discardRecording };
}
