import { type ReactNode, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { type GridSurfaceProps, MINUTE_HEIGHT } from './types.ts';

/** On a touch screen a drag scrolls, so only a tap on free time is reported. */
export function GridSurface({ onTap, children }: GridSurfaceProps): ReactNode {
  const width = useRef(1);

  return (
    <View style={styles.surface} onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}>
      <Pressable
        accessible={false}
        style={StyleSheet.absoluteFill}
        onPress={({ nativeEvent: { locationX, locationY } }) =>
          onTap({ widthFraction: locationX / width.current, minute: locationY / MINUTE_HEIGHT })
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, flexDirection: 'row' } });
