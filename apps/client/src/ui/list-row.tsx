import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook, useTheme } from './theme.tsx';
import { GUTTER, RADIUS } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  leading?: ReactNode;
  title: string;
  preview?: string;
  previewIcon?: Glyph;
  /** Colours the title and `previewIcon`. */
  tone?: 'danger';
  time?: string;
  /** At the end of the preview line. */
  badge?: ReactNode;
  /** At the end of the row, centred. */
  trailing?: ReactNode;
  isUnread?: boolean;
  isSelected?: boolean;
  /** Draws a hairline under the text on phones. */
  hasDivider?: boolean;
}

export function ListRow({
  leading,
  title,
  preview,
  previewIcon,
  tone,
  time,
  badge,
  trailing,
  isUnread,
  isSelected,
  hasDivider,
  ...props
}: ListRowProps): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();

  return (
    <Touchable {...props} isSelected={isSelected} style={styles.row}>
      {leading}
      <View style={[styles.content, hasDivider && styles.divided]}>
        <Column isFlexible>
          <Row gap={8}>
            <Text weight={isUnread ? 600 : 500} color={tone} numberOfLines={1} style={styles.line}>
              {title}
            </Text>
            {time ? (
              <Text
                variant="caption"
                weight={isUnread && isPhone ? 600 : 400}
                color={isUnread && isPhone ? 'accent' : 'text3'}
              >
                {time}
              </Text>
            ) : null}
          </Row>
          {preview === undefined ? null : (
            <Row gap={8}>
              {previewIcon && <Icon glyph={previewIcon} size={16} color={tone ?? 'text3'} />}
              <Text variant="label" color={isUnread ? 'text' : 'text3'} numberOfLines={1} style={styles.line}>
                {preview}
              </Text>
              {badge}
            </Row>
          )}
        </Column>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: isPhone ? 12 : 10,
    marginHorizontal: isPhone ? 0 : 8,
    paddingStart: isPhone ? GUTTER : 8,
    borderRadius: isPhone ? 0 : RADIUS.row,
  },
  content: {
    flex: 1,
    minWidth: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 52,
    paddingVertical: isPhone ? 12 : 8,
    paddingEnd: isPhone ? GUTTER : 8,
  },
  divided: {
    borderBottomWidth: isPhone ? 1 : 0,
    borderColor: colors.line,
    paddingVertical: isPhone ? 14 : 8,
  },
  line: { flex: 1 },
}));
