import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { createStyleHook, useTheme } from './theme.tsx';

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
      {...props}
      style={[styles.input, style]}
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
}));
