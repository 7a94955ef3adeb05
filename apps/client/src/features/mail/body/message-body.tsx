import { hasRemoteImages, listInlineImageIds } from '@atrium/domain/mail/html-images';
import type { MailMessage } from '@atrium/domain/mail/rows';
import ImageOff from '@lucide/icons/icons/image-off';
import { type ReactNode, useEffect, useState } from 'react';

import { getDownloadUrl } from '#platform/attachments/download-urls.ts';
import { useClient, useIsOffline } from '#platform/data/client.ts';
import { showError } from '#platform/errors.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { useOpenUrl } from '#ui/open-url.ts';
import { Text } from '#ui/text.tsx';
import { useTheme } from '#ui/theme.tsx';

import { t } from '../translations.ts';
import { HtmlFrame } from './frame';
import { buildMailDocument } from './mail-document.ts';

/** With its one group, `split` yields the URLs at the odd indexes. */
const WEB_URL = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]])/;

function PlainBody({ text }: { text: string }): ReactNode {
  const openUrl = useOpenUrl();

  return (
    <Text selectable>
      {text.split(WEB_URL).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} role="link" color="accent" onPress={() => openUrl(part)}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

function useInlineImageUrls(html: string): Record<string, string> {
  const { api } = useClient();
  const isOffline = useIsOffline();
  const [urls, setUrls] = useState<Record<string, string>>({});

  useEffect(() => {
    if (isOffline) return;

    const entries = listInlineImageIds(html).map(async (id) => [id, await getDownloadUrl(api, id)] as const);
    Promise.all(entries).then((resolvedEntries) => setUrls(Object.fromEntries(resolvedEntries)), showError);
  }, [api, html, isOffline]);

  return urls;
}

function HtmlBody({ html }: { html: string }): ReactNode {
  const { colors, getTextStyle } = useTheme();
  const { serverUrl } = useClient().api;
  const inlineImageUrls = useInlineImageUrls(html);
  const [showsRemoteImages, setShowsRemoteImages] = useState(false);
  const { fontSize } = getTextStyle('body');

  return (
    <>
      {!showsRemoteImages && hasRemoteImages(html) && (
        <Banner
          isInset
          tone="accent"
          icon={ImageOff}
          title={t('imagesBlocked')}
          action={<Button label={t('showImages')} onPress={() => setShowsRemoteImages(true)} />}
        />
      )}
      <HtmlFrame
        serverUrl={serverUrl}
        document={buildMailDocument({
          html,
          colors,
          fontSize,
          serverUrl,
          inlineImageUrls,
          showsRemoteImages,
        })}
      />
    </>
  );
}

export function MessageBody({
  message: { html, text },
}: {
  message: Pick<MailMessage, 'html' | 'text'>;
}): ReactNode {
  return html ? <HtmlBody html={html} /> : <PlainBody text={text} />;
}
