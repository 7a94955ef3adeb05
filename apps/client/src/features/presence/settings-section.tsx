import { setPresence } from '@atrium/domain/presence/commands';
import { presenceField } from '@atrium/domain/presence/rows';
import Check from '@lucide/icons/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDispatch } from '#platform/data/client.ts';
import { getPresenceLabel } from '#platform/presence/presence-labels.ts';
import { PresenceSymbol } from '#platform/presence/presence-mark.tsx';
import { useOwnPresence } from '#platform/presence/use-presence.ts';
import { Icon } from '#ui/icon.tsx';
import { Section } from '#ui/section.tsx';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { RADIUS } from '#ui/tokens.ts';
import { Touchable } from '#ui/touchable.tsx';

import { t } from './translations.ts';

export function PresenceSection(): ReactNode {
  const dispatch = useDispatch();
  const ownPresence = useOwnPresence();

  return (
    <Section title={t('presence')}>
      <View role="radiogroup" aria-label={t('presence')} style={styles.options}>
        {presenceField.options.map((presence) => (
          <Touchable
            key={presence}
            role="radio"
            aria-checked={presence === ownPresence}
            style={styles.option}
            onPress={() => void dispatch(setPresence, { presence })}
          >
            <View style={styles.symbol}>
              <PresenceSymbol presence={presence} />
            </View>
            <Column isFlexible>
              <Text weight={presence === ownPresence ? 600 : 400}>{getPresenceLabel(presence)}</Text>
              <Text variant="label" color="text3">
                {t(presence)}
              </Text>
            </Column>
            <View style={styles.check}>
              {presence === ownPresence && <Icon glyph={Check} size={20} color="accent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
  symbol: { width: 12, height: 12 },
  check: { width: 20 },
});
