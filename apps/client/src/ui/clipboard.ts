import { setStringAsync } from 'expo-clipboard';

import { showToast } from './toast.tsx';
import { t } from './translations.ts';

/** Tells the person whether it worked, and resolves to the same. */
export async function copyText(text: string): Promise<boolean> {
  const isCopied = await setStringAsync(text);
  showToast({ message: t(isCopied ? 'copied' : 'copyFailed') });
  return isCopied;
}
