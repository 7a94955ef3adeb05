import AtSign from '@lucide/icons/icons/at-sign';
import type { ReactNode } from 'react';

import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, OVERLAY_SHADOW, RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { t } from '../translations.ts';
import type { MentionCompletion } from './use-mentions.ts';

const AVATAR_SIZE = 24;

export function MentionSuggestions({
  suggestions,
  activeIndex,
  selectSuggestion,
  isInThread,
}: MentionCompletion & { isInThread: boolean }): ReactNode {
  const styles = useStyles();
  if (suggestions.length === 0) return null;

  return (
    <ScrollView
      role="menu"
      aria-label={t('mentionSomeone')}
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {suggestions.map(({ alias, user }, index) => (
        <Touchable
          key={user?.id ?? alias}
          role="menuitem"
          aria-current={index === activeIndex}
          style={[styles.row, index === activeIndex && styles.activeRow]}
          onPress={() => selectSuggestion({ alias })}
        >
          {user ? (
            <UserAvatar userId={user.id} size={AVATAR_SIZE} />
          ) : (
            <IconTile glyph={AtSign} size={AVATAR_SIZE} />
          )}
          <Text weight={500} numberOfLines={1}>
            {user?.name ?? `@${alias}`}
          </Text>
          <Text variant="label" color="text3" numberOfLines={1} style={styles.detail}>
            {user?.email ?? t(isInThread ? 'everyoneInThreadHint' : 'everyoneHint')}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, layout, targetSize }) => ({
  // In the flow on touch layouts, since Android does not scroll a view that lies outside its parent.
  list:
    layout === 'desktop'
      ? {
          position: 'absolute',
          bottom: '100%',
          start: GUTTER,
          end: GUTTER,
          maxWidth: 440,
          marginBottom: 4,
          padding: 4,
          borderRadius: RADIUS.card,
          borderWidth: 1,
          borderColor: colors.line,
          backgroundColor: colors.raised,
          boxShadow: OVERLAY_SHADOW,
        }
      : { flexGrow: 0, maxHeight: 3.5 * targetSize, padding: 4, borderTopWidth: 1, borderColor: colors.line },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: targetSize,
    paddingHorizontal: 8,
    borderRadius: RADIUS.row,
  },
  activeRow: { backgroundColor: colors.accentSoft },
  detail: { flex: 1 },
}));
