import type { Meetings } from '#ports/meetings.ts';

export const webRtcMeetings: Meetings = {
  async joinRoom(target, media, listener) {
    const { WebRtcRoom } = await import('./webrtc-room.ts');
    return new WebRtcRoom(target, media, listener);
  },
};
