import { getDisplayName, parseAddress } from '@atrium/domain/mail/addresses';
import { isBeingSent } from '@atrium/domain/mail/commands';
import { listFileAttachments } from '@atrium/domain/mail/replies';
import { type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AttachmentList } from '#platform/attachments/attachment-list.tsx';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Slot } from '#platform/slot.tsx';
import { Banner } from '#ui/banner.tsx';
import { formatDate, formatRecentTime } from '#ui/format.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { useIsOwnAddress } from '../account/use-account.ts';
import { MessageBody } from '../body/message-body.tsx';
import { SendStateBanner } from '../compose/send-state-banner.tsx';
import { getDraftHref } from '../hrefs.ts';
import { t } from '../translations.ts';
import { MessageMenu } from './message-menu.tsx';
import { SenderAvatar } from './sender-avatar.tsx';

interface MessageCardProps {
  message: MailMessage;
  /** It is shown in full, as unread messages are. */
  isProminent: boolean;
  onShowSender: () => void;
}

/** Names at first, and after a press the addresses and the date. */
function Recipients({ message }: { message: MailMessage }): ReactNode {
  const isOwnAddress = useIsOwnAddress();
  const [isDetailed, setIsDetailed] = useState(false);
  const getName = (address: string): string =>
    isOwnAddress(address) ? t('youInList') : getDisplayName(address);
  const lines = (['to', 'cc', 'bcc'] as const)
    .filter((field) => message[field].length > 0)
    .map((field) =>
      t('recipients', {
        field: t(field),
        names: (isDetailed ? message[field] : message[field].map(getName)).join(', '),
      }),
    );
  const date = formatDate(message.receivedAt, { dateStyle: 'full', timeStyle: 'short' });

  return (
    <Touchable
      aria-expanded={isDetailed}
      hitSlop={{ top: 14, bottom: 14 }}
      onPress={() => setIsDetailed(!isDetailed)}
    >
      <Text variant="caption" color="text3" numberOfLines={isDetailed ? undefined : 1}>
        {isDetailed || lines.length === 0 ? [...lines, date].join('\n') : lines.join(' · ')}
      </Text>
    </Touchable>
  );
}

function ExpandedMessage({ message, onShowSender }: Omit<MessageCardProps, 'isProminent'>): ReactNode {
  const styles = useStyles();
  const { name, address } = parseAddress(message.from);
  useShownRow(mailMessageKind, message.id);

  return (
    <Column gap={16}>
      <Row gap={10} align="flex-start">
        <Touchable aria-label={t('aboutSender')} hitSlop={4} style={styles.avatar} onPress={onShowSender}>
          <SenderAvatar sender={message.from} size={36} />
        </Touchable>
        <Column isFlexible>
          <Text weight={600} selectable>
            {name || address || t('unknownSender')}
            {name !== '' && <Text variant="caption" color="text3">{`  ${address}`}</Text>}
          </Text>
          <Recipients message={message} />
        </Column>
        <Row gap={4}>
          <Text variant="caption" color="text3">
            {formatRecentTime(message.receivedAt)}
          </Text>
          {!message.isDraft && <MessageMenu message={message} />}
        </Row>
      </Row>
      <SendStateBanner message={message} />
      {message.isIncomplete && (
        <Banner
          isInset
          tone="warning"
          icon={TriangleAlert}
          title={t('incompleteTitle')}
          message={t('incompleteMessage')}
        />
      )}
      {message.hasInvitation && <Slot name="mail.invitation" messageId={message.id} />}
      <MessageBody message={message} />
      <AttachmentList attachments={listFileAttachments(message)} />
    </Column>
  );
}

export function MessageCard({ message, isProminent, onShowSender }: MessageCardProps): ReactNode {
  const styles = useStyles();
  const isOwnAddress = useIsOwnAddress();
  const [isExpanded, setIsExpanded] = useState(!message.isRead);
  const isEditable = message.isDraft && !isBeingSent(message);
  if (!isEditable && (isProminent || isExpanded || message.sendState !== null)) {
    return <ExpandedMessage message={message} onShowSender={onShowSender} />;
  }

  const senderName = isOwnAddress(message.from) ? t('you') : getDisplayName(message.from);

  return (
    <Touchable
      style={styles.collapsed}
      onPress={() => (isEditable ? router.navigate(getDraftHref(message.id)) : setIsExpanded(true))}
    >
      <SenderAvatar sender={message.from} size={20} />
      <Text
        variant="label"
        weight={600}
        color={message.isDraft ? 'warning' : 'text2'}
        numberOfLines={1}
        style={styles.name}
      >
        {message.isDraft ? t(message.sendState ?? 'draft') : senderName}
      </Text>
      <Text variant="label" color="text3" numberOfLines={1} style={styles.preview}>
        {message.preview}
      </Text>
      <Text variant="caption" color="text3">
        {formatRecentTime(message.receivedAt)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  collapsed: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADIUS.row,
  },
  avatar: { borderRadius: RADIUS.full },
  name: { maxWidth: '50%' },
  preview: { flex: 1 },
}));
