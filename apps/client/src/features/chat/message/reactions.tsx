import SmilePlus from '@lucide/icons/icons/face-slightly-smiling-plus';
import type { ReactNode } from 'react';

import { useUserId } from '#platform/data/viewer.ts';
import { useUserNames } from '#platform/people/directory.ts';
import { IconButton } from '#ui/button.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { Icon } from '#ui/icon.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { useTheme, createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { EmojiButton } from '../emoji/emoji-button.tsx';
import type { ReactionGroup, TimelineItem } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { useMessageActions, useToggleReaction } from './message-actions.ts';

const QUICK_EMOJI = ['👍', '✅', '🎉', '❤️', '😂', '👀'];
const COMPACT_EMOJI_COUNT = 3;
const HIT_SLOP = { top: 10, bottom: 10, left: 3, right: 3 };

/** The most common reactions, and the button that opens the emoji picker. */
export function QuickReactions({ item, isLarge }: { item: TimelineItem; isLarge?: boolean }): ReactNode {
  const { showOverlay } = useMessageActions();
  const toggleReaction = useToggleReaction();
  // A tablet's larger buttons would cover the message.
  const compactCount = useTheme().layout === 'desktop' ? COMPACT_EMOJI_COUNT : 0;

  function selectEmoji(emoji: string): void {
    showOverlay(undefined);
    toggleReaction(item, emoji);
  }

  return (
    <>
      {QUICK_EMOJI.slice(0, isLarge ? undefined : compactCount).map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          label={t('reactWith', { emoji })}
          isLarge={isLarge}
          onPress={() => selectEmoji(emoji)}
        />
      ))}
      <IconButton
        icon={SmilePlus}
        label={t('addReaction')}
        onPress={() => showOverlay({ type: 'emoji', item })}
      />
    </>
  );
}

function ReactionChip({ item, emoji, userIds }: ReactionGroup & { item: TimelineItem }): ReactNode {
  const styles = useStyles();
  const { canWrite, showOverlay } = useMessageActions();
  const toggleReaction = useToggleReaction();
  const isOwn = userIds.includes(useUserId());

  return (
    <Touchable
      role="checkbox"
      aria-checked={isOwn}
      aria-label={t('reactedWith', { emoji, names: useUserNames(userIds).join(', ') })}
      disabled={!canWrite}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isOwn && styles.ownChip]}
      activeStyle={styles.activeChip}
      onPress={() => toggleReaction(item, emoji)}
      onLongPress={() => showOverlay({ type: 'reactions', item })}
    >
      <Text variant="label">{emoji}</Text>
      <Text variant="caption" weight={600} color={isOwn ? 'accent' : 'text2'}>
        {userIds.length.toLocaleString()}
      </Text>
    </Touchable>
  );
}

export function ReactionBar({ item }: { item: TimelineItem }): ReactNode {
  const styles = useStyles();
  const { canWrite, showOverlay } = useMessageActions();

  return (
    <Row gap={6} style={styles.bar}>
      {item.reactions?.map((group) => (
        <ReactionChip key={group.emoji} {...group} item={item} />
      ))}
      {canWrite && (
        <Touchable
          aria-label={t('addReaction')}
          hitSlop={HIT_SLOP}
          style={styles.chip}
          activeStyle={styles.activeChip}
          onPress={() => showOverlay({ type: 'emoji', item })}
        >
          <Icon glyph={SmilePlus} size={16} />
        </Touchable>
      )}
    </Row>
  );
}

function ReactorNames({ emoji, userIds }: ReactionGroup): ReactNode {
  return (
    <Row gap={12} align="baseline">
      <Text variant="title">{emoji}</Text>
      <Column isFlexible>
        <Text>{useUserNames(userIds).join(', ')}</Text>
      </Column>
    </Row>
  );
}

export function ReactionsDialog({ item, onClose }: { item: TimelineItem; onClose: () => void }): ReactNode {
  return (
    <Dialog title={t('showReactions')} onClose={onClose}>
      {item.reactions?.map((group) => (
        <ReactorNames key={group.emoji} {...group} />
      ))}
    </Dialog>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexWrap: 'wrap', paddingVertical: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    paddingHorizontal: 9,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  ownChip: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  activeChip: { borderColor: colors.control },
}));
