import type { Attachment, FileMetadata } from '@atrium/domain/attachments/attachment';

/** A picked or recorded file. `uri` is a `file:` URI on phones and a `blob:` URL in browsers. */
export interface TemporaryFile extends FileMetadata {
  readonly uri: string;
}

export type DownloadedFile = Pick<Attachment, 'id' | 'name' | 'mime'>;

/** The user's own files and photos. A dismissed picker resolves to an empty list. */
export interface UserFiles {
  pickFiles(): Promise<TemporaryFile[]>;
  pickPhotos(options: { readonly isMultiple: boolean }): Promise<TemporaryFile[]>;
  /** Hands the file at `url` to the user. Resolves to `saved` if the system showed nothing of it. */
  downloadFile(url: string, file: DownloadedFile): Promise<'saved' | 'shown'>;
  /** Like `downloadFile`, for text that the app generated. */
  saveText(text: string, file: DownloadedFile): Promise<'saved' | 'shown'>;
  /** Opens the file at `url` in the system's viewer. */
  openFile(url: string, file: DownloadedFile): Promise<unknown>;
}
