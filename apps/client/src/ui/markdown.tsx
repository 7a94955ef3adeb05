import { lazy, type ReactNode, Suspense } from 'react';

import type { MarkdownProps } from './markdown/types.ts';
import { Text } from './text.tsx';

const FormattedText = lazy(() => import('./markdown/formatted-text.tsx'));

/** An inline mark, a URL, an e-mail address, or a line that starts a list, quote or heading. */
const POSSIBLE_MARKUP = /[*_~`]|:\/\/|\S@|^ {0,3}(?:[-+>#]|\d+[.)])/m;

/** Light Markdown: emphasis, code, lists, quotes, headings, and http, https and mailto links. */
export function Markdown({ isSelectable = true, ...props }: MarkdownProps): ReactNode {
  const { text, color, renderText } = props;
  const plainText = (
    <Text selectable={isSelectable} color={color}>
      {renderText?.(text) ?? text}
    </Text>
  );
  if (!POSSIBLE_MARKUP.test(text)) return plainText;

  return (
    <Suspense fallback={plainText}>
      <FormattedText {...props} isSelectable={isSelectable} fallback={plainText} />
    </Suspense>
  );
}
