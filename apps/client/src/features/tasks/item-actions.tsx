import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';
import SquareCheck from '@lucide/icons/icons/square-check';
import type { ReactNode } from 'react';

import { ConvertItemAction } from '#platform/links/convert-item-action.tsx';
import type { SlotProps } from '#platform/slot-props.ts';

import { t } from './translations.ts';

export function ItemActions(props: SlotProps['item.actions']): ReactNode {
  return (
    <ConvertItemAction
      {...props}
      label={t('makeTask')}
      icon={SquareCheck}
      kind={taskKind}
      command={taskCommands.create}
      buildInput={(fields) => fields}
    />
  );
}
