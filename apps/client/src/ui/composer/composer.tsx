import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../button.tsx';
import { Column, Row } from '../stack.tsx';
import type { TextInputProps } from '../text-input.tsx';
import { createStyleHook, useTheme } from '../theme.tsx';
import { GUTTER, RADIUS } from '../tokens.ts';
import { t } from '../translations.ts';
import { GrowingInput } from './growing-input';

interface ComposerProps extends TextInputProps {
  label: string;
  value: string;
  /** Defaults to whether there is text. */
  canSend?: boolean;
  /** Buttons such as Attach. */
  tools?: ReactNode;
  onSend: () => void;
}

export function Composer({
  label,
  value,
  canSend = value.trim() !== '',
  tools,
  onSend,
  ...inputProps
}: ComposerProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const input = (
    <GrowingInput
      aria-label={label}
      placeholder={label}
      {...inputProps}
      value={value}
      style={styles.input}
      onSubmit={() => canSend && onSend()}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
  const sendButton = (
    <IconButton variant="primary" icon={ArrowUp} label={t('send')} isDisabled={!canSend} onPress={onSend} />
  );

  if (isPhone) {
    return (
      <Row gap={8} align="flex-end" style={styles.bar}>
        {tools}
        <View style={styles.pill}>{input}</View>
        {sendButton}
      </Row>
    );
  }

  return (
    <Column style={[styles.box, isFocused && styles.focused]}>
      {input}
      <Row padding={6}>
        <Row isFlexible>{tools}</Row>
        {sendButton}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  bar: { paddingHorizontal: 12, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.line },
  pill: { flex: 1, minWidth: 0, borderRadius: RADIUS.card, backgroundColor: colors.fill },
  box: {
    marginHorizontal: GUTTER,
    marginBottom: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.control,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  input: {
    maxHeight: 180,
    paddingHorizontal: 12,
    paddingTop: isPhone ? 11 : 10,
    paddingBottom: isPhone ? 11 : 0,
  },
}));
