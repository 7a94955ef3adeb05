import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { useTheme } from './theme.tsx';
import { type ColorName, RADIUS } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ControlColors {
  readonly background: ColorName;
  readonly content: ColorName;
}

const CONTROL_COLORS = {
  off: { background: 'fill', content: 'text' },
  on: { background: 'text', content: 'onSolid' },
  disabled: { background: 'fill', content: 'control' },
  answer: { background: 'success', content: 'onSolid' },
  hangUp: { background: 'hangUp', content: 'onHangUp' },
} as const satisfies Record<string, ControlColors>;

export interface CallControlProps extends Pick<TouchableProps, 'ref' | 'style' | 'aria-label'> {
  label: string;
  icon: Glyph;
  /** Makes it a toggle, which inverts while on. */
  isOn?: boolean;
  variant?: 'answer' | 'hangUp';
  /** 64 in calls and 56 in meetings. */
  size?: 56 | 64;
  isDisabled?: boolean;
  onPress: () => void;
}

function getControlColors({ variant, isOn, isDisabled }: CallControlProps): ControlColors {
  if (isDisabled) return CONTROL_COLORS.disabled;
  return CONTROL_COLORS[variant ?? (isOn ? 'on' : 'off')];
}

function ControlButton({
  label,
  'aria-label': accessibleLabel = label,
  isOn,
  isDisabled,
  ref,
  onPress,
  style,
  children,
}: CallControlProps & { children: ReactNode }): ReactNode {
  return (
    <Touchable
      aria-label={accessibleLabel}
      ref={ref}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      activeStyle={styles.active}
      style={style}
      onPress={onPress}
    >
      {children}
    </Touchable>
  );
}

/** A round button with its label beneath. */
export function CallControl(props: CallControlProps): ReactNode {
  const { label, icon, isOn, variant, size = 64, style } = props;
  const { colors } = useTheme();
  const { background, content } = getControlColors(props);

  return (
    <ControlButton {...props} style={[styles.control, style]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
        <Icon glyph={icon} size={24} color={content} />
      </View>
      <Text
        variant={size === 64 ? 'label' : 'caption'}
        weight={500}
        color={isOn || variant ? 'text' : 'text2'}
        style={styles.label}
      >
        {label}
      </Text>
    </ControlButton>
  );
}

/** The same control in the height of a bar. */
export function CallControlChip({
  isIconOnly,
  ...props
}: CallControlProps & { isIconOnly?: boolean }): ReactNode {
  const { colors, targetSize } = useTheme();
  const { background, content } = getControlColors(props);

  return (
    <ControlButton
      {...props}
      style={[
        styles.chip,
        { minWidth: targetSize, minHeight: targetSize, backgroundColor: colors[background] },
      ]}
    >
      <Icon glyph={props.icon} size={isIconOnly ? 20 : 16} color={content} />
      {!isIconOnly && (
        <Text variant="label" weight={props.variant ? 600 : 500} color={content}>
          {props.label}
        </Text>
      )}
    </ControlButton>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 8, borderRadius: RADIUS.card },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.row,
  },
  active: { opacity: 0.8 },
  label: { textAlign: 'center' },
});
