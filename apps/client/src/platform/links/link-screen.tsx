import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useRow } from '../data/rows.ts';
import type { LinkTarget } from '../feature.ts';
import { MissingRow, ModuleGate, NotFoundScreen } from '../shell/unavailable.tsx';
import { useAllLinkTargets } from './use-link-target.ts';

function RowRedirect({ target, id }: { target: LinkTarget; id: string }): ReactNode {
  const result = useRow(target.kind, id);
  return result.row ? <Redirect href={target.getHref(result.row)} /> : <MissingRow result={result} />;
}

/** `/link/<kind>/<id>` opens any row, wherever its feature shows it. */
export function LinkScreen(): ReactNode {
  const { kind, id } = useLocalSearchParams<{ kind: string; id: string }>();
  const target = useAllLinkTargets().find((candidate) => candidate.kind.name === kind);
  if (!target) return <NotFoundScreen />;

  return (
    <ModuleGate module={target.kind.module}>
      <RowRedirect target={target} id={id} />
    </ModuleGate>
  );
}
