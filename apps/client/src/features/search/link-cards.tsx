import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { LinkCard } from '#platform/links/link-card.tsx';
import { parseLinks } from '#platform/links/link-href.ts';
import type { SlotProps } from '#platform/slot-props.ts';

const MAX_CARD_COUNT = 3;

export function LinkCards({ body }: SlotProps['message.cards']): ReactNode {
  const links = parseLinks(body, useClient().api.serverUrl);
  return links.slice(0, MAX_CARD_COUNT).map((link) => <LinkCard key={link.id} link={link} />);
}
