import { type ClipboardEvent, type DragEvent, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { describeBrowserFiles } from '../describe-browser-files.ts';
import { t } from '../translations.ts';
import type { FileDropZoneProps } from './types.ts';

/** A `View` forwards neither drag nor paste events, so an element without a box of its own receives them. */
const DISPLAY_CONTENTS_STYLE = { display: 'contents' } as const;

export function FileDropZone({ onFiles, style, children }: FileDropZoneProps): ReactNode {
  const styles = useStyles();
  const [isDraggedOver, setIsDraggedOver] = useState(false);

  function acceptFiles(event: ClipboardEvent | DragEvent, files: FileList): void {
    if (!onFiles || files.length === 0) return;

    event.preventDefault();
    event.stopPropagation();
    void describeBrowserFiles(files).then(onFiles);
  }

  function handlePaste(event: ClipboardEvent): void {
    const { types, files } = event.clipboardData;
    // Office programs put a picture of the copied text beside the text itself.
    const isRichText = types.includes('text/html') && types.includes('text/plain');
    if (!isRichText) acceptFiles(event, files);
  }

  function handleDragOver(event: DragEvent): void {
    if (!onFiles || !event.dataTransfer.types.includes('Files')) return;

    event.preventDefault();
    event.stopPropagation();
    setIsDraggedOver(true);
  }

  function handleDragLeave({ currentTarget, relatedTarget }: DragEvent): void {
    if (!currentTarget.contains(relatedTarget as Node | null)) setIsDraggedOver(false);
  }

  function handleDrop(event: DragEvent): void {
    setIsDraggedOver(false);
    acceptFiles(event, event.dataTransfer.files);
  }

  return (
    <div
      style={DISPLAY_CONTENTS_STYLE}
      onPaste={handlePaste}
      onDragOver={handleDragOver}
      onDragLeave={handleDragLeave}
      onDrop={handleDrop}
    >
      <View style={style}>
        {children}
        {isDraggedOver && (
          <View style={styles.target}>
            <Text weight={600} color="accent">
              {t('dropFiles')}
            </Text>
          </View>
        )}
      </View>
    </div>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: {
    position: 'absolute',
    inset: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    opacity: 0.95,
    pointerEvents: 'none',
  },
}));
