import { listCitedNumbers, removeCitations } from '@atrium/domain/assistant/citations';
import { stopAnswer } from '@atrium/domain/assistant/commands';
import type { AssistantTurn } from '@atrium/domain/assistant/rows';
import { translateMessage } from '@atrium/domain/engine/i18n';
import CircleAlert from '@lucide/icons/icons/circle-exclamation-point';
import Copy from '@lucide/icons/icons/copy';
import Square from '@lucide/icons/icons/square';
import type { ReactNode } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { LinkCard } from '#platform/links/link-card.tsx';
import { Slot } from '#platform/slot.tsx';
import { Banner } from '#ui/banner.tsx';
import { Button } from '#ui/button.tsx';
import { copyText } from '#ui/clipboard.ts';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

import { t } from './translations.ts';

export interface TurnHandlers {
  onInsert?: (text: string) => void;
  onOpenSource?: () => void;
}

function TurnActions({ turn, onInsert }: TurnHandlers & { turn: AssistantTurn }): ReactNode {
  const dispatch = useDispatch();
  const text = removeCitations(turn.answer);

  if (turn.status === 'answering') {
    return (
      <Button icon={Square} label={t('stop')} onPress={() => void dispatch(stopAnswer, { id: turn.id })} />
    );
  }
  return (
    <>
      {text !== '' && onInsert && (
        <Button variant="primary" label={t('insert')} onPress={() => onInsert(text)} />
      )}
      {text !== '' && !onInsert && turn.mode === 'draft' && <Slot name="draft.targets" text={text} />}
      {text !== '' && <Button icon={Copy} label={t('copy')} onPress={() => void copyText(text)} />}
      {turn.status === 'stopped' && (
        <Text variant="label" color="text3">
          {t('stopped')}
        </Text>
      )}
    </>
  );
}

/** The answer is plain text, so nothing that a model writes can load or link to an address. */
export function TurnView({
  turn,
  onRetry,
  onInsert,
  onOpenSource,
}: TurnHandlers & { turn: AssistantTurn; onRetry?: () => void }): ReactNode {
  const { question, answer, sources, status, error } = turn;
  const styles = useStyles();
  const citations = listCitedNumbers(answer).map((number) => ({ number, link: sources[number - 1] }));

  return (
    <Column role="article" gap={12} aria-busy={status === 'answering'}>
      <Column style={styles.question}>
        <Text selectable>{question}</Text>
      </Column>
      {answer !== '' && <Text selectable>{answer}</Text>}
      {answer === '' && status === 'answering' && <Text color="text3">{t('thinking')}</Text>}
      {citations.length > 0 && (
        <Column gap={2}>
          {citations.map(
            ({ number, link }) =>
              link && <LinkCard key={number} link={link} marker={String(number)} onOpen={onOpenSource} />,
          )}
        </Column>
      )}
      {error !== null && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          isInset
          title={translateMessage(error)}
          action={onRetry && <Button variant="link" label={t('retry')} onPress={onRetry} />}
        />
      )}
      <Row gap={8} style={styles.actions}>
        <TurnActions turn={turn} onInsert={onInsert} />
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  actions: { flexWrap: 'wrap' },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
}));
