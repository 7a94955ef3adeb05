import { chatDomain } from '@atrium/domain/chat/module';
import { getMessagePreview } from '@atrium/domain/chat/preview';
import { conversationKind, messageKind } from '@atrium/domain/chat/rows';
import MessageCircle from '@lucide/icons/icons/message-circle';
import Users from '@lucide/icons/icons/users';

import { defineLink, type Feature } from '#platform/feature.ts';

import { ChatButton } from './chat-button.tsx';
import { getMessageHref } from './hrefs.ts';
import { getChatComponent } from './lazy.ts';
import { prefetchRecentMessages } from './prefetch-messages.ts';
import { t } from './translations.ts';
import { UnreadBadge } from './unread-badge.tsx';

export const chatFeature: Feature = {
  module: chatDomain.name,
  domain: chatDomain,
  sendsNotifications: true,
  destination: {
    label: t('chat'),
    icon: MessageCircle,
    href: '/chat',
    hotkey: 'c',
    placement: 'tab',
    Badge: UnreadBadge,
    isFullScreen: (pathname) => pathname !== '/chat',
  },
  createActions: [{ label: t('newConversation'), icon: MessageCircle, href: '/chat?create=conversation' }],
  start: prefetchRecentMessages,
  slots: { 'contact.actions': ChatButton, 'draft.targets': getChatComponent('InsertDraftButton') },
  links: [
    defineLink({
      kind: conversationKind,
      label: t('conversations'),
      icon: Users,
      getHref: ({ id }) => `/chat/${id}`,
    }),
    defineLink({
      kind: messageKind,
      label: t('messages'),
      icon: MessageCircle,
      formatTitle: (body) => getMessagePreview({ body, attachments: [] }),
      getHref: getMessageHref,
    }),
  ],
};
