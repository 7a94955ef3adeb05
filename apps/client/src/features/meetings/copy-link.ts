import { setStringAsync } from 'expo-clipboard';

import { showError } from '#platform/errors.ts';
import { showToast } from '#ui/toast.tsx';

import { t } from './translations.ts';

export function copyLink(url: string): void {
  setStringAsync(url).then(() => showToast({ message: t('linkCopied') }), showError);
}
