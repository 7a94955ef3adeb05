import type { RtpPacket } from 'werift';

export interface PublishedTrack {
  readonly kind: 'audio' | 'video';
  /** Returns the function that unsubscribes. */
  readonly subscribe: (onPacket: (packet: RtpPacket) => void) => () => void;
  readonly requestKeyframe: () => void;
}

/** The published tracks of one room, by track id. */
export type RoomTracks = Map<string, PublishedTrack>;
