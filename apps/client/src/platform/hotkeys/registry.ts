import type { KeyPress } from './types.ts';

const SEQUENCE_TIMEOUT_MS = 3000;

/** Chords that type no text, and so also work in a text input. */
const COMMAND_CHORD = /^(Mod|Alt)\+|F\d+$/;

export interface Hotkey {
  /** Alternatives. Each is a chord such as `Mod+k`, or a sequence of two such as `g c`. */
  readonly keys: readonly string[];
  readonly label: string;
  /** Without it the hotkey is only listed, for keys that a text input handles itself. */
  readonly run?: () => void;
}

/** In order of precedence. Only `call` works in a dialog or a meeting. */
export const HOTKEY_SCOPES = ['call', 'screen', 'general', 'navigation'] as const;

export type HotkeyScope = (typeof HOTKEY_SCOPES)[number];

export type ScopedHotkey = Hotkey & { readonly scope: HotkeyScope };

interface HotkeySource {
  readonly scope: HotkeyScope;
  readonly getHotkeys: () => readonly Hotkey[];
}

export interface HotkeyRegistry {
  /** Within a scope, the earliest source keeps a key. Returns the function that removes the source. */
  readonly addSource: (source: HotkeySource) => () => void;
  /** Each hotkey has only the keys that reach it. */
  readonly listHotkeys: () => ScopedHotkey[];
  readonly handleKey: (keyPress: KeyPress) => boolean;
}

export function createHotkeyRegistry(): HotkeyRegistry {
  let sources: HotkeySource[] = [];
  let prefix: { chord: string; expiresAt: number } | undefined;

  function listHotkeys(): ScopedHotkey[] {
    const hotkeys = HOTKEY_SCOPES.flatMap((scope) =>
      sources
        .filter((source) => source.scope === scope)
        .flatMap((source) => source.getHotkeys())
        .map((hotkey) => ({ ...hotkey, scope })),
    );
    const findOwner = (key: string): Hotkey | undefined => hotkeys.find(({ keys }) => keys.includes(key));

    return hotkeys
      .map((hotkey) => ({ ...hotkey, keys: hotkey.keys.filter((key) => findOwner(key) === hotkey) }))
      .filter(({ keys }) => keys.length > 0);
  }

  function findHotkey(key: string): ScopedHotkey | undefined {
    return listHotkeys().find(({ keys }) => keys.includes(key));
  }

  function isPrefix(chord: string): boolean {
    return listHotkeys().some(({ keys }) => keys.some((key) => key.startsWith(`${chord} `)));
  }

  return {
    listHotkeys,

    addSource(source) {
      sources = [...sources, source];
      return () => {
        sources = sources.filter((other) => other !== source);
      };
    },

    handleKey({ chord, isTyping, isInDialog }) {
      if (isTyping && !COMMAND_CHORD.test(chord)) return false;

      const hotkey = findHotkey(prefix && prefix.expiresAt > Date.now() ? `${prefix.chord} ${chord}` : chord);
      prefix =
        !isInDialog && isPrefix(chord) ? { chord, expiresAt: Date.now() + SEQUENCE_TIMEOUT_MS } : undefined;
      if (!hotkey?.run || (isInDialog && hotkey.scope !== 'call')) return false;

      hotkey.run();
      return true;
    },
  };
}
