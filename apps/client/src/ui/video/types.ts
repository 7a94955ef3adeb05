/** Live video that fills its parent, which supplies the size and the accessible label. It plays no audio. */
export interface VideoViewProps {
  track: MediaStreamTrack;
  fit: 'cover' | 'contain';
  /** For the person's own camera. On Android it also draws above other video. */
  isMirrored?: boolean;
  /** On Android, draws above every view and every other video. */
  isTopmost?: boolean;
}
