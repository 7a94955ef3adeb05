import type { ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createStyleHook, useTheme } from './theme.tsx';
import { MAX_FONT_SCALE } from './tokens.ts';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A bare input in the app's type and colours. Its container draws the border and the focus ring. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <NativeTextInput
      placeholderTextColor={colors.text3}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.input, style, Platform.OS === 'ios' && !props.multiline && styles.singleLine]}
    />
  );
}

const useStyles = createStyleHook(({ colors, getTextStyle }) => ({
  input: {
    ...getTextStyle('body'),
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // With a line height, iOS draws a single line below the field's centre.
  singleLine: { lineHeight: undefined },
}));
