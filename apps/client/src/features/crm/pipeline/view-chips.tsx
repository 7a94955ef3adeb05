import { listShownStages, PIPELINE_SORTS, type PipelineView } from '@atrium/domain/crm/pipeline-view';
import { listStages } from '@atrium/domain/crm/stages';
import ArrowUpDown from '@lucide/icons/icons/arrow-up-down';
import Banknote from '@lucide/icons/icons/banknote';
import Columns from '@lucide/icons/icons/columns-3';
import User from '@lucide/icons/icons/user';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { useUser } from '#platform/people/directory.ts';
import { PersonDialog } from '#platform/people/people-dialogs.tsx';
import { Chip } from '#ui/chip.tsx';
import { Menu } from '#ui/menu.tsx';
import { Row } from '#ui/stack.tsx';
import { useTheme } from '#ui/theme.tsx';

import { useFormatAmount } from '../amounts.ts';
import { useStageOrder } from '../use-stage-order.ts';
import { AmountRangeDialog } from './amount-range-dialog.tsx';
import { t } from './translations.ts';

interface ViewProps {
  view: PipelineView;
  onChange: (changes: PipelineView) => void;
}

interface ViewChipProps extends Omit<ComponentProps<typeof Chip>, 'label'> {
  name: string;
  /** `undefined` while the default applies. */
  value: string | undefined;
  defaultValue: string;
}

/** Phones have room for the name or the value only. */
function ViewChip({ name, value, defaultValue, icon, onClear, ...triggerProps }: ViewChipProps): ReactNode {
  const { isPhone } = useTheme();

  return (
    <Chip
      {...triggerProps}
      icon={isPhone ? undefined : icon}
      label={isPhone ? (value ?? name) : t('chip', { name, value: value ?? defaultValue })}
      onClear={value === undefined ? undefined : onClear}
    />
  );
}

function OwnerChip({ view: { ownerId }, onChange }: ViewProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const owner = useUser(ownerId);

  return (
    <>
      <ViewChip
        icon={User}
        name={t('owner')}
        value={owner?.name}
        defaultValue={t('anyone')}
        onPress={() => setIsPicking(true)}
        onClear={() => onChange({ ownerId: undefined })}
      />
      {isPicking && (
        <PersonDialog
          title={t('owner')}
          selectedId={ownerId}
          onSelect={(userId) => onChange({ ownerId: userId === ownerId ? undefined : userId })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function StageChip({ view, onChange }: ViewProps): ReactNode {
  const stageOrder = useStageOrder();
  const shownStages = listShownStages(stageOrder, view);
  const singleStage = shownStages.length === 1 ? shownStages[0] : undefined;
  const value = view.includesLost ? t('allStages') : singleStage;
  const showStage = (stage: string | undefined): void => onChange({ stage, includesLost: false });

  return (
    <Menu
      label={t('stage')}
      items={[
        { label: t('allButLost'), isChecked: value === undefined, onSelect: () => showStage(undefined) },
        {
          label: t('allStages'),
          isChecked: view.includesLost,
          onSelect: () => onChange({ stage: undefined, includesLost: true }),
        },
        ...listStages(stageOrder).map((stage) => ({
          label: stage,
          isChecked: stage === singleStage,
          onSelect: () => showStage(stage),
        })),
      ]}
      renderTrigger={(trigger) => (
        <ViewChip
          {...trigger}
          icon={Columns}
          name={t('stage')}
          value={value}
          defaultValue={t('allButLost')}
          onClear={() => showStage(undefined)}
        />
      )}
    />
  );
}

function describeRange(min: string | undefined, max: string | undefined): string | undefined {
  if (min && max) return t('amountRange', { min, max });
  if (min) return t('amountFrom', { min });
  return max && t('amountUpTo', { max });
}

function AmountChip({ view, onChange }: ViewProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const formatAmount = useFormatAmount();
  const { minAmount, maxAmount } = view;

  return (
    <>
      <ViewChip
        icon={Banknote}
        name={t('amount')}
        value={describeRange(minAmount && formatAmount(minAmount), maxAmount && formatAmount(maxAmount))}
        defaultValue={t('anyAmount')}
        onPress={() => setIsEditing(true)}
        onClear={() => onChange({ minAmount: undefined, maxAmount: undefined })}
      />
      {isEditing && <AmountRangeDialog range={view} onApply={onChange} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function SortChip({ view: { sort = 'manual' }, onChange }: ViewProps): ReactNode {
  return (
    <Menu
      label={t('sort')}
      items={PIPELINE_SORTS.map((option) => ({
        label: t(option),
        isChecked: option === sort,
        onSelect: () => onChange({ sort: option }),
      }))}
      renderTrigger={(trigger) => (
        <ViewChip
          {...trigger}
          icon={ArrowUpDown}
          name={t('sort')}
          value={sort === 'manual' ? undefined : t(sort)}
          defaultValue={t('manual')}
          onClear={() => onChange({ sort: 'manual' })}
        />
      )}
    />
  );
}

export function ViewChips(props: ViewProps): ReactNode {
  return (
    <>
      <OwnerChip {...props} />
      <StageChip {...props} />
      <AmountChip {...props} />
      <Row style={{ marginStart: 'auto' }}>
        <SortChip {...props} />
      </Row>
    </>
  );
}
