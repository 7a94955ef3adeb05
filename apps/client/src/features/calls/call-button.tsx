import Phone from '@lucide/icons/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '#platform/data/client.ts';
import { useUserId } from '#platform/data/viewer.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button } from '#ui/button.tsx';
import { Menu } from '#ui/menu.tsx';

import { placeCall } from './line/call-actions.ts';
import { usePhoneNumbers } from './phone-numbers.ts';
import { t } from './translations.ts';
import { useCallServices } from './use-call-services.ts';

export function CallButton({ phoneNumbers, userId }: SlotProps['contact.actions']): ReactNode {
  const services = useCallServices();
  const isOffline = useIsOffline();
  const isSelf = useUserId() === userId;
  const { parseNumber, formatNumber } = usePhoneNumbers();
  const items = phoneNumbers
    .flatMap((text) => parseNumber(text) ?? [])
    .map((number) => ({ label: formatNumber(number), onSelect: () => void placeCall(services, number) }));
  if (isSelf || items.length === 0) return null;

  return (
    <Menu
      label={t('call')}
      items={items}
      renderTrigger={({ ref, onPress }) => (
        <Button
          ref={ref}
          icon={Phone}
          label={t('call')}
          isDisabled={isOffline}
          style={styles.button}
          onPress={items.length === 1 ? items[0]?.onSelect : onPress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
