import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { ThumbnailSize } from '@atrium/domain/attachments/requests';
import { useEffect, useState } from 'react';

import type { PictureSource } from '#ui/picture.ts';

import { useClient, useClientState } from '../data/client.ts';
import { resolveAttachmentUri } from './download-urls.ts';

/** Is `undefined` until a URI is known. Without `thumbnail` it is the original image. */
export function useAttachmentSource(
  attachment: Attachment | undefined,
  thumbnail?: ThumbnailSize,
): PictureSource | undefined {
  const client = useClient();
  const [source, setSource] = useState<PictureSource>();
  const id = attachment?.id;
  const cacheKey = `${id}/${thumbnail ?? 'original'}`;
  const availability = useClientState(({ replica, status }) => {
    if (id === undefined) return undefined;
    return id in replica.state.files ? 'local' : status.connection;
  });

  useEffect(() => {
    if (id === undefined || availability === undefined) return undefined;

    let isCurrent = true;
    resolveAttachmentUri(client, id, thumbnail).then(
      (uri) => isCurrent && setSource({ uri, cacheKey }),
      // The placeholder stays, and the next change of `availability` retries.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [client, id, thumbnail, cacheKey, availability]);

  return source?.cacheKey === cacheKey ? source : undefined;
}
