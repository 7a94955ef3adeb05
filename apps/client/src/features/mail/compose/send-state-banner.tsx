import { cancelSend } from '@atrium/domain/mail/draft-commands';
import type { MailMessage } from '@atrium/domain/mail/rows';
import Send from '@lucide/icons/icons/send';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { hideToast } from '#ui/toast.tsx';

import { getDraftHref } from '../hrefs.ts';
import { t } from '../translations.ts';

export function useUndoSend(id: string): () => void {
  const dispatch = useDispatch();

  async function undoSend(): Promise<void> {
    hideToast();
    if (await dispatch(cancelSend, { id })) router.navigate(getDraftHref(id));
  }

  return () => void undoSend();
}

export function SendStateBanner({
  message: { id, sendState, sendDetail },
}: {
  message: MailMessage;
}): ReactNode {
  const undoSend = useUndoSend(id);
  if (sendState === null) return null;
  if (sendState === 'queued' || sendState === 'sending') {
    return (
      <Banner
        isInset
        tone="accent"
        icon={Send}
        title={t(sendState)}
        action={sendState === 'queued' && <Button label={t('undoSend')} onPress={undoSend} />}
      />
    );
  }

  const explanations = {
    failed: sendDetail,
    unknown: t('unknownMessage'),
    partial: t('partialMessage', { addresses: sendDetail }),
  };
  return (
    <Banner
      isInset
      tone="danger"
      icon={TriangleAlert}
      title={t(sendState)}
      message={explanations[sendState]}
    />
  );
}
