import { useRef, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Tells whether a mouse or the keyboard focus is inside the view that gets the returned props. */
export function useIsHoveredOrFocused(): [isActive: boolean, viewProps: ViewProps] {
  const [isHovered, setIsHovered] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  return [
    isHovered || isFocused,
    {
      onPointerEnter: ({ nativeEvent }) => setIsHovered(nativeEvent.pointerType === 'mouse'),
      onPointerLeave: () => {
        setIsHovered(false);
        setIsFocused(false);
      },
      onFocus: () => {
        clearTimeout(blurTimer.current);
        setIsFocused(true);
      },
      // Deferred, or the toolbar would unmount between the blur and the focus event of its button.
      onBlur: () => (blurTimer.current = setTimeout(() => setIsFocused(false))),
    },
  ];
}
