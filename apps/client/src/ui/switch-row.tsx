import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';

import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_COLOR = '#FFFFFF';
const THUMB_PROPS = {
  thumbColor: THUMB_COLOR,
  ...(Platform.OS === 'web' && { activeThumbColor: THUMB_COLOR }),
};

export function SwitchRow({ label, hint, isOn, isDisabled, onChange }: SwitchRowProps): ReactNode {
  const { colors, targetSize } = useTheme();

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
      <Switch
        {...THUMB_PROPS}
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        trackColor={{ true: colors.accent, false: colors.control }}
        onValueChange={onChange}
      />
    </Row>
  );
}
