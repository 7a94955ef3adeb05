import type { Block } from '@atrium/domain/calendar/day-layout';
import type { Occurrence } from '@atrium/domain/calendar/occurrences';
import { findOwnResponse } from '@atrium/domain/calendar/responses';
import { memo, type ReactNode, useState } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useUserId } from '#platform/data/viewer.ts';
import { formatTime } from '#ui/format.ts';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { formatTimeRange } from '../dates.ts';
import { openOccurrence } from '../navigation.ts';
import { t } from '../translations.ts';
import { RESIZE_MINUTES } from './drag.ts';
import { MINUTE_HEIGHT } from './types.ts';

const BLOCK_MARGIN = 1;
const MINUTES_PER_LINE = 17;
/** A block's height stands for its duration, and cannot grow with the text. */
const MAX_FONT_SCALE = 1.1;

export function getBlockFrame({
  startMinute,
  endMinute,
  columnIndex,
  columnCount,
  columnSpan,
}: Block<unknown>): ViewStyle {
  return {
    position: 'absolute',
    top: startMinute * MINUTE_HEIGHT,
    height: (endMinute - startMinute) * MINUTE_HEIGHT - 2 * BLOCK_MARGIN,
    left: `${(100 * columnIndex) / columnCount}%`,
    right: `${100 - (100 * (columnIndex + columnSpan)) / columnCount}%`,
  };
}

interface EventBlockProps {
  occurrence: Occurrence;
  /** Without it, the block is one line of the all-day row. */
  block?: Block<Occurrence>;
  /** The block has room for its title only. */
  isNarrow: boolean;
}

export const EventBlock = memo(function EventBlock({
  occurrence,
  block,
  isNarrow,
}: EventBlockProps): ReactNode {
  const styles = useStyles();
  const userId = useUserId();
  const [isHovered, setIsHovered] = useState(false);
  const { event } = occurrence;
  const response = findOwnResponse(event, userId);
  const hasAttendees = event.attendeeIds.length + event.guestEmails.length > 0 || response !== undefined;
  const isAccented = hasAttendees && response !== 'declined';
  const lineCount = block ? Math.floor((block.endMinute - block.startMinute) / MINUTES_PER_LINE) : 1;
  const isFullWidth = block?.columnCount === 1;
  const hasTime = !isNarrow && (isFullWidth || lineCount > 1);
  const timeRange = event.isAllDay ? t('allDay') : formatTimeRange(occurrence);

  return (
    <Touchable
      role="link"
      aria-label={[event.title, timeRange, response && t(response)].filter(Boolean).join(', ')}
      style={[
        styles.block,
        isAccented && styles.accented,
        response === 'unanswered' && styles.unanswered,
        lineCount === 1 && styles.singleLine,
        isNarrow && styles.narrow,
        block && [styles.spaced, getBlockFrame(block)],
      ]}
      activeStyle={styles.active}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={() => openOccurrence(occurrence)}
    >
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant={isNarrow ? 'micro' : 'caption'}
        weight={600}
        color={isAccented ? 'accent' : 'text'}
        numberOfLines={Math.max(1, hasTime ? lineCount - 1 : lineCount)}
        style={[styles.title, response === 'declined' && styles.declined]}
      >
        {event.title}
      </Text>
      {hasTime && (
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="caption"
          color="text2"
          numberOfLines={1}
          style={styles.time}
        >
          {isFullWidth && lineCount > 1 ? timeRange : formatTime(occurrence.start)}
        </Text>
      )}
      {isHovered && block && event.organiserId === userId && <View style={styles.resizeHandle} />}
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  block: {
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.fill,
  },
  accented: { backgroundColor: colors.accentSoft },
  unanswered: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.surface },
  active: { borderColor: colors.control },
  // A time that does not fit beside the title wraps out of view.
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
    rowGap: 16,
  },
  spaced: { margin: BLOCK_MARGIN },
  narrow: { paddingHorizontal: 1 },
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
  declined: { textDecorationLine: 'line-through' },
  // React Native's types list only the cursors that phones have.
  resizeHandle: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: RESIZE_MINUTES * MINUTE_HEIGHT - 2,
    cursor: 'ns-resize' as 'pointer',
  },
}));
