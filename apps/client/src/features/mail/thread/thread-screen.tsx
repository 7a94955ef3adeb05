import type { ResponseMode } from '@atrium/domain/mail/replies';
import { MAIL, type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { omitCopies } from '@atrium/domain/mail/threads';
import Forward from '@lucide/icons/icons/forward';
import Reply from '@lucide/icons/icons/reply';
import ReplyAll from '@lucide/icons/icons/reply-all';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useRow } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { useHotkeys } from '#platform/hotkeys/use-hotkeys.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { StatusBanners } from '#platform/shell/status-banners.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { Button } from '#ui/button.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { startDraft } from '../hrefs.ts';
import { t } from '../translations.ts';
import { MessageCard } from './message-card.tsx';
import { SenderPane } from './sender-pane.tsx';
import { ThreadToolbar } from './thread-toolbar.tsx';
import { useThreadMessages } from './use-thread-messages.ts';

/** The rail, folders, list and sender pane then leave 480 pixels for the message. */
const MIN_WIDTH_WITH_SENDER_PANE = 1372;

function ResponseButtons({ sourceId }: { sourceId: string }): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  const createResponseHandler = (mode: ResponseMode) => (): void => startDraft({ mode, sourceId });
  useHotkeys([
    { keys: ['r'], label: t('reply'), run: createResponseHandler('reply') },
    { keys: ['a'], label: t('replyAll'), run: createResponseHandler('replyAll') },
    { keys: ['f'], label: t('forward'), run: createResponseHandler('forward') },
  ]);

  return (
    <Row gap={8} style={styles.footer}>
      <Button
        variant="primary"
        icon={Reply}
        label={t('reply')}
        style={styles.response}
        onPress={createResponseHandler('reply')}
      />
      <Button
        icon={isPhone ? undefined : ReplyAll}
        label={t('replyAll')}
        style={styles.response}
        onPress={createResponseHandler('replyAll')}
      />
      <Button
        icon={isPhone ? undefined : Forward}
        label={t('forward')}
        style={styles.response}
        onPress={createResponseHandler('forward')}
      />
    </Row>
  );
}

function ThreadView({ message }: { message: MailMessage }): ReactNode {
  const styles = useStyles();
  const { isPhone } = useTheme();
  const canWrite = useHasLevel(MAIL, 'write');
  const isWide = useWindowDimensions().width >= MIN_WIDTH_WITH_SENDER_PANE;
  const messages = useThreadMessages(message);
  // `null` once the pane has been closed.
  const [chosenSender, setChosenSender] = useState<string | null>();
  const sender = chosenSender === undefined && isWide ? message.from : chosenSender;
  const shownMessages = omitCopies(messages, message.id);
  const lastMessage = shownMessages.filter(({ isDraft }) => !isDraft).at(-1);

  return (
    <Row isFlexible align="stretch">
      <Column isFlexible>
        <ThreadToolbar
          threadId={message.threadId}
          messages={messages.filter(({ folder }) => folder === message.folder)}
        />
        {isPhone && <StatusBanners />}
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant={isPhone ? 'title' : 'display'} role="heading" selectable>
            {message.subject || t('noSubject')}
          </Text>
          {shownMessages.map((entry) => (
            <MessageCard
              key={entry.id}
              message={entry}
              isProminent={entry.id === message.id || entry === lastMessage}
              onShowSender={() => setChosenSender(entry.from)}
            />
          ))}
        </ScrollView>
        {canWrite && lastMessage && <ResponseButtons sourceId={lastMessage.id} />}
      </Column>
      {sender ? <SenderPane sender={sender} isDocked={isWide} onClose={() => setChosenSender(null)} /> : null}
    </Row>
  );
}

export function ThreadScreen(): ReactNode {
  const { messageId } = useLocalSearchParams<{ messageId: string }>();
  const result = useRow(mailMessageKind, messageId);
  if (result.row) return <ThreadView key={messageId} message={result.row} />;

  return (
    <Screen title={t('mail')} parentHref="/mail">
      <MissingRow result={result} />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, isPhone }) => ({
  content: { gap: 20, padding: isPhone ? GUTTER : 24 },
  footer: {
    flexWrap: 'wrap',
    paddingVertical: isPhone ? 8 : 16,
    paddingHorizontal: isPhone ? GUTTER : 24,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  response: isPhone ? { flexGrow: 1, paddingHorizontal: 8 } : {},
}));
