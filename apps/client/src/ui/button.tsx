import { memo, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createStyleHook, useTheme } from './theme.tsx';
import type { ColorName } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';
import { useStableHandler } from './use-stable-handler.ts';

const CONTENT_COLORS = {
  primary: 'onSolid',
  secondary: 'text',
  quiet: 'text2',
  link: 'accent',
  danger: 'onSolid',
  hangUp: 'onHangUp',
} as const satisfies Record<string, ColorName>;

export type ButtonVariant = keyof typeof CONTENT_COLORS;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon?: Glyph;
  variant?: ButtonVariant;
  /** Shows only the icon. The label is still read out. */
  isIconOnly?: boolean;
  /** As tall as a text field, for the main action of a form. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const ButtonView = memo(function ButtonView({
  label,
  icon,
  variant = 'secondary',
  isIconOnly,
  isLarge,
  isDisabled,
  isBusy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors, isPhone, hasLargeText, iconSize } = useTheme();
  const styles = useStyles();
  const contentColor = isDisabled ? 'text3' : CONTENT_COLORS[variant];
  const isSolid = variant === 'primary' || variant === 'danger' || variant === 'hangUp';
  const iconOnlySize = isPhone && isSolid ? 20 : iconSize;

  return (
    <Touchable
      {...props}
      aria-label={props['aria-label'] ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      activeStyle={isSolid ? styles.dimmed : undefined}
      style={[
        styles.button,
        styles[variant],
        isIconOnly && styles.iconOnly,
        isLarge && styles.large,
        hasLargeText && styles.shrinkable,
        isDisabled && (isSolid ? styles.disabled : styles.faded),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {icon && !isBusy && <Icon glyph={icon} size={isIconOnly ? iconOnlySize : 16} color={contentColor} />}
      {!isIconOnly && (
        <Text
          variant={isPhone || isLarge ? 'body' : 'label'}
          weight={isSolid ? 600 : 500}
          color={contentColor}
          numberOfLines={hasLargeText ? 2 : 1}
          style={styles.shrinkable}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
});

export function Button({ onPress, ...props }: ButtonProps): ReactNode {
  return <ButtonView {...props} onPress={useStableHandler(onPress)} />;
}

export function IconButton({ variant = 'quiet', ...props }: ButtonProps & { icon: Glyph }): ReactNode {
  return <Button {...props} variant={variant} isIconOnly />;
}

/** A labelled button in a header, which shrinks to its icon on phones. */
export function HeaderButton(props: ButtonProps & { icon: Glyph }): ReactNode {
  return useTheme().isPhone ? <IconButton {...props} variant="quiet" /> : <Button {...props} />;
}

const useStyles = createStyleHook(({ colors, isPhone, targetSize, fieldHeight, controlRadius }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: targetSize,
    minHeight: targetSize,
    paddingHorizontal: isPhone ? 16 : 12,
    borderRadius: controlRadius,
  },
  shrinkable: { flexShrink: 1 },
  iconOnly: { paddingHorizontal: 0 },
  large: { minHeight: fieldHeight },
  faded: { opacity: 0.6 },
  dimmed: { opacity: 0.9 },
  disabled: { backgroundColor: colors.fill },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.line },
  quiet: {},
  link: { paddingHorizontal: 8 },
  danger: { backgroundColor: colors.danger },
  hangUp: { backgroundColor: colors.hangUp },
}));
