import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon.tsx';
import { Picture, type PictureSource } from './picture.ts';
import { Text } from './text.tsx';
import { getSharedStyle, useTheme } from './theme.tsx';
import { RADIUS } from './tokens.ts';

const AVATAR_COLORS = ['avatar1', 'avatar2', 'avatar3', 'avatar4', 'avatar5'] as const;

function getInitials(name: string, maxCount: number): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;

  return outerWords
    .slice(0, maxCount)
    .map((word = '') => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

function useDefaultSize(): number {
  return useTheme().isPhone ? 44 : 36;
}

interface AvatarProps {
  /** Decides the colour, which stays the same for one person everywhere. */
  id: string;
  name: string;
  size?: number;
  /** Covers the initials once it has loaded. */
  photo?: PictureSource | undefined;
  /** Drawn over the avatar, as a presence mark is. */
  children?: ReactNode;
}

export function Avatar({ id, name, size, photo, children }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const defaultSize = useDefaultSize();
  const diameter = size ?? defaultSize;
  const characterSum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = colors[AVATAR_COLORS[characterSum % AVATAR_COLORS.length] ?? 'avatar1'];
  const fontSize = Math.max(11, Math.round(diameter * 0.36));
  const circleStyle = getSharedStyle(`avatar ${diameter} ${backgroundColor}`, () => ({
    width: diameter,
    height: diameter,
    borderRadius: RADIUS.full,
    backgroundColor,
  }));
  const initialsStyle = getSharedStyle(`initials ${fontSize}`, () => ({
    fontSize,
    lineHeight: fontSize + 4,
  }));

  return (
    <View style={[styles.centered, circleStyle]}>
      <Text aria-hidden weight={600} allowFontScaling={false} style={initialsStyle}>
        {getInitials(name, diameter < 28 ? 1 : 2)}
      </Text>
      {photo && (
        <View style={[StyleSheet.absoluteFill, styles.photo]}>
          <Picture source={photo} fit="cover" />
        </View>
      )}
      {children}
    </View>
  );
}

/** Replaces an avatar for a group or any other row that is not a person. */
export function IconTile({
  glyph,
  size,
  isSelected,
}: {
  glyph: Glyph;
  size?: number;
  isSelected?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const defaultSize = useDefaultSize();
  const side = size ?? defaultSize;
  const backgroundColor = isSelected ? colors.raised : colors.fill;

  return (
    <View
      style={[
        styles.centered,
        { width: side, height: side, borderRadius: side > 36 ? RADIUS.card : RADIUS.row, backgroundColor },
      ]}
    >
      <Icon glyph={glyph} size={side > 36 ? 20 : 16} color={isSelected ? 'accent' : 'text2'} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  photo: { borderRadius: RADIUS.full, overflow: 'hidden' },
});
