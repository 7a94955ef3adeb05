import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorName, RADIUS } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

const CIRCLE_COLORS = {
  off: { background: 'fill', icon: 'text' },
  on: { background: 'text', icon: 'onSolid' },
  disabled: { background: 'fill', icon: 'control' },
  answer: { background: 'success', icon: 'onSolid' },
  hangUp: { background: 'hangUp', icon: 'onHangUp' },
} as const satisfies Record<string, { background: ColorName; icon: ColorName }>;

export interface CallControlProps extends Pick<TouchableProps, 'ref' | 'onPress' | 'style' | 'aria-label'> {
  label: string;
  icon: Glyph;
  /** Makes it a toggle, which inverts while on. */
  isOn?: boolean;
  variant?: 'answer' | 'hangUp';
  /** 64 in calls and 56 in meetings. */
  size?: 56 | 64;
  isDisabled?: boolean;
}

/** A round button with its label beneath. */
export function CallControl({
  label,
  icon,
  isOn,
  variant,
  size = 64,
  isDisabled,
  style,
  ...props
}: CallControlProps): ReactNode {
  const { colors } = useTheme();
  const appearance = variant ?? (isOn ? 'on' : 'off');
  const circleColors = CIRCLE_COLORS[isDisabled ? 'disabled' : appearance];

  return (
    <Touchable
      aria-label={label}
      {...props}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      activeStyle={styles.active}
      style={[styles.control, style]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor: colors[circleColors.background] },
        ]}
      >
        <Icon glyph={icon} size={24} color={circleColors.icon} />
      </View>
      <Text
        variant={size === 64 ? 'label' : 'caption'}
        weight={500}
        color={appearance === 'off' ? 'text2' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 8, borderRadius: RADIUS.card },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  active: { opacity: 0.8 },
  label: { textAlign: 'center' },
});
