import { companyKind } from '@atrium/domain/contacts/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';

import { ConvertItemAction } from '#platform/links/convert-item-action.tsx';
import { useAddressOwner } from '#platform/people/address-lookup.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { getCrmComponent } from './lazy.ts';
import { t } from './translations.ts';

const LogItemAction = getCrmComponent('LogItemAction');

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
      {communication && <LogItemAction {...props} {...communication} />}
    </>
  );
}
