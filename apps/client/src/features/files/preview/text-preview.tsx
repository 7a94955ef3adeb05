import type { ReactNode } from 'react';

import { LoadingState } from '#ui/empty-state.tsx';
import { MONOSPACE_FONT } from '#ui/fonts.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import type { PreviewProps } from './types.ts';
import { useDownload } from './use-download.ts';

const MAX_PREVIEW_BYTES = 64 * 1024;

const readText = (response: Response): Promise<string> => response.text();

export function TextPreview(props: PreviewProps): ReactNode {
  const text = useDownload(props, readText, MAX_PREVIEW_BYTES);
  if (text === undefined) return <LoadingState />;

  return (
    <ScrollView tabIndex={0}>
      <Column gap={GUTTER} padding={GUTTER}>
        <Text variant="label" selectable style={{ fontFamily: MONOSPACE_FONT }}>
          {text}
        </Text>
        {props.attachment.size > MAX_PREVIEW_BYTES && <Text color="text3">{t('previewTruncated')}</Text>}
      </Column>
    </ScrollView>
  );
}
