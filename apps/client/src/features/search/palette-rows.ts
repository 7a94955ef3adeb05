import { hasLevel } from '@atrium/domain/engine/access';
import { findWordMatches } from '@atrium/domain/search/highlights';
import type { SearchGroup, SearchHit } from '@atrium/domain/search/requests';
import { normalizePhrase } from '@atrium/domain/search/tokens';

import { useClientState } from '#platform/data/client.ts';
import { useVisibleFeatures } from '#platform/data/viewer.ts';
import type { LinkTarget, Shortcut } from '#platform/feature.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import type { Glyph } from '#ui/icon.tsx';

import { t } from './translations.ts';

export interface PaletteRow extends Partial<Pick<SearchHit, 'snippet' | 'context' | 'at'>> {
  readonly id: string;
  readonly title: string;
  readonly icon: Glyph;
  /** Only a search hit has one. */
  readonly target?: LinkTarget;
  readonly href: string;
}

export interface PaletteSection {
  readonly label: string;
  readonly rows: readonly PaletteRow[];
  /** The kind of its rows, if it has more than it shows. */
  readonly truncatedKind?: string;
}

function buildShortcutRows(shortcuts: readonly Shortcut[], words: readonly string[]): PaletteRow[] {
  return shortcuts
    .filter(({ label }) => words.every((word) => findWordMatches(label, [word]).length > 0))
    .map(({ label, icon, href }) => ({ id: href, title: label, icon, href }));
}

/** Screens, create actions and hits in navigation order, after any section that has an exact name. */
export function usePaletteSections(
  groups: readonly SearchGroup[],
  words: readonly string[],
  hasShortcuts: boolean,
): PaletteSection[] {
  const features = useVisibleFeatures();
  const viewer = useClientState(({ replica }) => replica.viewer);

  const screens = features.flatMap(({ destination, screens: otherScreens = [] }) =>
    destination ? [destination, ...otherScreens] : otherScreens,
  );
  const createActions = features
    .filter((feature) => hasLevel(viewer, feature.module, 'write'))
    .flatMap((feature) => feature.createActions ?? []);
  const shortcutSections = [
    { label: t('goTo'), rows: buildShortcutRows(screens, words) },
    { label: t('create'), rows: buildShortcutRows(createActions, words) },
  ];

  const hitSections = features
    .flatMap((feature) => feature.links ?? [])
    .map((target) => {
      const { kind, label, icon } = target;
      const group = groups.find((candidate) => candidate.kind === kind.name);
      const rows = group?.items.map((hit) => ({ ...hit, icon, target, href: getLinkHref(hit) })) ?? [];
      return { label, rows, truncatedKind: group?.hasMore ? kind.name : undefined };
    });

  const sections = [...(hasShortcuts ? shortcutSections : []), ...hitSections].filter(
    ({ rows }) => rows.length > 0,
  );
  const hasExactName = ({ rows }: PaletteSection): boolean =>
    normalizePhrase(rows[0]?.title ?? '') === words.join(' ');
  return [...sections.filter(hasExactName), ...sections.filter((section) => !hasExactName(section))];
}
