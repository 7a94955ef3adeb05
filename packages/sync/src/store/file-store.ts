/** The bytes from `start` up to, but not including, `end`. */
export interface PartUpload {
  readonly url: string;
  readonly start: number;
  readonly end: number;
  readonly signal: AbortSignal;
  readonly onProgress: (sentBytes: number) => void;
}

export interface PartResponse {
  readonly status: number;
  readonly body: string;
}

/** The bytes of one account's unsent attachments, by attachment id. */
export interface FileStore {
  /** Takes over the temporary file at `uri`. */
  saveFile(id: string, uri: string): Promise<void>;
  /** Returns a URI that images and audio players can load. */
  findUri(id: string): Promise<string | undefined>;
  /** Streams a PUT request. Resolves to `undefined` if the file is missing, and rejects if no response arrives. */
  uploadPart(id: string, part: PartUpload): Promise<PartResponse | undefined>;
  deleteFile(id: string): Promise<void>;
  /** Deletes every file. */
  destroy(): Promise<void>;
}
