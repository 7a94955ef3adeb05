import { Button } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import { Check, Copy } from 'lucide-react';
import type { ReactNode } from 'react';

import { t } from './translations.ts';

export function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { copy, copied, error } = useClipboard();
  // Browsers offer the clipboard only over HTTPS and on localhost.
  const idleLabel = error ? t('copyFailed') : label;

  return (
    <Button
      variant="default"
      leftSection={copied ? <Check size={16} /> : <Copy size={16} />}
      onClick={() => copy(text)}
    >
      {copied ? t('copied') : idleLabel}
    </Button>
  );
}
