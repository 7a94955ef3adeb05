import type { ReactNode } from 'react';

import { Text } from '../text.tsx';
import { createStyleHook } from '../theme.tsx';
import { OVERLAY_SHADOW } from '../tokens.ts';
import { Touchable } from '../touchable.tsx';

interface CardFrameProps {
  title: string;
  isSelected?: boolean;
  /** For the copy that follows the pointer. */
  isRaised?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export function CardFrame({ title, isSelected, isRaised, onPress, children }: CardFrameProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="link"
      testID="board-card"
      aria-current={isSelected}
      disabled={isRaised}
      style={[styles.card, isSelected && styles.selected, isRaised && styles.raised]}
      activeStyle={isSelected ? styles.selected : styles.active}
      onPress={onPress}
    >
      <Text weight={600} numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ cardStyle, colors }) => ({
  card: {
    ...cardStyle,
    minHeight: 44,
    padding: 12,
  },
  active: { borderColor: colors.control },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  raised: { borderColor: colors.accent, boxShadow: OVERLAY_SHADOW },
  // Leaves room for the menu button.
  title: { marginEnd: 24 },
}));
