import { findDuplicateCompanies, findDuplicateContacts } from '@atrium/domain/contacts/duplicates';
import { MAX_DUPLICATE_COUNT } from '@atrium/domain/contacts/merge-commands';
import { type Company, companyKind, type Contact, contactKind, CONTACTS } from '@atrium/domain/contacts/rows';
import CircleCheck from '@lucide/icons/icons/circle-check';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalValue } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult } from '#platform/shell/unavailable.tsx';
import { Button } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Row } from '#ui/stack.tsx';
import { showToast } from '#ui/toast.tsx';

import { ExpandableItems } from '../expandable-items.tsx';
import { companyType, contactType, type PartyType } from '../party/party-types.ts';
import { RelatedSection } from '../related-section.tsx';
import { t } from '../translations.ts';
import { MergeDialog } from './merge-dialog.tsx';

interface DuplicateGroup {
  readonly key: string;
  readonly type: PartyType;
  readonly parties: readonly (Contact | Company)[];
}

/** A group that is too large for one merge is offered in parts. */
function createGroup(type: PartyType, allParties: readonly (Contact | Company)[]): DuplicateGroup {
  const parties = allParties.slice(0, MAX_DUPLICATE_COUNT + 1);
  return { key: parties.map((party) => party.id).join(), type, parties };
}

function GroupSection({ group, onDismiss }: { group: DuplicateGroup; onDismiss: () => void }): ReactNode {
  const [isMerging, setIsMerging] = useState(false);
  const canWrite = useHasLevel(CONTACTS, 'write');

  return (
    <RelatedSection title={group.type.link.label} items={group.parties}>
      <Row gap={8} style={styles.buttons}>
        <Button label={t('reviewMerge')} isDisabled={!canWrite} onPress={() => setIsMerging(true)} />
        <Button variant="quiet" label={t('notDuplicates')} onPress={onDismiss} />
      </Row>
      {isMerging && (
        <MergeDialog type={group.type} parties={group.parties} onClose={() => setIsMerging(false)} />
      )}
    </RelatedSection>
  );
}

export function DuplicatesScreen(): ReactNode {
  // Deferred, so that a merge is painted before all contacts are compared again.
  const { rows: contacts, ...result } = useDeferredValue(useRows(contactKind));
  const { rows: companies } = useRows(companyKind);
  const [dismissedKeys = [], setDismissedKeys] = useLocalValue<string[]>('contacts/dismissedDuplicates');

  const companyGroups = useMemo(
    () => findDuplicateCompanies(companies).map((parties) => createGroup(companyType, parties)),
    [companies],
  );
  const contactGroups = useMemo(
    () =>
      (result.isComplete ? findDuplicateContacts(contacts) : []).map((parties) =>
        createGroup(contactType, parties),
      ),
    [contacts, result.isComplete],
  );
  const groups = [...companyGroups, ...contactGroups].filter((group) => !dismissedKeys.includes(group.key));

  function dismissGroup({ key }: DuplicateGroup): void {
    setDismissedKeys([...dismissedKeys, key]);
    showToast({
      message: t('dismissed'),
      action: { label: t('undo'), onPress: () => setDismissedKeys(dismissedKeys) },
    });
  }

  return (
    <Screen title={t('duplicates')} parentHref="/contacts" isDetailPane>
      {groups.length > 0 ? (
        <ScrollView>
          <ExpandableItems
            items={groups}
            renderItem={(group) => (
              <GroupSection key={group.key} group={group} onDismiss={() => dismissGroup(group)} />
            )}
          />
        </ScrollView>
      ) : (
        <EmptyResult result={result}>
          <EmptyState icon={CircleCheck} title={t('noDuplicatesTitle')} message={t('noDuplicatesMessage')} />
        </EmptyResult>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
});
