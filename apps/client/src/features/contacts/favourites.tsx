import type { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { favouriteKind } from '@atrium/domain/contacts/rows';
import Star from '@lucide/icons/icons/star';
import { type ReactNode, useMemo } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { useRows } from '#platform/data/rows.ts';
import { IconButton } from '#ui/button.tsx';
import { fillGlyph } from '#ui/icon.tsx';

import { t } from './translations.ts';

export const FilledStar = fillGlyph(Star);

/** The ids of the contacts and users that the signed-in user has marked. */
export function useFavouriteIds(): ReadonlySet<string> {
  const { rows } = useRows(favouriteKind);
  return useMemo(() => new Set(rows.flatMap((row) => row.contactId ?? row.colleagueId ?? [])), [rows]);
}

export function FavouriteButton({
  id,
  command,
}: {
  id: string;
  command: typeof setContactFavourite;
}): ReactNode {
  const dispatch = useDispatch();
  const isFavourite = useFavouriteIds().has(id);

  return (
    <IconButton
      icon={isFavourite ? FilledStar : Star}
      variant={isFavourite ? 'link' : 'quiet'}
      label={t(isFavourite ? 'removeFavourite' : 'addFavourite')}
      onPress={() => void dispatch(command, { id, isFavourite: !isFavourite })}
    />
  );
}
