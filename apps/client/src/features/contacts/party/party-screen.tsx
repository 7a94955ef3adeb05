import { type Company, type Contact, CONTACTS } from '@atrium/domain/contacts/rows';
import Pencil from '@lucide/icons/icons/pencil';
import { type ComponentType, type ReactNode, useState } from 'react';

import { DRAFT_PREFIX, useClient } from '#platform/data/client.ts';
import { useRow } from '#platform/data/rows.ts';
import { useHasLevel } from '#platform/data/viewer.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { IconButton } from '#ui/button.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';

import { t } from '../translations.ts';
import type { PartyFormProps } from './party-form.tsx';
import { PartyMenu } from './party-menu.tsx';
import type { PartyType } from './party-types.ts';

interface PartyScreenProps<TParty extends Contact | Company> {
  type: PartyType<TParty>;
  /** A row's id, or `new`. */
  id: string;
  newTitle: string;
  headerAction?: ReactNode;
  Form: ComponentType<PartyFormProps<TParty>>;
  Page: ComponentType<{ party: TParty }>;
}

/** Shows, edits or creates a contact or a company. It opens on the form while the device holds a draft. */
export function PartyScreen<TParty extends Contact | Company>({
  type,
  id,
  newTitle,
  headerAction,
  Form,
  Page,
}: PartyScreenProps<TParty>): ReactNode {
  const { replica } = useClient();
  const draftKey = `${type.entity}/${id}`;
  const [isEditing, setIsEditing] = useState(() => `${DRAFT_PREFIX}${draftKey}` in replica.state.values);
  const { row: party, ...result } = useRow(type.link.kind, id);
  const canWrite = useHasLevel(CONTACTS, 'write');
  const isNew = id === 'new';
  const isFormShown = canWrite && (isNew || (isEditing && party !== undefined));

  return (
    <Screen
      title={isNew ? newTitle : t(type.entity)}
      parentHref="/contacts"
      isDetailPane
      actions={
        party &&
        !isFormShown && (
          <>
            {headerAction}
            {canWrite && <IconButton icon={Pencil} label={t('edit')} onPress={() => setIsEditing(true)} />}
            {canWrite && <PartyMenu type={type} party={party} />}
          </>
        )
      }
    >
      {isFormShown && (
        <Form
          party={party}
          draftKey={draftKey}
          onClose={() => (isNew ? returnTo('/contacts') : setIsEditing(false))}
        />
      )}
      {!isFormShown && party && (
        <ScrollView>
          <Page party={party} />
        </ScrollView>
      )}
      {!isFormShown && !party && <MissingRow result={result} />}
    </Screen>
  );
}
