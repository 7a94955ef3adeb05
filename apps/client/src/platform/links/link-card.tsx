import type { Link } from '@atrium/domain/engine/kind';
import { truncateText } from '@atrium/domain/engine/text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { IconTile } from '#ui/avatar.tsx';
import { formatRecentTime, joinDetails } from '#ui/format.ts';
import { Column } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { Touchable } from '#ui/touchable.tsx';

import { useRow } from '../data/rows.ts';
import type { LinkTarget } from '../feature.ts';
import { useLinkTarget } from './use-link-target.ts';
import { useLinkTitle } from './use-link-title.ts';

const MAX_TITLE_LENGTH = 120;

interface LinkCardProps {
  link: Link;
  /** At the start of the card, as a citation's number is. */
  marker?: string;
  onOpen?: () => void;
}

function RowCard({ target, link, marker, onOpen }: LinkCardProps & { target: LinkTarget }): ReactNode {
  const styles = useStyles();
  const { row } = useRow(target.kind, link.id);
  const text = row && target.kind.getSearchText?.(row);
  const title = useLinkTitle(text?.title ?? '', target);
  if (!row || !text) return null;

  const { status, at } = target.kind.getSearchFacets?.(row) ?? {};
  const href = target.getHref(row);

  function openRow(): void {
    onOpen?.();
    router.navigate(href);
  }

  return (
    <Touchable role="link" style={styles.card} onPress={openRow}>
      {marker !== undefined && (
        <Text variant="label" weight={600} color="accent">
          {marker}
        </Text>
      )}
      <IconTile glyph={target.icon} size={32} />
      <Column isFlexible>
        <Text variant="label" weight={600} numberOfLines={1}>
          {truncateText(title, MAX_TITLE_LENGTH)}
        </Text>
        <Text variant="caption" color="text3" numberOfLines={1}>
          {joinDetails([target.label, status, at && formatRecentTime(at)])}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Renders nothing for a person who may not read the row. */
export function LinkCard(props: LinkCardProps): ReactNode {
  const target = useLinkTarget(props.link.kind);
  return target && <RowCard {...props} target={target} />;
}

const useStyles = createStyleHook(({ cardStyle }) => ({
  card: {
    ...cardStyle,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 420,
    marginTop: 4,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
}));
