import { companyKind } from '@atrium/domain/contacts/rows';
import type { Opportunity } from '@atrium/domain/crm/rows';
import { getOutcome } from '@atrium/domain/crm/stages';
import Calendar from '@lucide/icons/icons/calendar';
import CircleCheck from '@lucide/icons/icons/circle-check';
import Clock from '@lucide/icons/icons/clock';
import Lock from '@lucide/icons/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRow } from '#platform/data/rows.ts';
import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Badge } from '#ui/badge.tsx';
import { countDaysBetween, formatShortDate, toLocalNoon } from '#ui/format.ts';
import { type Glyph, Icon } from '#ui/icon.tsx';
import { Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import type { ColorName } from '#ui/tokens.ts';

import { useFormatAmount } from '../amounts.ts';
import { t } from './translations.ts';

const STALE_CONTACT_DAYS = 14;

interface DateLabelProps {
  name: 'closeDate' | 'lastContact';
  icon: Glyph;
  value: string;
  color: ColorName;
}

function DateLabel({ name, icon, value, color }: DateLabelProps): ReactNode {
  return (
    <Row gap={4} role="img" aria-label={t(name, { value })}>
      <Icon glyph={icon} size={12} color={color} />
      <Text variant="caption" color={color}>
        {value}
      </Text>
    </Row>
  );
}

function LastContact({ at, isOpen }: { at: string; isOpen: boolean }): ReactNode {
  const ageInDays = countDaysBetween(at);

  return (
    <DateLabel
      name="lastContact"
      icon={Clock}
      value={ageInDays > 0 ? t('daysAgo', { count: ageInDays }) : t('today')}
      color={isOpen && ageInDays >= STALE_CONTACT_DAYS ? 'warning' : 'text3'}
    />
  );
}

function CardContent({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const { companyId, amount, isPrivate, closeDate, lastContactAt, ownerId } = opportunity;
  const { row: company } = useRow(companyKind, companyId);
  const ownerName = useUserName(ownerId);
  const formatAmount = useFormatAmount();
  const outcome = getOutcome(opportunity);

  return (
    <>
      {company && (
        <Text variant="label" color="text2" numberOfLines={1}>
          {company.name}
        </Text>
      )}
      <Row justify="space-between" style={[styles.line, styles.wrapping]}>
        <Text weight={600}>{formatAmount(amount)}</Text>
        {isPrivate && <Badge icon={Lock} label={t('private')} />}
      </Row>
      <Row gap={8} style={styles.line}>
        <Row isFlexible style={styles.wrapping}>
          {closeDate && (
            <DateLabel
              name="closeDate"
              icon={outcome === 'won' ? CircleCheck : Calendar}
              value={formatShortDate(toLocalNoon(closeDate))}
              color={outcome === 'won' ? 'success' : 'text3'}
            />
          )}
          {lastContactAt && <LastContact at={lastContactAt} isOpen={outcome === 'open'} />}
        </Row>
        <View role="img" aria-label={t('chip', { name: t('owner'), value: ownerName })}>
          <UserAvatar userId={ownerId} size={20} />
        </View>
      </Row>
    </>
  );
}

export const OpportunityCard = memo(CardContent);

const styles = StyleSheet.create({
  line: { marginTop: 8 },
  wrapping: { flexWrap: 'wrap', columnGap: 12 },
});
