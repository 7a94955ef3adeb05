import type { Meetings, PictureInPicture } from '#ports/meetings.ts';

import { browserPermissions } from '../browser-media.ts';
import { webRtcMeetings } from './webrtc-meetings.ts';

/** Text stays readable at full size and a low frame rate. */
const SCREEN_FORMAT = { width: { max: 2560 }, height: { max: 1440 }, frameRate: { max: 10 } };

async function captureScreen(): Promise<MediaStreamTrack | undefined> {
  try {
    const [track] = (await navigator.mediaDevices.getDisplayMedia({ video: SCREEN_FORMAT })).getVideoTracks();
    if (track) track.contentHint = 'detail';
    return track;
  } catch (error) {
    if (browserPermissions.isDenialError(error)) return undefined;
    throw error;
  }
}

const pictureInPicture: PictureInPicture = {
  async open(firstTrack, onClose) {
    const video = Object.assign(document.createElement('video'), { muted: true, autoplay: true });
    let currentTrack: MediaStreamTrack | undefined;

    function close(): void {
      if (document.pictureInPictureElement === video) void document.exitPictureInPicture();
    }

    function setTrack(track: MediaStreamTrack | undefined): void {
      if (track && track !== currentTrack) video.srcObject = new MediaStream([track]);
      currentTrack = track;
    }

    setTrack(firstTrack);
    await video.play();
    await video.requestPictureInPicture();
    video.addEventListener('leavepictureinpicture', () => {
      video.srcObject = null;
      onClose();
    });
    return { setTrack, close };
  },

  setAutoOpenHandler(handler) {
    try {
      navigator.mediaSession.setActionHandler('enterpictureinpicture' as MediaSessionAction, handler);
    } catch {
      // Browsers without automatic picture-in-picture throw for the unknown action.
    }
  },
};

export const browserMeetings: Meetings = {
  ...webRtcMeetings,
  // `mediaDevices` is missing on a page that is not served securely.
  captureScreen: isSecureContext && 'getDisplayMedia' in navigator.mediaDevices ? captureScreen : undefined,
  pictureInPicture: document.pictureInPictureEnabled ? pictureInPicture : undefined,
};
