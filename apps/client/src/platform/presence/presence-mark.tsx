import type { Presence } from '@atrium/domain/presence/rows';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { getPresenceLabel } from './presence-labels.ts';
import { usePresence } from './use-presence.ts';

const OUTLINE_WIDTH = 2;

/** Fills its parent. Each state has its own shape, so that none depends on colour. */
export function PresenceSymbol({ presence }: { presence: Presence }): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.symbol, styles[presence]]}>
      {presence === 'doNotDisturb' && <View style={styles.bar} />}
    </View>
  );
}

/** Positioned at the corner of its parent avatar. */
export function PresenceMark({ userId }: { userId: string }): ReactNode {
  const styles = useStyles();
  const presence = usePresence(userId);
  if (!presence) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={getPresenceLabel(presence)}
      style={[styles.mark, presence === 'busy' && styles.squareMark]}
    >
      <PresenceSymbol presence={presence} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    position: 'absolute',
    end: -OUTLINE_WIDTH,
    bottom: -OUTLINE_WIDTH,
    width: '36%',
    minWidth: 13,
    maxWidth: 18,
    aspectRatio: 1,
    padding: OUTLINE_WIDTH,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  squareMark: { borderRadius: RADIUS.badge },
  symbol: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
  available: { backgroundColor: colors.success },
  busy: { borderRadius: RADIUS.badge - OUTLINE_WIDTH, backgroundColor: colors.danger },
  away: { borderWidth: 2, borderColor: colors.warning },
  doNotDisturb: { backgroundColor: colors.danger },
  bar: { width: '60%', height: 2, backgroundColor: colors.onSolid },
}));
