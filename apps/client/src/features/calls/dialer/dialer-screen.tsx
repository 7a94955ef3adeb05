import Delete from '@lucide/icons/icons/delete';
import Phone from '@lucide/icons/icons/phone';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAddressOwner } from '#platform/people/address-lookup.ts';
import { returnTo, Screen } from '#platform/shell/screen.tsx';
import { IconButton } from '#ui/button.tsx';
import { CallControl } from '#ui/call-control.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Column } from '#ui/stack.tsx';
import { TextField } from '#ui/text-field.tsx';
import { useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { LineSummary, useLineStatus } from '../line-status.tsx';
import { placeCall } from '../line/call-actions.ts';
import { usePhoneNumbers } from '../phone-numbers.ts';
import { t } from '../translations.ts';
import { useCallServices } from '../use-call-services.ts';
import { Keypad } from './keypad.tsx';
import { TargetList } from './target-list.tsx';

/** The last character, with the separators that formatting put around it. */
const LAST_CHARACTER = /\(?.[\s)-]*$/u;

export function DialerScreen(): ReactNode {
  const services = useCallServices();
  const { isPhone } = useTheme();
  const isRegistered = useLineStatus() === 'registered';
  const { parseNumber, formatPartialNumber } = usePhoneNumbers();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const typedNumber = parseNumber(text);
  const owner = useAddressOwner(typedNumber);
  const isName = !typedNumber && /\p{L}/u.test(text);

  function changeText(newText: string): void {
    setText(newText);
    setError(undefined);
  }

  const formatText = (newText: string): void => changeText(formatPartialNumber(newText));

  async function dialNumber(number: string | undefined): Promise<void> {
    if (!number) return setError(t('invalidNumber'));
    if (!(await placeCall(services, number))) return;

    changeText('');
    if (isPhone) returnTo('/calls');
  }

  return (
    <Screen title={t('dialer')} parentHref="/calls">
      <View style={styles.dialer}>
        <Column gap={12} padding={GUTTER} style={styles.field}>
          {isPhone && <LineSummary />}
          <TextField
            label={t('numberOrName')}
            hint={owner?.name}
            error={error}
            value={text}
            autoCorrect={false}
            trailing={
              text !== '' && (
                <IconButton
                  icon={Delete}
                  label={t('backspace')}
                  onPress={() => formatText(text.replace(LAST_CHARACTER, ''))}
                />
              )
            }
            // Formatting any other edit would move the caret, or put a deleted separator back.
            onChangeText={(newText) => (newText.startsWith(text) ? formatText(newText) : changeText(newText))}
            onSubmitEditing={() => !isName && void dialNumber(typedNumber)}
          />
        </Column>
        {isName ? (
          <TargetList query={text} onSelect={(number) => void dialNumber(number)} />
        ) : (
          <ScrollView contentContainerStyle={[styles.keys, isPhone && styles.bottom]}>
            <Keypad onKey={(key) => formatText(text + key)} onPlus={() => formatText(`${text}+`)} />
            <CallControl
              variant="answer"
              icon={Phone}
              label={t('call')}
              isDisabled={!isRegistered}
              onPress={() => void dialNumber(typedNumber)}
            />
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dialer: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 420 },
  // Reserves the hint's line, so that the keys do not move under the pointer.
  field: { minHeight: 116 },
  keys: { flexGrow: 1, alignItems: 'center', gap: 20, paddingBottom: 24 },
  bottom: { justifyContent: 'flex-end' },
});
