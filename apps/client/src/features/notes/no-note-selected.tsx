import NotebookPen from '@lucide/icons/icons/notebook-pen';
import type { ReactNode } from 'react';

import { EmptyState } from '#ui/empty-state.tsx';

import { t } from './translations.ts';

export function NoNoteSelected(): ReactNode {
  return <EmptyState icon={NotebookPen} title={t('noSelectionTitle')} message={t('noSelectionMessage')} />;
}
