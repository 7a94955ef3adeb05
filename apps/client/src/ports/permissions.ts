/** Access to the microphone and the camera. */
export interface Permissions {
  /** Whether an error of `Media.captureTrack` means that access is denied. */
  isDenialError(error: unknown): boolean;
  /** Only on phones: a page cannot open the browser's settings. */
  readonly openSettings?: () => Promise<void>;
}
