import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/button.tsx';

import { t } from './translations.ts';

export function RemoveButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return <IconButton icon={X} label={t('remove', { name })} onPress={onPress} />;
}
