import FileText from '@lucide/icons/icons/file-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from './avatar.tsx';
import { Picture, type PictureSource } from './picture.ts';
import { Column, Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';

interface FileCardProps {
  name: string;
  detail: string;
  thumbnail?: PictureSource | undefined;
  /** An icon button, such as Download or Remove. */
  action?: ReactNode;
}

export function FileCard({ name, detail, thumbnail, action }: FileCardProps): ReactNode {
  const styles = useStyles();

  return (
    <Row gap={10} style={styles.card}>
      <View style={styles.tile}>
        <IconTile glyph={FileText} size={36} />
        {thumbnail && <Picture source={thumbnail} fit="cover" />}
      </View>
      <Column isFlexible>
        <Text variant="label" weight={500} numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="caption" color="text3" numberOfLines={1}>
          {detail}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    minHeight: 52,
    paddingLeft: 8,
    paddingRight: 4,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  tile: { borderRadius: RADIUS.row, overflow: 'hidden' },
}));
