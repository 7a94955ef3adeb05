import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PictureProps } from './types.ts';

export function Picture({ source, fit }: PictureProps): ReactNode {
  return (
    <Image
      source={source}
      recyclingKey={source.cacheKey}
      cachePolicy="memory-disk"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
