import { CONTACTS } from '@atrium/domain/contacts/rows';
import type { ReactNode } from 'react';

import { getContactsComponent } from '#features/contacts/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const DirectoryScreen = getContactsComponent('DirectoryScreen');

export default function ContactsLayout(): ReactNode {
  return <ModuleLayout module={CONTACTS} main={<DirectoryScreen />} />;
}
