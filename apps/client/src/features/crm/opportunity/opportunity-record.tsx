import { companyKind } from '@atrium/domain/contacts/rows';
import { type Opportunity, opportunityKind } from '@atrium/domain/crm/rows';
import Lock from '@lucide/icons/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContactLogSection } from '#platform/contact-log/lazy.ts';
import { useRow } from '#platform/data/rows.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { useUserName } from '#platform/people/directory.ts';
import { UserAvatar } from '#platform/people/user-avatar.tsx';
import { Slot } from '#platform/slot.tsx';
import { Badge } from '#ui/badge.tsx';
import { formatTime, toLocalNoon } from '#ui/format.ts';
import { ScrollView } from '#ui/scroll-view.tsx';
import { PropertyRow, Section } from '#ui/section.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { useFormatAmount } from '../amounts.ts';
import { ContactActions } from '../contact-actions.tsx';
import { CustomFieldSection } from '../custom-field-section.tsx';
import { opportunityLogType } from '../log-type.ts';
import { RecordLink } from '../record-link.tsx';
import { ChangeStageButton } from './change-stage-button.tsx';
import { ContactsSection } from './contacts-section.tsx';
import { formatFullDate, formatPastDate } from './dates.ts';
import { StageHistory } from './stage-history.tsx';
import { StageProgress } from './stage-progress.tsx';
import { t } from './translations.ts';

/** Phones show the amount and the close date here, and larger screens among the properties. */
function Heading({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const { isPhone } = useTheme();
  const formatAmount = useFormatAmount();
  const { row: company } = useRow(companyKind, opportunity.companyId);

  return (
    <Row gap={12} align="flex-start" style={{ flexWrap: 'wrap' }}>
      <Column isFlexible gap={2} style={{ minWidth: '45%' }}>
        <Text variant={isPhone ? 'title' : 'display'} role="heading" aria-level={2} selectable>
          {opportunity.title}
        </Text>
        <Row gap={8}>
          {company && (
            <RecordLink href={getLinkHref({ kind: companyKind.name, id: company.id })} title={company.name} />
          )}
          {opportunity.isPrivate && <Badge icon={Lock} label={t('private')} />}
        </Row>
      </Column>
      {isPhone && (
        <Column gap={3} align="flex-end">
          <Text variant="title">{formatAmount(opportunity.amount)}</Text>
          {opportunity.closeDate && (
            <Text variant="label" color="text3">
              {t('closesOn', { date: formatFullDate(toLocalNoon(opportunity.closeDate)) })}
            </Text>
          )}
        </Column>
      )}
    </Row>
  );
}

function Properties({ opportunity }: { opportunity: Opportunity }): ReactNode {
  const { amount, closeDate, lastContactAt, lastContactChannel, ownerId, isPrivate } = opportunity;
  const { isPhone } = useTheme();
  const formatAmount = useFormatAmount();
  const ownerName = useUserName(ownerId);

  return (
    <Section>
      {!isPhone && (
        <>
          <PropertyRow label={t('amount')}>{formatAmount(amount)}</PropertyRow>
          <PropertyRow label={t('closeDate')}>
            {closeDate ? formatFullDate(toLocalNoon(closeDate)) : t('notSet')}
          </PropertyRow>
        </>
      )}
      <PropertyRow label={t('lastContact')}>
        {lastContactAt && lastContactChannel
          ? `${formatPastDate(lastContactAt, formatTime)} · ${t(lastContactChannel)}`
          : t('noContactYet')}
      </PropertyRow>
      <PropertyRow label={t('owner')}>
        <Row gap={6} style={{ maxWidth: '100%' }}>
          <UserAvatar userId={ownerId} size={20} />
          <Text variant="label" weight={500} numberOfLines={1} style={{ flexShrink: 1 }}>
            {ownerName}
          </Text>
        </Row>
      </PropertyRow>
      <PropertyRow label={t('visibleTo')}>{t(isPrivate ? 'ownerAndAdmins' : 'everyone')}</PropertyRow>
    </Section>
  );
}

export function OpportunityRecord({
  opportunity,
  canEdit,
}: {
  opportunity: Opportunity;
  canEdit: boolean;
}): ReactNode {
  const { isPhone } = useTheme();
  const styles = useStyles();

  return (
    <>
      <ScrollView role="region" aria-label={t('opportunity')} tabIndex={0}>
        <Section>
          <Heading opportunity={opportunity} />
          <StageProgress opportunity={opportunity} />
          {canEdit && !isPhone && <ChangeStageButton opportunity={opportunity} />}
          <ContactActions contactId={opportunity.contactIds[0]} companyId={opportunity.companyId} />
        </Section>
        <Properties opportunity={opportunity} />
        <StageHistory entries={opportunity.stageHistory} />
        <CustomFieldSection entity="opportunity" values={opportunity.custom} />
        {opportunity.description !== '' && (
          <Section title={t('description')}>
            <Text variant="label" selectable>
              {opportunity.description}
            </Text>
          </Section>
        )}
        <ContactsSection opportunity={opportunity} canEdit={canEdit} />
        <ContactLogSection type={opportunityLogType} recordId={opportunity.id} canEdit={canEdit} />
        <Slot
          key={opportunity.id}
          name="timeline"
          link={{ kind: opportunityKind.name, id: opportunity.id }}
        />
      </ScrollView>
      {canEdit && isPhone && (
        <View style={styles.footer}>
          <ChangeStageButton opportunity={opportunity} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  footer: { paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1, borderColor: colors.line },
}));
