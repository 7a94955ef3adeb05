import AtSign from '@lucide/icons/icons/at-sign';
import type { ReactNode } from 'react';

import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { IconTile } from '#ui/avatar.tsx';
import { CompactRow } from '#ui/compact-row.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, OVERLAY_SHADOW } from '#ui/tokens.ts';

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
        <CompactRow
          key={user?.id ?? alias}
          role="menuitem"
          isSelected={index === activeIndex}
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
        </CompactRow>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ cardStyle, colors, layout, targetSize }) => ({
  // In the flow on touch layouts, since Android does not scroll a view that lies outside its parent.
  list:
    layout === 'desktop'
      ? {
          ...cardStyle,
          position: 'absolute',
          bottom: '100%',
          start: GUTTER,
          end: GUTTER,
          maxWidth: 440,
          marginBottom: 4,
          padding: 4,
          boxShadow: OVERLAY_SHADOW,
        }
      : { flexGrow: 0, maxHeight: 3.5 * targetSize, padding: 4, borderTopWidth: 1, borderColor: colors.line },
  detail: { flex: 1 },
}));
