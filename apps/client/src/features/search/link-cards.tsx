import type { ReactNode } from 'react';

import { useClient } from '#platform/data/client.ts';
import { LinkCard } from '#platform/links/link-card.tsx';
import { useAllLinkTargets } from '#platform/links/use-link-target.ts';
import type { SlotProps } from '#platform/slot-props.ts';

import { parseLinks } from './parse-links.ts';

const MAX_CARD_COUNT = 3;

export function LinkCards({ body }: SlotProps['message.cards']): ReactNode {
  const targets = useAllLinkTargets();
  const links = parseLinks(body, useClient().api.serverUrl, targets);
  return links.slice(0, MAX_CARD_COUNT).map((link) => <LinkCard key={link.id} link={link} />);
}
