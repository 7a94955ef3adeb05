import { type EventResponse, responseField } from '@atrium/domain/calendar/rows';
import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#ui/button.tsx';
import { Row } from '#ui/stack.tsx';

import { t } from './translations.ts';

interface ResponseButtonsProps {
  response: EventResponse | null | undefined;
  onRespond: (response: EventResponse) => void;
}

export function ResponseButtons({ response, onRespond }: ResponseButtonsProps): ReactNode {
  return (
    <Row gap={8} style={styles.row}>
      {responseField.options.map((option) => (
        <Button
          key={option}
          variant={option === response ? 'primary' : 'secondary'}
          icon={option === response ? Check : undefined}
          label={t(option === response ? option : `${option}Action`)}
          style={styles.button}
          onPress={() => onRespond(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap', maxWidth: 400 }, button: { flexGrow: 1 } });
