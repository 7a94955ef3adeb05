import Ellipsis from '@lucide/icons/icons/ellipsis';
import MessageSquareText from '@lucide/icons/icons/message-square-text';
import { type ReactNode, useRef } from 'react';
import type { View } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';

import { useOpenThread } from '../hrefs.ts';
import type { TimelineItem } from '../timeline/timeline.ts';
import { t } from '../translations.ts';
import { useMessageActions } from './message-actions.ts';
import { QuickReactions } from './reactions.tsx';

export function MessageToolbar({ item }: { item: TimelineItem }): ReactNode {
  const styles = useStyles();
  const { canWrite, isInThread, showOverlay } = useMessageActions();
  const openThread = useOpenThread(item.message.conversationId);
  const menuButton = useRef<View>(null);

  function openMenu(): void {
    menuButton.current?.measureInWindow((x, y, width, height) =>
      showOverlay({ type: 'menu', item, anchor: { x, y, width, height } }),
    );
  }

  return (
    <Row role="toolbar" style={styles.toolbar}>
      {canWrite && !item.message.deletedAt && <QuickReactions item={item} />}
      {canWrite && !isInThread && (
        <IconButton icon={MessageSquareText} label={t('replyInThread')} onPress={() => openThread(item.id)} />
      )}
      <IconButton ref={menuButton} icon={Ellipsis} label={t('messageOptions')} onPress={openMenu} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The list clips its rows, and a one-line row is lower than a button.
  toolbar: {
    position: 'absolute',
    top: 0,
    end: GUTTER,
    maxHeight: '100%',
    overflow: 'hidden',
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
}));
