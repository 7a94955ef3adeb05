import { getDisplayName } from '@atrium/domain/mail/addresses';
import type { MailSummary } from '@atrium/domain/mail/rows';
import Paperclip from '@lucide/icons/icons/paperclip';
import Star from '@lucide/icons/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckMark } from '#ui/checkbox.tsx';
import { formatRecentTime } from '#ui/format.ts';
import { Icon } from '#ui/icon.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';
import { Touchable, type TouchableProps } from '#ui/touchable.tsx';

import { useIsOwnAddress } from '../account/use-account.ts';
import type { Thread } from '../mail-view.ts';
import { t } from '../translations.ts';

interface ThreadRowProps extends Pick<TouchableProps, 'onPress' | 'onLongPress'> {
  thread: Thread;
  isOpen: boolean;
  /** `undefined` unless threads are being selected. */
  isChecked: boolean | undefined;
}

function describeCounterpart({ from, to }: MailSummary, isOwn: boolean): string {
  if (!isOwn) return getDisplayName(from) || t('unknownSender');
  return to.length > 0
    ? t('recipients', { field: t('to'), names: to.map(getDisplayName).join(', ') })
    : t('noRecipient');
}

export function ThreadRow({
  thread: { latest, messages },
  isOpen,
  isChecked,
  ...pressProps
}: ThreadRowProps): ReactNode {
  const styles = useStyles();
  const isOwnAddress = useIsOwnAddress();
  const isUnread = messages.some(({ isRead }) => !isRead);
  const isSelecting = isChecked !== undefined;

  return (
    <Touchable
      {...pressProps}
      role={isSelecting ? 'checkbox' : 'link'}
      aria-checked={isChecked}
      aria-current={isOpen}
      isSelected={isChecked ?? isOpen}
      style={styles.row}
    >
      {isUnread && <View role="img" aria-label={t('unread')} style={styles.dot} />}
      {isSelecting && <CheckMark isChecked={isChecked} />}
      <Column isFlexible gap={1}>
        <Row gap={6}>
          <Row isFlexible gap={6}>
            <Text
              weight={isUnread ? 600 : 500}
              color={isUnread || isOpen ? 'text' : 'text2'}
              numberOfLines={1}
              style={styles.name}
            >
              {describeCounterpart(latest, isOwnAddress(latest.from))}
            </Text>
            {messages.length > 1 && (
              <Text variant="caption" color="text3">
                {messages.length}
              </Text>
            )}
          </Row>
          {messages.some(({ isStarred }) => isStarred) && (
            <View role="img" aria-label={t('starred')}>
              <Icon glyph={Star} size={12} color="accent" />
            </View>
          )}
          {messages.some(({ hasAttachments }) => hasAttachments) && (
            <View role="img" aria-label={t('hasAttachments')}>
              <Icon glyph={Paperclip} size={12} color="text3" />
            </View>
          )}
          <Text variant="caption" color={isUnread ? 'accent' : 'text3'}>
            {formatRecentTime(latest.receivedAt)}
          </Text>
        </Row>
        <Text
          variant="label"
          weight={isUnread ? 600 : 400}
          color={isUnread || isOpen ? 'text' : 'text2'}
          numberOfLines={1}
        >
          {latest.subject || t('noSubject')}
        </Text>
        <Text variant="label" color={latest.sendState ? 'warning' : 'text3'} numberOfLines={1}>
          {latest.sendState ? t(latest.sendState) : latest.preview}
        </Text>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingStart: 24,
    paddingEnd: GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  dot: {
    position: 'absolute',
    top: 18,
    start: 9,
    width: 6,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  name: { flexShrink: 1 },
}));
