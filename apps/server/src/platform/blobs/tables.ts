import type { Generated, Selectable } from 'kysely';

import type { Tables, WorkspaceColumn } from '../db/tables.ts';

declare module '../db/tables.ts' {
  interface Tables {
    blobs: WorkspaceColumn & {
      id: string;
      uploaderId: string | null;
      size: number;
      storedPartIndexes: Generated<number[]>;
      isComplete: Generated<boolean>;
      releasedAt: string | null;
    };
    blobReferences: WorkspaceColumn & { blobId: string; kind: string; rowId: string };
  }
}

export type BlobRow = Selectable<Tables['blobs']>;
