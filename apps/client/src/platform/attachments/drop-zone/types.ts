import type { ViewProps } from 'react-native';

import type { TemporaryFile } from '#ports/user-files.ts';

export interface FileDropZoneProps extends Pick<ViewProps, 'style' | 'children'> {
  /** Gets the files that are dropped on the zone or pasted inside it. Without it, the zone takes none. */
  onFiles: ((files: readonly TemporaryFile[]) => unknown) | undefined;
}
