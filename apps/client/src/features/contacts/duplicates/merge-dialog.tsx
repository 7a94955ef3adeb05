import { canDeleteParty } from '@atrium/domain/contacts/commands';
import { listDroppedValues } from '@atrium/domain/contacts/merge';
import type { Company, Contact } from '@atrium/domain/contacts/rows';
import { toggleValue } from '@atrium/domain/engine/collections';
import { createRowReader } from '@atrium/domain/engine/row-reader';
import Lock from '@lucide/icons/icons/lock';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { type ReactNode, useState } from 'react';

import { useClientState, useDispatch } from '#platform/data/client.ts';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { CheckMark } from '#ui/checkbox.tsx';
import { Dialog } from '#ui/dialog.tsx';
import { joinDetails } from '#ui/format.ts';
import { ListRow } from '#ui/list-row.tsx';
import { Section } from '#ui/section.tsx';
import { SelectField } from '#ui/select-field.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { showToast } from '#ui/toast.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { PartyAddresses } from '../party/party-sections.tsx';
import type { PartyType } from '../party/party-types.ts';
import { t } from '../translations.ts';

type PartyRow = Contact | Company;

function MergePreview({
  merged,
  duplicates,
}: {
  merged: PartyRow;
  duplicates: readonly PartyRow[];
}): ReactNode {
  const droppedValues = useClientState(({ replica }) =>
    joinDetails(listDroppedValues(createRowReader(replica.store), merged, duplicates)),
  );

  return (
    <>
      <Banner
        isInset
        tone="warning"
        icon={TriangleAlert}
        title={t('mergeWarning')}
        message={droppedValues === '' ? undefined : t('droppedValues', { values: droppedValues })}
      />
      <Text variant="label" weight={600}>
        {t('mergeResult', { name: merged.name })}
      </Text>
      <Column>
        <PartyAddresses party={merged} />
      </Column>
    </>
  );
}

interface MergeDialogProps {
  type: PartyType;
  parties: readonly PartyRow[];
  onMerged?: (target: PartyRow) => void;
  onClose: () => void;
}

export function MergeDialog({ type, parties, onMerged, onClose }: MergeDialogProps): ReactNode {
  const dispatch = useDispatch();
  const viewer = useClientState(({ replica }) => replica.viewer);
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const [targetId, setTargetId] = useState<string>();

  const isProtected = (party: PartyRow): boolean => !canDeleteParty(viewer, party);
  const included = parties.filter((party) => !excludedIds.includes(party.id));
  const target = included.find((party) => party.id === targetId) ?? included.find(isProtected) ?? included[0];
  const duplicates = included.filter((party) => party !== target);
  const protectedDuplicate = duplicates.find(isProtected);

  async function mergeParties(): Promise<void> {
    const duplicateIds = duplicates.map((party) => party.id);
    if (!target || !(await dispatch(type.mergeCommand, { id: target.id, duplicateIds }))) return;

    showToast({ message: t('merged', { name: target.name }) });
    onClose();
    onMerged?.(target);
  }

  return (
    <Dialog
      title={t('mergeTitle')}
      layout="rows"
      onClose={onClose}
      footer={
        <>
          <Button label={t('cancel')} onPress={onClose} />
          <Button
            variant="primary"
            label={t('merge')}
            isDisabled={duplicates.length === 0 || protectedDuplicate !== undefined}
            onPress={() => void mergeParties()}
          />
        </>
      }
    >
      {parties.map((party) => (
        <ListRow
          key={party.id}
          role="checkbox"
          aria-checked={included.includes(party)}
          leading={<CheckMark isChecked={included.includes(party)} />}
          title={party.name}
          preview={joinDetails([party.email, party.phone]) || undefined}
          onPress={() => setExcludedIds(toggleValue(excludedIds, party.id))}
        />
      ))}
      <Section>
        <SelectField
          label={t('keep')}
          options={included.map((party) => ({
            value: party.id,
            label: joinDetails([party.name, party.email, party.phone]),
          }))}
          value={target?.id}
          onChange={setTargetId}
        />
      </Section>
      {target && duplicates.length > 0 && (
        <Column gap={12} padding={GUTTER}>
          {protectedDuplicate ? (
            <Banner
              isInset
              tone="danger"
              icon={Lock}
              title={t('mergeRefusedTitle', { name: protectedDuplicate.name })}
              message={t('mergeRefusedMessage')}
            />
          ) : (
            <MergePreview merged={type.mergeRows(target, duplicates)} duplicates={duplicates} />
          )}
        </Column>
      )}
    </Dialog>
  );
}
