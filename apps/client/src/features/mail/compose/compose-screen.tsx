import { isBeingSent } from '@atrium/domain/mail/commands';
import { MAIL, mailAccountKind, mailMessageKind } from '@atrium/domain/mail/rows';
import Send from '@lucide/icons/icons/send';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { useHasLevel, useUserId } from '#platform/data/viewer.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { MissingRow } from '#platform/shell/unavailable.tsx';
import { EmptyState } from '#ui/empty-state.tsx';

import type { ComposeParameters } from '../hrefs.ts';
import { t } from '../translations.ts';
import { ComposeForm } from './compose-form.tsx';
import { buildInitialFields, toDraftFields } from './draft-fields.ts';

function renderPlaceholder(content: ReactNode): ReactNode {
  return (
    <Screen title={t('mail')} parentHref="/mail">
      {content}
    </Screen>
  );
}

export function ComposeScreen(): ReactNode {
  const { draftId, ...parameters } = useLocalSearchParams<ComposeParameters & { draftId: string }>();
  const { mode, sourceId } = parameters;
  const canWrite = useHasLevel(MAIL, 'write');
  const account = useRow(mailAccountKind, useUserId());
  const draft = useRow(mailMessageKind, draftId);
  const source = useRow(mailMessageKind, sourceId);

  if (!account.row) {
    return account.isComplete ? (
      <Redirect href="/mail" />
    ) : (
      renderPlaceholder(<MissingRow result={account} />)
    );
  }
  if (!canWrite) return <Redirect href={`/mail/${draftId}`} />;
  if (!draft.row && !(mode && draft.isLoaded)) return renderPlaceholder(<MissingRow result={draft} />);
  if (!draft.row && sourceId && !source.row) return renderPlaceholder(<MissingRow result={source} />);
  if (draft.row && (!draft.row.isDraft || isBeingSent(draft.row))) {
    return renderPlaceholder(
      <EmptyState icon={Send} title={t('alreadySentTitle')} message={t('alreadySentMessage')} />,
    );
  }

  return (
    <ComposeForm
      key={draftId}
      id={draftId}
      draft={draft.row}
      storedFields={
        draft.row
          ? toDraftFields({ ...draft.row, quotedId: draft.row.quote?.id ?? null })
          : buildInitialFields(account.row, parameters, source.row)
      }
      sourceId={sourceId}
    />
  );
}
