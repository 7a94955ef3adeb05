import { type Ticket, ticketKind } from '@atrium/domain/crm/ticket-rows';
import Lock from '@lucide/icons/icons/lock';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { FileDropZone } from '#platform/attachments/file-drop-zone.ts';
import { useAttachmentDraft } from '#platform/attachments/use-attachment-draft.ts';
import { useShownRow } from '#platform/presence/use-shown-row.ts';
import { Slot } from '#platform/slot.tsx';
import { Banner } from '#ui/banner.tsx';
import { KeyboardAvoidingArea } from '#ui/keyboard.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Section } from '#ui/section.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { PANE_WIDTH } from '#ui/tokens.ts';

import { CommentComposer } from './comment-composer.tsx';
import { CommentList } from './comment-list.tsx';
import { TicketProperties } from './ticket-properties.tsx';
import { t } from './translations.ts';

/** The properties have a pane of their own on desktops, and come before the comments elsewhere. */
export function TicketRecord({ ticket, canEdit }: { ticket: Ticket; canEdit: boolean }): ReactNode {
  const isDesktop = useTheme().layout === 'desktop';
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const draft = useAttachmentDraft(`ticket/${ticket.id}`);
  useShownRow(ticketKind, ticket.id);
  const properties = <TicketProperties ticket={ticket} canEdit={canEdit} />;

  function scrollToNewComment(): void {
    // The comment has its layout one frame after it is queued.
    requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
  }

  return (
    <FileDropZone style={styles.panes} onFiles={canEdit ? draft.addFiles : undefined}>
      <KeyboardAvoidingArea style={styles.conversation}>
        <ScrollView ref={scrollViewRef}>
          <Section>
            <Text variant="title" role="heading" aria-level={2} selectable>
              {ticket.subject}
            </Text>
            {ticket.description !== '' && <Text selectable>{ticket.description}</Text>}
            <Slot name="message.cards" body={ticket.description} />
          </Section>
          {!isDesktop && properties}
          <CommentList ticketId={ticket.id} />
        </ScrollView>
        {canEdit ? (
          <CommentComposer ticketId={ticket.id} draft={draft} onSent={scrollToNewComment} />
        ) : (
          <Banner tone="accent" icon={Lock} title={t('readOnly')} />
        )}
      </KeyboardAvoidingArea>
      {isDesktop && (
        <View style={styles.properties}>
          <ScrollView>{properties}</ScrollView>
        </View>
      )}
    </FileDropZone>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  conversation: { flex: 1, minWidth: 0 },
  properties: { width: PANE_WIDTH.detail, borderStartWidth: 1, borderColor: colors.line },
}));
