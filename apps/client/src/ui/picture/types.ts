export interface PictureSource {
  readonly uri: string;
  /** Identifies the content across changes of a signed `uri`. */
  readonly cacheKey: string;
}

/** A decorative image that fills its parent, which supplies the size and the accessible label. */
export interface PictureProps {
  source: PictureSource;
  fit: 'cover' | 'contain';
}
