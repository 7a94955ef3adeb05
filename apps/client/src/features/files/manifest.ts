import { defineTranslations } from '@atrium/domain/engine/i18n';
import { filesDomain } from '@atrium/domain/files/module';
import { fileKind } from '@atrium/domain/files/rows';
import Folder from '@lucide/icons/icons/folder';

import { defineLink, type Feature } from '#platform/feature.ts';

import { AttachFromFiles, SaveToFilesButton } from './attachment-actions.tsx';

const t = defineTranslations('filesManifest', { files: 'Files' });

export const filesFeature: Feature = {
  module: filesDomain.name,
  domain: filesDomain,
  sendsNotifications: true,
  destination: { label: t('files'), icon: Folder, href: '/files', hotkey: 'f', placement: 'more' },
  slots: { 'attachment.actions': SaveToFilesButton, 'attachment.sources': AttachFromFiles },
  links: [
    defineLink({ kind: fileKind, label: t('files'), icon: Folder, getHref: ({ id }) => `/files/${id}` }),
  ],
};
