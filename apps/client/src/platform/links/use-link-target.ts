import { useAppServices } from '../app.ts';
import { useVisibleFeatures } from '../data/viewer.ts';
import type { LinkTarget } from '../feature.ts';

/** Includes the targets of modules that the user may not read. */
export function useAllLinkTargets(): LinkTarget[] {
  return useAppServices().features.flatMap((feature) => feature.links ?? []);
}

/** Undefined for a kind that is unknown, or whose module the person may not read. */
export function useLinkTarget(kindName: string): LinkTarget | undefined {
  return useVisibleFeatures()
    .flatMap((feature) => feature.links ?? [])
    .find((target) => target.kind.name === kindName);
}
