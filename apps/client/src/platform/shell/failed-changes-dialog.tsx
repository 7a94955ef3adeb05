import { attachmentSchema } from '@atrium/domain/attachments/attachment';
import { translateMessage } from '@atrium/domain/engine/i18n';
import { isUuid } from '@atrium/domain/engine/ids';
import type { OutboxEntry } from '@atrium/sync/store/state';
import type { ReactNode } from 'react';

import { Button } from '#ui/button.tsx';
import { copyText } from '#ui/clipboard.ts';
import { Dialog } from '#ui/dialog.tsx';
import { Section } from '#ui/section.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { useClient } from '../data/client.ts';
import { t } from '../translations.ts';

/** Every string of a command's input that is not an id, and of an attachment only its name. */
function listTypedTexts(input: unknown): string[] {
  const { data: attachment } = attachmentSchema.safeParse(input);
  if (attachment) return [attachment.name];

  if (typeof input === 'object' && input !== null) return Object.values(input).flatMap(listTypedTexts);
  return typeof input === 'string' && input !== '' && !isUuid(input) ? [input] : [];
}

function FailedChange({ entry }: { entry: OutboxEntry }): ReactNode {
  const client = useClient();
  const typedText = listTypedTexts(entry.input).join('\n');

  return (
    <Section>
      <Text variant="label" weight={600} color="danger">
        {translateMessage(entry.problem?.detail ?? '')}
      </Text>
      {typedText !== '' && (
        <Text selectable numberOfLines={8}>
          {typedText}
        </Text>
      )}
      <Row gap={8}>
        <Button label={t('retry')} onPress={() => client.retryEntry(entry.id)} />
        {typedText !== '' && <Button label={t('copyText')} onPress={() => void copyText(typedText)} />}
        <Button label={t('discard')} onPress={() => client.discardEntry(entry.id)} />
      </Row>
    </Section>
  );
}

export function FailedChangesDialog({
  entries,
  onClose,
}: {
  entries: readonly OutboxEntry[];
  onClose: () => void;
}): ReactNode {
  return (
    <Dialog title={t('failedChangesTitle')} layout="rows" onClose={onClose}>
      {entries.map((entry) => (
        <FailedChange key={entry.id} entry={entry} />
      ))}
    </Dialog>
  );
}
