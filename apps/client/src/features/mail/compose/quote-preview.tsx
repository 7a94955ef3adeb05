import { buildQuote, quoteText } from '@atrium/domain/mail/quotes';
import { mailMessageKind, type MailQuote } from '@atrium/domain/mail/rows';
import type { ReactNode } from 'react';

import { useRow } from '#platform/data/rows.ts';
import { Button } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';

import { MessageBody } from '../body/message-body.tsx';
import { t } from '../translations.ts';
import type { DraftFields } from './draft-fields.ts';

interface QuotePreviewProps {
  fields: DraftFields;
  /** The draft's copy, once it is saved. */
  savedQuote: MailQuote | null | undefined;
  onChange: (changes: Partial<DraftFields>) => void;
}

/** The quoted mail as the recipients will get it. */
export function QuotePreview({ fields, savedQuote, onChange }: QuotePreviewProps): ReactNode {
  const styles = useStyles();
  const { row: original } = useRow(mailMessageKind, savedQuote ? null : fields.quotedId);
  const quote = savedQuote ?? (original && buildQuote(original));

  return (
    <Column role="group" aria-label={t('quotedMail')} gap={8} style={styles.quote}>
      <Row gap={4} style={styles.actions}>
        <Text variant="label" color="text3" style={styles.title}>
          {t('quotedMail')}
        </Text>
        {quote && (
          <Button
            variant="link"
            label={t('editQuote')}
            onPress={() =>
              onChange({ quotedId: null, text: `${fields.text.trimEnd()}\n${quoteText(quote.text)}` })
            }
          />
        )}
        <Button variant="link" label={t('removeQuote')} onPress={() => onChange({ quotedId: null })} />
      </Row>
      {quote && <MessageBody message={quote} />}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: { paddingStart: 12, borderStartWidth: 2, borderColor: colors.line },
  actions: { flexWrap: 'wrap' },
  title: { flexGrow: 1 },
}));
