import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

import { COLORS } from './tokens.ts';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={8} fill={COLORS.light.accent} />
      <Path
        d="M10 23v-8a6 6 0 0 1 12 0v8"
        fill="none"
        stroke={COLORS.light.onSolid}
        strokeWidth={2.6}
        strokeLinecap="round"
      />
    </Svg>
  );
}
