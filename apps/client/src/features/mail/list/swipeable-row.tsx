import { type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, Platform, StyleSheet, View } from 'react-native';

import { Icon } from '#ui/icon.tsx';
import { Row } from '#ui/stack.tsx';
import { createStyleHook } from '#ui/theme.tsx';

import { ROLE_ICONS } from '../folders.ts';

const START_DISTANCE = 12;
const ACTION_DISTANCE = 96;
const MAX_OFFSET = 140;

interface SwipeableRowProps {
  isEnabled: boolean;
  onSwipe: (role: 'archive' | 'trash') => void;
  children: ReactNode;
}

/** A swipe to the right archives, and one to the left deletes. */
export function SwipeableRow({ isEnabled, onSwipe, children }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const originRef = useRef({ x: 0, y: 0 });
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const getDistance = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageX - originRef.current.x;

  function recordOrigin({ nativeEvent }: GestureResponderEvent): boolean {
    originRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isHorizontalDrag(event: GestureResponderEvent): boolean {
    const verticalDistance = Math.abs(event.nativeEvent.pageY - originRef.current.y);
    return isEnabled && Math.abs(getDistance(event)) > Math.max(START_DISTANCE, 2 * verticalDistance);
  }

  /** Returning `true` keeps Android's scroll view from taking the gesture. */
  function startSwipe(): boolean {
    setIsSwiping(true);
    return true;
  }

  function resetOffset(): void {
    Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(() =>
      setIsSwiping(false),
    );
  }

  function finishSwipe(event: GestureResponderEvent): void {
    const distance = getDistance(event);
    if (Math.abs(distance) >= ACTION_DISTANCE) onSwipe(distance > 0 ? 'archive' : 'trash');
    resetOffset();
  }

  return (
    <View
      onStartShouldSetResponderCapture={recordOrigin}
      onMoveShouldSetResponderCapture={isHorizontalDrag}
      onResponderGrant={startSwipe}
      onResponderMove={(event) =>
        offset.setValue(Math.max(-MAX_OFFSET, Math.min(getDistance(event), MAX_OFFSET)))
      }
      onResponderTerminationRequest={() => false}
      onResponderRelease={finishSwipe}
      onResponderTerminate={resetOffset}
    >
      {isSwiping && (
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          <Row isFlexible padding={24} style={styles.archive}>
            <Icon glyph={ROLE_ICONS.archive} color="accent" />
          </Row>
          <Row isFlexible padding={24} justify="flex-end" style={styles.trash}>
            <Icon glyph={ROLE_ICONS.trash} color="danger" />
          </Row>
        </Row>
      )}
      <Animated.View style={[styles.content, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
      {/* It takes the pointer's release, which a browser would otherwise report as a click on the row. */}
      {isSwiping && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { backgroundColor: colors.surface, userSelect: 'none' },
  archive: { backgroundColor: colors.accentSoft },
  trash: { backgroundColor: colors.dangerSoft },
}));
