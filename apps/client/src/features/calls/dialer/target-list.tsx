import Phone from '@lucide/icons/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '#ui/avatar.tsx';
import { ROW_PROPS } from '#ui/focus/markers.ts';
import { ListRow } from '#ui/list-row.tsx';
import { ScrollView } from '#ui/scroll-view.tsx';
import { Text } from '#ui/text.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { PartyAvatar, useParty } from '../party.tsx';
import { usePhoneNumbers } from '../phone-numbers.ts';
import { t } from '../translations.ts';
import { type DialTarget, useDialTargets } from './use-dial-targets.ts';

interface TargetListProps {
  query: string;
  onSelect: (number: string) => void;
}

function TargetRow({ owner, number, onSelect }: DialTarget & Pick<TargetListProps, 'onSelect'>): ReactNode {
  return (
    <ListRow
      leading={<PartyAvatar owner={owner} />}
      title={owner.name}
      preview={useParty(number).details.join(' · ')}
      onPress={() => onSelect(number)}
    />
  );
}

/** Offers `query` itself if it is a number, and those whom it matches in the directory. */
export function TargetList({ query, onSelect }: TargetListProps): ReactNode {
  const { parseNumber, formatNumber } = usePhoneNumbers();
  const typedNumber = parseNumber(query);
  const targets = useDialTargets(query);

  return (
    <ScrollView keyboardDismissMode="on-drag">
      {typedNumber && (
        <View {...ROW_PROPS}>
          <ListRow
            leading={<IconTile glyph={Phone} />}
            title={formatNumber(typedNumber)}
            onPress={() => onSelect(typedNumber)}
          />
        </View>
      )}
      {targets.map((target, index) => (
        <View key={index} {...ROW_PROPS}>
          <TargetRow {...target} onSelect={onSelect} />
        </View>
      ))}
      {!typedNumber && targets.length === 0 && (
        <Text color="text3" style={styles.empty}>
          {t('noMatches')}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { padding: GUTTER, textAlign: 'center' },
});
