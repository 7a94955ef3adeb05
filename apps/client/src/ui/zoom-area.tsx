import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollView } from './scroll-view.tsx';

const ZOOM_FACTOR = 2.5;
const MAX_PINCH_SCALE = 4;

/** Fills its parent, and when zoomed enlarges `children` around their centre and scrolls. iOS also pinches. */
export function ZoomArea({ isZoomed, children }: { isZoomed: boolean; children: ReactNode }): ReactNode {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const verticalScrollView = useRef<ScrollView>(null);
  const horizontalScrollView = useRef<ScrollView>(null);
  const scale = isZoomed ? ZOOM_FACTOR : 1;
  const width = Math.floor(viewport.width * scale);
  const height = Math.floor(viewport.height * scale);

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <ScrollView
        ref={verticalScrollView}
        maximumZoomScale={MAX_PINCH_SCALE}
        onContentSizeChange={() =>
          verticalScrollView.current?.scrollTo({ y: (height - viewport.height) / 2, animated: false })
        }
      >
        <ScrollView
          ref={horizontalScrollView}
          horizontal
          onContentSizeChange={() =>
            horizontalScrollView.current?.scrollTo({ x: (width - viewport.width) / 2, animated: false })
          }
        >
          <View style={{ width, height }}>{children}</View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
