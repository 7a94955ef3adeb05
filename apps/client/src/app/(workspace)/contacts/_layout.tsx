import type { ReactNode } from 'react';

import { DirectoryScreen } from '#features/contacts/directory-screen.tsx';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

export default function ContactsLayout(): ReactNode {
  return <ModuleLayout module="contacts" main={<DirectoryScreen />} />;
}
