import Search from '@lucide/icons/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useControlStyle } from './field.tsx';
import { Icon } from './icon.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';

export function SearchField({ label, ...inputProps }: TextInputProps & { label: string }): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ isFocused });

  return (
    <View style={[controlStyle, styles.box]}>
      <Icon glyph={Search} size={16} color="text3" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 8, paddingHorizontal: 12 },
  input: { flex: 1, alignSelf: 'stretch' },
});
