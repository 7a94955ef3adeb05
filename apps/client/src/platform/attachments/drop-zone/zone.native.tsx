import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FileDropZoneProps } from './types.ts';

/** React Native reports no dropped or pasted files, so phones attach through the pickers. */
export function FileDropZone({ style, children }: FileDropZoneProps): ReactNode {
  return <View style={style}>{children}</View>;
}
