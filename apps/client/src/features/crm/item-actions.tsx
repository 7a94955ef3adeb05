import { companyKind } from '@atrium/domain/contacts/rows';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import Handshake from '@lucide/icons/icons/handshake';
import Ticket from '@lucide/icons/icons/ticket';
import type { ReactNode } from 'react';

import { LogItemAction } from '#platform/contact-log/lazy.ts';
import { ConvertItemAction } from '#platform/links/convert-item-action.tsx';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { opportunityLogType } from './log-type.ts';
import { t } from './translations.ts';

export function ItemActions(props: SlotProps['item.actions']): ReactNode {
  const { communication } = props.item;
  const owner = useAddressOwner(communication?.address);
  const requesterId = owner?.kind === companyKind.name ? undefined : owner?.id;

  return (
    <>
      <ConvertItemAction
        {...props}
        label={t('makeTicket')}
        icon={Ticket}
        kind={ticketKind}
        command={ticketCommands.create}
        buildInput={({ title, ...fields }) => ({ ...fields, subject: title, requesterId })}
      />
      {communication && (
        <LogItemAction
          {...props}
          type={opportunityLogType}
          label={t('logItem')}
          icon={Handshake}
          recordKind={opportunityKind}
          describeReaders={({ isPrivate }) => t(isPrivate ? 'sharesWithOwner' : 'sharesWithEveryone')}
        />
      )}
    </>
  );
}
