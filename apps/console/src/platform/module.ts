import type { ConnectionDefinition } from '@atrium/domain/connections/definition';
import type { User } from '@atrium/domain/organisation/rows';
import type { LucideIcon } from 'lucide-react';
import { type ComponentType, createContext } from 'react';

export interface ConsolePage {
  /** Relative to /admin. */
  readonly path: string;
  readonly label: string;
  readonly icon: LucideIcon;
  readonly Component: ComponentType;
}

export interface ConnectionField {
  /** A field of the connection's settings. One of its `secretFields` becomes a password input. */
  readonly name: string;
  readonly label: string;
  readonly description?: string;
  readonly placeholder?: string;
  /** Defaults to `text`. A `select` needs `options`. */
  readonly type?: 'text' | 'number' | 'switch' | 'select';
  readonly options?: readonly { value: string; label: string }[];
}

/** A form on the Connections page, which adds the state and the Test, Save and Remove buttons. */
export interface ConsoleConnection {
  readonly definition: ConnectionDefinition;
  readonly label: string;
  readonly description: string;
  readonly icon: LucideIcon;
  readonly fields: readonly ConnectionField[];
}

/** The extension points in other modules' pages, with the props that their components get. */
export interface SlotProps {
  /** Buttons in the header of the People page. */
  'people.actions': object;
  /** `Menu.Item`s. They unmount when the menu closes, so open dialogs through `@mantine/modals`. */
  'person.menu': { user: User };
  /** `Section`s at the end of the Workspace page. */
  'workspace.sections': object;
}

/** What a module adds to the console. */
export interface ConsoleModule {
  readonly pages?: readonly ConsolePage[];
  readonly connections?: readonly ConsoleConnection[];
  readonly slots?: { readonly [TName in keyof SlotProps]?: ComponentType<SlotProps[TName]> };
}

export const ModulesContext = createContext<readonly ConsoleModule[]>([]);
