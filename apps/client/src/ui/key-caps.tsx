import { Fragment, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { t } from './translations.ts';

const IS_APPLE_DEVICE =
  Platform.OS === 'web' ? /Mac|iPhone/.test(navigator.userAgent) : Platform.OS === 'ios';

const KEY_LABELS: Partial<Record<string, string>> = {
  Mod: IS_APPLE_DEVICE ? '⌘' : 'Ctrl',
  Alt: IS_APPLE_DEVICE ? '⌥' : 'Alt',
  ArrowUp: '↑',
  ArrowDown: '↓',
  Escape: 'Esc',
};

/** Draws a hotkey such as `Mod+k`, or a sequence such as `g c`. */
export function KeyCaps({ hotkey }: { hotkey: string }): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={4}>
      {hotkey.split(' ').map((chord, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="caption" color="text3">
              {t('thenKey')}
            </Text>
          )}
          {chord.split('+').map((key) => (
            <Text key={key} variant="micro" color="text2" style={styles.cap}>
              {KEY_LABELS[key] ?? (key.length === 1 ? key.toUpperCase() : key)}
            </Text>
          ))}
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cap: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    textAlign: 'center',
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
