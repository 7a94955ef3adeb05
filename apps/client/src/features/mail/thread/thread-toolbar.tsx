import { MAIL, type MailSummary } from '@atrium/domain/mail/rows';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useHasLevel } from '#platform/data/viewer.ts';
import { returnTo, useBackToParent } from '#platform/shell/screen.tsx';
import { IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { t as translateUi } from '#ui/translations.ts';

import { ActionButtons } from '../actions/action-buttons.tsx';
import { getMessageHref } from '../hrefs.ts';
import { type Thread, useMailView } from '../mail-view.ts';
import { t } from '../translations.ts';

/** Without a thread, it shows only the list. */
function showThread(thread?: Thread): void {
  if (thread) router.replace(getMessageHref(thread.latest));
  else returnTo('/mail');
}

export function ThreadToolbar({
  threadId,
  messages,
}: {
  threadId: string;
  messages: readonly MailSummary[];
}): ReactNode {
  const styles = useStyles();
  const { isPhone, layout } = useTheme();
  const canWrite = useHasLevel(MAIL, 'write');
  const { threads, result } = useMailView();
  const index = threads.findIndex(({ id }) => id === threadId);
  const hasPosition = !isPhone && index >= 0;
  const [newer, older] = hasPosition ? [threads[index - 1], threads[index + 1]] : [];
  useBackToParent(showThread);

  return (
    <Row gap={4} style={styles.toolbar}>
      {isPhone && <IconButton icon={ChevronLeft} label={translateUi('back')} onPress={() => showThread()} />}
      <Row isFlexible gap={isPhone ? 0 : 4} justify={isPhone ? 'flex-end' : 'flex-start'}>
        {canWrite && (
          <ActionButtons
            messages={messages}
            onRemoved={() => showThread(older)}
            onMarkedUnread={() => showThread()}
          />
        )}
      </Row>
      {hasPosition && layout === 'desktop' && (
        <>
          <Text variant="caption" color="text3">
            {t('position', {
              number: index + 1,
              total: result.hasMore ? `${threads.length}+` : threads.length,
            })}
          </Text>
          <IconButton
            icon={ChevronUp}
            label={t('newer')}
            isDisabled={!newer}
            onPress={() => showThread(newer)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('older')}
            isDisabled={!older}
            onPress={() => showThread(older)}
          />
        </>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  toolbar: {
    minHeight: isPhone ? 52 : 56,
    paddingHorizontal: isPhone ? 2 : 14,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
