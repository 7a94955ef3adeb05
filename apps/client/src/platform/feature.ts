import type { Row, RowKind } from '@atrium/domain/engine/kind';
import type { DomainModule } from '@atrium/domain/engine/registry';
import type { SyncClient } from '@atrium/sync/client';
import type { ComponentType } from 'react';

import type { Ports } from '#ports/ports.ts';
import type { Glyph } from '#ui/icon.tsx';

import type { SlotName, SlotProps } from './slot-props.ts';

export interface Destination {
  readonly label: string;
  readonly icon: Glyph;
  /** `/<name>`, where `<name>` is the feature's directory of routes. */
  readonly href: string;
  /** On phones: a tab, a row of More, or its last row. The rail shows them all. */
  readonly placement: 'tab' | 'more' | 'footer';
  /** The letter that opens it after `g`. */
  readonly hotkey?: string;
  /** A count on the tab or rail icon. */
  readonly Badge?: ComponentType;
  /** A short text at the end of its row in More. */
  readonly Summary?: ComponentType;
  /** Phones hide the tab bar on these screens. */
  readonly isFullScreen?: (pathname: string) => boolean;
}

/** An entry of the search palette. */
export type Shortcut = Pick<Destination, 'label' | 'icon' | 'href'>;

export interface LinkTarget<TRow extends Row = Row> {
  readonly kind: RowKind<TRow>;
  /** The plural name of the kind, for group headings. */
  readonly label: string;
  readonly icon: Glyph;
  /** Its title ends with a phone number, as that of a call does. */
  readonly hasNumberInTitle?: boolean;
  /** Removes markup from its title, for search hits and link cards. */
  readonly formatTitle?: (title: string) => string;
  getHref(row: TRow): string;
}

export type SlotFills = { readonly [TName in SlotName]?: ComponentType<SlotProps[TName]> };

/** The manifest of a feature. It is part of the first download, so it takes its components from `createLazyComponents`. */
export interface Feature {
  /** The feature shows only to people who may read this module. */
  readonly module: string;
  readonly domain?: DomainModule;
  readonly destination?: Destination;
  /** For the search palette, besides `destination`. */
  readonly screens?: readonly Shortcut[];
  /** For the search palette, which offers them to people who may write. The key `c` runs the first. */
  readonly createActions?: readonly Shortcut[];
  readonly links?: readonly LinkTarget[];
  /** Gives the module a toggle in Settings. */
  readonly sendsNotifications?: boolean;
  readonly slots?: SlotFills;
  /** Runs outside React from sign-in until the returned function is called. */
  readonly start?: (client: SyncClient, ports: Ports) => () => void;
}

export function defineLink<TRow extends Row>(target: LinkTarget<TRow>): LinkTarget<TRow> {
  return target;
}
