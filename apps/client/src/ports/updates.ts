export interface Updates {
  /** Whether the server has another version of the app than the running one. Rejects when offline. */
  checkForUpdate(): Promise<boolean>;
  /** Restarts the app in the server's version. */
  applyUpdate(): Promise<void>;
}
