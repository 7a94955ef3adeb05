import { useEffect, useState } from 'react';

import type { PreviewProps } from './types.ts';

/** Fetches at most `maxBytes` of the file. `readBody` must keep its identity across renders. */
export function useDownload<TBody>(
  { uri, attachment: { size }, onError }: PreviewProps,
  readBody: (response: Response) => Promise<TBody>,
  maxBytes = Infinity,
): TBody | undefined {
  const [body, setBody] = useState<TBody>();

  useEffect(() => {
    const controller = new AbortController();

    async function downloadBody(): Promise<void> {
      const headers = size > maxBytes ? { range: `bytes=0-${maxBytes - 1}` } : undefined;
      const response = await fetch(uri, { headers, signal: controller.signal });
      if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
      setBody(await readBody(response));
    }

    downloadBody().catch(() => {
      if (!controller.signal.aborted) onError();
    });
    return () => controller.abort();
  }, [uri, size, maxBytes, readBody, onError]);

  return body;
}
