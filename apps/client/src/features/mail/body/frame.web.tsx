import { type ReactNode, useEffect, useState } from 'react';

import { RADIUS } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import type { HtmlFrameProps } from './types.ts';

/** Without `allow-scripts`, the shared origin only lets the app measure the content. */
const SANDBOX = 'allow-same-origin allow-popups allow-popups-to-escape-sandbox';

/** A frame keeps its key events, which would disable the app's shortcuts after a click in a mail. */
function forwardKey(event: KeyboardEvent): void {
  if (!window.document.dispatchEvent(new KeyboardEvent(event.type, event))) event.preventDefault();
}

export function HtmlFrame({ document }: HtmlFrameProps): ReactNode {
  const [content, setContent] = useState<Document | null>(null);
  const [height, setHeight] = useState(24);

  useEffect(() => {
    if (!content?.defaultView) return undefined;

    const { documentElement: root, defaultView: frameWindow } = content;
    const observer = new ResizeObserver(() => {
      const scrollbarHeight = frameWindow.innerHeight - root.clientHeight;
      setHeight(root.offsetHeight + scrollbarHeight);
    });
    observer.observe(root);
    content.addEventListener('keydown', forwardKey);
    return () => observer.disconnect();
  }, [content]);

  return (
    // A new element per document, since a change of `srcDoc` adds an entry to the browser's history.
    <iframe
      key={document}
      title={t('mailBody')}
      // Without a link to focus, the frame would be a Tab stop that shows no ring.
      tabIndex={content?.links.length ? 0 : -1}
      sandbox={SANDBOX}
      srcDoc={document}
      style={{ width: '100%', height, border: 0, borderRadius: RADIUS.badge }}
      onLoad={({ currentTarget }) => setContent(currentTarget.contentDocument)}
    />
  );
}
