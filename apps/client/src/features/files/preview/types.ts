import type { Attachment } from '@atrium/domain/attachments/attachment';

export interface PreviewProps {
  attachment: Attachment;
  uri: string;
  /** Must keep its identity across renders. */
  onError: () => void;
}
