import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import type { Opportunity } from '@atrium/domain/crm/rows';
import { listStages } from '@atrium/domain/crm/stages';
import ArrowRight from '@lucide/icons/icons/arrow-right';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { Menu } from '#ui/menu.tsx';
import { useTheme } from '#ui/theme.tsx';

import { t } from './translations.ts';

export function ChangeStageButton({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const dispatch = useDispatch();
  const appearance = useTheme().isPhone
    ? ({ variant: 'primary', isLarge: true } as const)
    : { icon: ArrowRight };

  return (
    <Menu
      label={t('changeStage')}
      items={listStages(opportunity.stageOrder).map((stage) => ({
        label: stage,
        isChecked: stage === opportunity.stage,
        onSelect: () => void dispatch(opportunityCommands.update, { id: opportunity.id, stage }),
      }))}
      renderTrigger={(trigger) => <Button {...trigger} {...appearance} label={t('changeStage')} />}
    />
  );
}
