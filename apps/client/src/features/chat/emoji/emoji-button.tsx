import type { ReactNode } from 'react';

import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

export const LARGE_EMOJI_BUTTON_SIZE = 44;

interface EmojiButtonProps {
  emoji: string;
  label: string;
  isLarge?: boolean;
  onPress: () => void;
}

export function EmojiButton({ emoji, label, isLarge, onPress }: EmojiButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, isLarge && styles.large]} onPress={onPress}>
      <Text variant={isLarge ? 'display' : 'heading'} allowFontScaling={false}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ targetSize }) => ({
  button: {
    width: targetSize,
    height: targetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.row,
  },
  large: { width: LARGE_EMOJI_BUTTON_SIZE, height: LARGE_EMOJI_BUTTON_SIZE },
}));
