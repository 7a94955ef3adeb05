import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import Merge from '@lucide/icons/icons/merge';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ImportExportMenu } from '#platform/imports/import-export-menu.tsx';

import { t } from '../translations.ts';
import type { DirectoryFilter } from './use-directory.ts';

const CONTACT_MENU = {
  kind: contactKind,
  importLabel: t('importContacts'),
  exportLabel: t('exportContacts'),
  formatsHint: t('contactFormats'),
};

const COMPANY_MENU = {
  kind: companyKind,
  importLabel: t('importCompanies'),
  exportLabel: t('exportCompanies'),
  formatsHint: t('companyFormats'),
};

const DUPLICATES_ITEM = {
  label: t('findDuplicates'),
  icon: Merge,
  onSelect: (): void => router.navigate('/contacts/duplicates'),
};

export function DirectoryMenu({
  view,
  canWrite,
}: {
  view: DirectoryFilter['view'];
  canWrite: boolean;
}): ReactNode {
  const menu = view === 'companies' ? COMPANY_MENU : CONTACT_MENU;
  return <ImportExportMenu {...menu} items={canWrite ? [DUPLICATES_ITEM] : []} />;
}
