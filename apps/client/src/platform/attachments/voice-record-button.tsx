import type { Attachment } from '@atrium/domain/attachments/attachment';
import Mic from 'lucide-react-native/icons/mic';
import { type ReactNode, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { IconButton } from '#ui/button.tsx';

import { useClient } from '../data/client.ts';
import { showError } from '../errors.ts';
import { RecordingBar } from './recording-bar.tsx';
import { t } from './translations.ts';
import { useVoiceRecorder } from './use-voice-recorder.ts';

const MIN_CLIP_SECONDS = 0.5;
const MAX_RELEASE_DISTANCE = 40;

interface Point {
  readonly pageX: number;
  readonly pageY: number;
}

interface VoiceRecordButtonProps {
  /** Dispatches the command that holds the clip, and resolves to whether it was queued. */
  onRecorded: (clip: Attachment) => Promise<boolean>;
}

/**
 * Holding records, and releasing sends. After a tap, a key press, a screen reader's activation or
 * a slide off the button, it records until Send or Discard. Meanwhile a bar covers the button's parent.
 */
export function VoiceRecordButton({ onRecorded }: VoiceRecordButtonProps): ReactNode {
  const client = useClient();
  const { progress, startRecording, finishRecording, discardRecording } = useVoiceRecorder();
  const [holdOrigin, setHoldOrigin] = useState<Point>();
  const canSend = (progress?.elapsedSeconds ?? 0) >= MIN_CLIP_SECONDS;

  async function submitClip(): Promise<void> {
    const clip = await finishRecording();
    if (clip && !(await onRecorded(clip))) client.releaseFile(clip.id);
  }

  const sendClip = (): void => void submitClip().catch(showError);

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    setHoldOrigin({ pageX, pageY });
    void startRecording();
  }

  function handlePressOut({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const hasSlidOff =
      holdOrigin && Math.hypot(pageX - holdOrigin.pageX, pageY - holdOrigin.pageY) > MAX_RELEASE_DISTANCE;

    setHoldOrigin(undefined);
    if (canSend && !hasSlidOff) sendClip();
  }

  return (
    <>
      <IconButton
        icon={Mic}
        label={t('record')}
        accessibilityHint={t('recordHint')}
        cancelable={false}
        pressRetentionOffset={MAX_RELEASE_DISTANCE}
        onPressIn={handlePressIn}
        onPressOut={handlePressOut}
        // Screen readers send only this event.
        onPress={() => void startRecording()}
      />
      {progress && (
        <RecordingBar
          progress={progress}
          isHeld={holdOrigin !== undefined}
          canSend={canSend}
          onSend={sendClip}
          onDiscard={discardRecording}
        />
      )}
    </>
  );
}
