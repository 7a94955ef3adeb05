import type { Attachment } from '@atrium/domain/attachments/attachment';
import Mic from '@lucide/icons/icons/mic';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Keyboard } from 'react-native';

import { IconButton } from '#ui/button.tsx';

import { useClient } from '../data/client.ts';
import { showError } from '../errors.ts';
import { RecordingBar } from './recording-bar.tsx';
import { t } from './translations.ts';
import { useVoiceRecorder } from './use-voice-recorder.ts';

const MIN_CLIP_SECONDS = 0.5;
const MAX_RELEASE_DISTANCE = 40;

interface Point {
  readonly x: number;
  readonly y: number;
}

/** A key press has no position, and in browsers its release has no `nativeEvent` either. */
function getPressPoint({ nativeEvent }: Partial<GestureResponderEvent>): Point {
  return { x: nativeEvent?.pageX ?? 0, y: nativeEvent?.pageY ?? 0 };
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

  function handlePressIn(event: GestureResponderEvent): void {
    setHoldOrigin(getPressPoint(event));
    void startRecording();
  }

  function handlePressOut(event: GestureResponderEvent): void {
    const { x, y } = getPressPoint(event);
    const hasSlidOff = holdOrigin && Math.hypot(x - holdOrigin.x, y - holdOrigin.y) > MAX_RELEASE_DISTANCE;

    setHoldOrigin(undefined);
    if (canSend && !hasSlidOff) return sendClip();

    // Typed text would replace this button with Send, and thereby discard the clip.
    if (Keyboard.isVisible()) Keyboard.dismiss();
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
