import { defineTranslations } from '@atrium/domain/engine/i18n';
import { notesDomain } from '@atrium/domain/notes/module';
import { noteBlockKind, noteKind } from '@atrium/domain/notes/rows';
import NotebookPen from '@lucide/icons/icons/notebook-pen';

import { defineLink, type Feature } from '#platform/feature.ts';

const t = defineTranslations('notesManifest', {
  notes: 'Notes',
  newNote: 'New note',
  noteText: 'Text in notes',
});

export const notesFeature: Feature = {
  module: notesDomain.name,
  domain: notesDomain,
  sendsNotifications: true,
  destination: {
    label: t('notes'),
    icon: NotebookPen,
    href: '/notes',
    hotkey: 'n',
    placement: 'more',
    isFullScreen: (pathname) => pathname !== '/notes',
  },
  createActions: [{ label: t('newNote'), icon: NotebookPen, href: '/notes/new' }],
  links: [
    defineLink({ kind: noteKind, label: t('notes'), icon: NotebookPen, getHref: ({ id }) => `/notes/${id}` }),
    defineLink({
      kind: noteBlockKind,
      label: t('noteText'),
      icon: NotebookPen,
      getHref: ({ id, noteId }) => `/notes/${noteId}?blockId=${id}`,
    }),
  ],
};
