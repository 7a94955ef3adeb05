import type { ReactNode } from 'react';

import { Text } from '#ui/text.tsx';

/** The text of a destination's `Summary`. */
export function DestinationSummary({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" color="text3">
      {text}
    </Text>
  );
}
