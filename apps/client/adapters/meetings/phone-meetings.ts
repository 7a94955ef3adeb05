import { Platform } from 'react-native';

import type { Meetings } from '#ports/meetings.ts';

import { callSupport } from '../call-support.ts';
import { AndroidPictureInPictureView, IosPictureInPictureView } from './picture-in-picture-views.tsx';
import { webRtcMeetings } from './webrtc-meetings.ts';

const BROADCAST_START_TIMEOUT_MS = 60_000;

let cancelBroadcastRequest: (() => void) | undefined;

/** iOS does not report a dismissed picker, so a request also ends with a timeout or with the next request. */
function requestBroadcast(): Promise<boolean> {
  cancelBroadcastRequest?.();

  return new Promise((resolve, reject) => {
    function finishRequest(hasStarted: boolean): void {
      subscription.remove();
      clearTimeout(timer);
      resolve(hasStarted);
    }

    const subscription = callSupport.addListener('onBroadcastStart', () => finishRequest(true));
    const timer = setTimeout(() => finishRequest(false), BROADCAST_START_TIMEOUT_MS);
    cancelBroadcastRequest = () => finishRequest(false);
    callSupport.showBroadcastPicker().catch(reject);
  });
}

async function captureScreen(): Promise<MediaStreamTrack | undefined> {
  // On iOS, releasing a track to which no broadcast has connected would block WebRTC's queue.
  if (Platform.OS === 'ios' && !(await requestBroadcast())) return undefined;

  try {
    return (await navigator.mediaDevices.getDisplayMedia()).getTracks()[0];
  } catch (error) {
    // Android reports a refused prompt in `message`, and not in `name`.
    if ((error as { message?: string }).message === 'NotAllowedError') return undefined;
    throw error;
  }
}

function getPictureInPictureView(): Meetings['PictureInPictureView'] {
  if (Platform.OS === 'ios') return IosPictureInPictureView;
  return callSupport.supportsPictureInPicture() ? AndroidPictureInPictureView : undefined;
}

export const phoneMeetings: Meetings = {
  ...webRtcMeetings,
  captureScreen,
  PictureInPictureView: getPictureInPictureView(),
};
