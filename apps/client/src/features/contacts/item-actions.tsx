import type { ReactNode } from 'react';

import { LogItemAction } from '#platform/contact-log/lazy.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { companyLink, contactLink } from './links.ts';
import { partyLogType } from './log-type.ts';
import { t } from './translations.ts';

const LOG_TARGETS = [
  { label: t('logToContact'), link: contactLink },
  { label: t('logToCompany'), link: companyLink },
];

export function ItemActions(props: SlotProps['item.actions']): ReactNode {
  if (!props.item.communication) return null;

  return LOG_TARGETS.map(({ label, link }) => (
    <LogItemAction
      key={label}
      {...props}
      type={partyLogType}
      label={label}
      icon={link.icon}
      recordKind={link.kind}
      describeReaders={() => t('logReaders')}
    />
  ));
}
