import type { ReactNode } from 'react';

import type { ColorName } from '../tokens.ts';

export interface MarkdownProps {
  text: string;
  color?: ColorName;
  /** Selection takes the long press on touch screens. Defaults to true. */
  isSelectable?: boolean;
  /** Decorates each run of text outside code, as with mentions. */
  renderText?: (text: string) => ReactNode;
}
