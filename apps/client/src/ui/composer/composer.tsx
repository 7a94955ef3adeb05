import ArrowUp from '@lucide/icons/icons/arrow-up';
import { type ReactNode, useState } from 'react';

import { IconButton } from '../button.tsx';
import { Column, Row } from '../stack.tsx';
import { createStyleHook, useTheme } from '../theme.tsx';
import { GUTTER, RADIUS } from '../tokens.ts';
import { t } from '../translations.ts';
import { GrowingInput } from './growing-input';
import type { GrowingInputProps } from './types.ts';

interface ComposerProps extends Omit<GrowingInputProps, 'onSubmit'> {
  label: string;
  value: string;
  /** Defaults to whether there is text. */
  canSend?: boolean;
  /** Above the text, as an attachment tray is. */
  header?: ReactNode;
  /** Buttons such as Attach. */
  tools?: ReactNode;
  /** Buttons that insert text. Phones show them inside the field. */
  textTools?: ReactNode;
  /** On phones it replaces Send while there is nothing to send. */
  recorder?: ReactNode;
  onSend: () => void;
}

export function Composer({
  label,
  value,
  canSend = value.trim() !== '',
  header,
  tools,
  textTools,
  recorder,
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
      <Column style={styles.panel}>
        {header}
        <Row gap={4} padding={8} align="flex-end">
          {tools}
          <Row isFlexible align="flex-end" style={styles.pill}>
            <Column isFlexible>{input}</Column>
            {textTools}
          </Row>
          {(!canSend && recorder) || sendButton}
        </Row>
      </Column>
    );
  }

  return (
    <Column style={[styles.box, isFocused && styles.focused]}>
      {header}
      {input}
      <Row padding={6}>
        {tools}
        {textTools}
        {recorder}
        <Column isFlexible />
        {sendButton}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  panel: { borderTopWidth: 1, borderColor: colors.line },
  pill: { borderRadius: RADIUS.card, backgroundColor: colors.fill },
  box: {
    marginHorizontal: GUTTER,
    marginBottom: GUTTER,
    overflow: 'hidden',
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
