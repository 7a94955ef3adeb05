import type { AddressBook } from './addresses.ts';
import { getOrCreate } from './collections.ts';
import type { Command } from './command.ts';
import type { RowKind } from './kind.ts';
import { ProblemError } from './problem.ts';
import type { Signal } from './signal.ts';

/** What the server and its clients both know of a module. */
export interface DomainModule {
  readonly name: string;
  /** Part of the platform: it has no switch, and every user has at least the `write` level. */
  readonly isAlwaysOn?: boolean;
  readonly kinds: readonly RowKind[];
  readonly commands: readonly Command[];
  readonly addressBook?: AddressBook;
  readonly signals?: readonly Signal[];
}

interface ChildRelation {
  readonly kind: RowKind;
  readonly field: string;
}

/** The getters take names from untrusted input, and refuse unknown ones with `not_found`. */
export interface Registry {
  readonly modules: readonly DomainModule[];
  readonly kinds: readonly RowKind[];
  readonly commands: readonly Command[];
  hasKind(name: string): boolean;
  getKind(name: string): RowKind;
  getCommand(name: string): Command;
  getSignal(name: string): Signal;
  listChildRelations(parentKind: RowKind): readonly ChildRelation[];
}

export function createLookup<TItem extends { readonly name: string }>(
  itemType: string,
  items: readonly TItem[],
): (name: string) => TItem {
  const itemsByName = new Map<string, TItem>();
  for (const item of items) {
    if (itemsByName.has(item.name)) throw new Error(`Duplicate ${itemType} name "${item.name}"`);
    itemsByName.set(item.name, item);
  }

  return (name) => {
    const item = itemsByName.get(name);
    if (!item) throw new ProblemError('not_found', `There is no ${itemType} named ${JSON.stringify(name)}.`);
    return item;
  };
}

export function createRegistry(modules: readonly DomainModule[]): Registry {
  const kinds = modules.flatMap((module) => module.kinds);
  const commands = modules.flatMap((module) => module.commands);
  const signals = modules.flatMap((module) => module.signals ?? []);
  const kindNames = new Set(kinds.map((kind) => kind.name));

  const relationsByParent = new Map<string, ChildRelation[]>();
  for (const kind of kinds) {
    if (!kind.parent) continue;
    getOrCreate(relationsByParent, kind.parent.kind, () => []).push({ kind, field: kind.parent.field });
  }

  return {
    modules,
    kinds,
    commands,
    hasKind: (name) => kindNames.has(name),
    getKind: createLookup('row kind', kinds),
    getCommand: createLookup('command', commands),
    getSignal: createLookup('signal', signals),
    listChildRelations: (parentKind) => relationsByParent.get(parentKind.name) ?? [],
  };
}

/** The modules that an administrator can switch on and off. */
export function listSwitchableModules(registry: Registry): string[] {
  return registry.modules.filter((module) => !module.isAlwaysOn).map((module) => module.name);
}
