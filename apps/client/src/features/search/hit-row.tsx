import { findWordMatches } from '@atrium/domain/search/highlights';
import { type ComponentProps, Fragment, type ReactNode } from 'react';

import { useLinkTitle } from '#platform/links/use-link-title.ts';
import { IconTile } from '#ui/avatar.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable, type TouchableProps } from '#ui/touchable.tsx';

import type { PaletteRow } from './palette-rows.ts';

type HighlightedTextProps = ComponentProps<typeof Text> & { text: string; words: readonly string[] };

function HighlightedText({ text, words, ...textProps }: HighlightedTextProps): ReactNode {
  const matches = findWordMatches(text, words);

  return (
    <Text numberOfLines={2} {...textProps}>
      {matches.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(matches[index - 1]?.end, start)}
          <Text variant={textProps.variant} weight={600} color="accent">
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(matches.at(-1)?.end)}
    </Text>
  );
}

interface HitRowProps extends Pick<TouchableProps, 'onPress' | 'onLayout'> {
  row: Omit<PaletteRow, 'href'>;
  words?: readonly string[];
  isSelected?: boolean;
}

export function HitRow({ row, words = [], isSelected, ...props }: HitRowProps): ReactNode {
  const { icon, snippet, context, at, target } = row;
  const styles = useStyles();
  const title = useLinkTitle(row.title, target);
  const isContextInTitle = target?.hasNumberInTitle && title.endsWith(` ${context}`);

  return (
    <Touchable {...props} role="link" isSelected={isSelected} style={styles.row}>
      <IconTile glyph={icon} size={32} isSelected={isSelected} />
      <Column isFlexible justify="center" style={styles.content}>
        <Row gap={8} align="baseline">
          <HighlightedText text={title} words={words} weight={500} style={styles.title} />
          {at ? (
            <Text variant="caption" color="text3">
              {formatRecentTime(at)}
            </Text>
          ) : null}
        </Row>
        {snippet ? <HighlightedText text={snippet} words={words} variant="label" color="text2" /> : null}
        {context && !isContextInTitle ? (
          <Text variant="caption" color="text3" numberOfLines={1}>
            {context}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: isPhone ? 8 : 6,
    borderRadius: RADIUS.row,
  },
  content: { minHeight: 32 },
  title: { flex: 1, minWidth: 0 },
}));
