import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';

import { useOpenUrl } from '#ui/open-url.ts';

import { t } from '../translations.ts';
import type { HtmlFrameProps } from './types.ts';

/** The document's policy forbids its own scripts, and does not apply to an injected one. */
const REPORT_HEIGHT_SCRIPT = `
  new ResizeObserver(() => {
    window.ReactNativeWebView.postMessage(String(document.documentElement.offsetHeight));
  }).observe(document.documentElement);
  true;`;

export function HtmlFrame({ document, serverUrl }: HtmlFrameProps): ReactNode {
  const [height, setHeight] = useState(24);
  const openUrl = useOpenUrl();
  // The server lets only its own origin embed attachments.
  const baseUrl = `${serverUrl}/`;

  function openLink(url: string): void {
    if (/^(https?|mailto|tel):/i.test(url)) openUrl(url);
  }

  return (
    <View style={{ height }}>
      <WebView
        accessibilityLabel={t('mailBody')}
        source={{ html: document, baseUrl }}
        originWhitelist={['*']}
        injectedJavaScript={REPORT_HEIGHT_SCRIPT}
        bounces={false}
        allowsLinkPreview={false}
        onMessage={({ nativeEvent }) => setHeight(Number(nativeEvent.data))}
        // Links have `target="_blank"` and arrive in `onOpenWindow`. The view itself never navigates.
        onShouldStartLoadWithRequest={({ url, navigationType }) => {
          const isInitialLoad = navigationType !== 'click' && (url === baseUrl || url === 'about:blank');
          if (!isInitialLoad) openLink(url);
          return isInitialLoad;
        }}
        onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
      />
    </View>
  );
}
