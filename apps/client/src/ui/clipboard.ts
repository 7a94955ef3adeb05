import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast.tsx';
import { t } from './translations.ts';

/** Shows the result in a toast, and resolves to whether `text` was copied. */
export async function copyText(text: string, successMessage = t('copied')): Promise<boolean> {
  const isCopied = await setStringAsync(text);
  showToast({ message: isCopied ? successMessage : t('copyFailed') });
  return isCopied;
}
