import { APP_LINK_PATH_PREFIXES } from '@atrium/domain/engine/app-links';
import { router } from 'expo-router';
import { createContext, use } from 'react';
import { Linking } from 'react-native';

import { showToast } from './toast.tsx';
import { t } from './translations.ts';

export const ServerUrlContext = createContext('');

/** Opens a shared link to the person's own server inside the app, and any other URL outside it. */
export function useOpenUrl(): (url: string) => void {
  const serverUrl = use(ServerUrlContext);

  return (url) => {
    if (APP_LINK_PATH_PREFIXES.some((path) => url.startsWith(`${serverUrl}${path}`))) {
      router.navigate(url.slice(serverUrl.length));
    } else {
      Linking.openURL(url).catch(() => showToast({ message: t('linkFailed') }));
    }
  };
}
