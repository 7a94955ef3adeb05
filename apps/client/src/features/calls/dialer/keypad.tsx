import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

export const KEYS = [
  ['1', ''],
  ['2', 'ABC'],
  ['3', 'DEF'],
  ['4', 'GHI'],
  ['5', 'JKL'],
  ['6', 'MNO'],
  ['7', 'PQRS'],
  ['8', 'TUV'],
  ['9', 'WXYZ'],
  ['*', ''],
  ['0', '+'],
  ['#', ''],
] as const;

const KEY_SIZE = 68;
const COLUMN_GAP = 24;

interface KeypadProps {
  onKey: (key: string) => void;
  /** Called when 0 is held. */
  onPlus?: () => void;
}

export function Keypad({ onKey, onPlus }: KeypadProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.keypad}>
      {KEYS.map(([key, letters]) => (
        <Touchable
          key={key}
          aria-label={key}
          style={styles.key}
          activeStyle={styles.activeKey}
          onPress={() => onKey(key)}
          onLongPress={key === '0' ? onPlus : undefined}
        >
          <Text variant="display" weight={500} maxFontSizeMultiplier={1.2}>
            {key}
          </Text>
          {/\d/.test(key) && (
            <Text variant="micro" color="text3" maxFontSizeMultiplier={1.2} style={styles.letters}>
              {letters}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  keypad: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    // One more, so that rounding to device pixels cannot wrap the third key.
    width: 3 * KEY_SIZE + 2 * COLUMN_GAP + 1,
    columnGap: COLUMN_GAP,
    rowGap: 12,
  },
  key: {
    width: KEY_SIZE,
    height: KEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  activeKey: { backgroundColor: colors.line },
  letters: { minHeight: 14, marginTop: -2, letterSpacing: 1 },
}));
