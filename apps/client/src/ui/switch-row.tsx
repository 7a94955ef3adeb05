import type { ReactNode } from 'react';

import { Column, Row } from './stack.tsx';
import { Switch } from './switch/switch';
import type { SwitchProps } from './switch/types.ts';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';

export function SwitchRow({ label, hint, ...switchProps }: SwitchProps & { hint?: string }): ReactNode {
  const { targetSize } = useTheme();

  return (
    <Row gap={12} style={{ minHeight: targetSize }}>
      <Column isFlexible>
        <Text aria-hidden>{label}</Text>
        {hint ? (
          <Text variant="label" color="text3">
            {hint}
          </Text>
        ) : null}
      </Column>
      <Switch {...switchProps} label={label} />
    </Row>
  );
}
