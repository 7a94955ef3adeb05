import type { Link } from '@atrium/domain/engine/kind';

export function getLinkHref({ kind, id }: Link): string {
  return `/link/${kind}/${id}`;
}
