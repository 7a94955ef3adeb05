import { type ReactNode, useState } from 'react';

import type { PictureProps } from './types.ts';

const FILL_PARENT = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function Picture({ source, fit }: PictureProps): ReactNode {
  const [failedSource, setFailedSource] = useState<PictureProps['source']>();
  if (source === failedSource) return null;

  return (
    <img
      key={source.cacheKey}
      alt=""
      src={source.uri}
      draggable={false}
      style={{ ...FILL_PARENT, objectFit: fit }}
      onError={() => setFailedSource(source)}
    />
  );
}
