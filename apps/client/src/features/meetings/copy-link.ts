import { copyText } from '#ui/clipboard.ts';

import { t } from './translations.ts';

export function copyLink(url: string): void {
  void copyText(url, t('linkCopied'));
}
