import type { LucideIcon } from 'lucide-react';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** Relative to /admin. */
  readonly path: string;
  readonly label: string;
  readonly icon: LucideIcon;
  readonly Component: ComponentType;
}

/** What a module adds to the console. */
export interface ConsoleModule {
  readonly pages?: readonly ConsolePage[];
}
