import { expect, test } from 'vitest';

import { createHotkeyRegistry } from './registry.ts';

function setUpRegistry() {
  const registry = createHotkeyRegistry();
  const runLabels = [];

  return {
    registry,
    runLabels,
    addHotkey: (scope, label, ...keys) =>
      registry.addSource({ scope, getHotkeys: () => [{ keys, label, run: () => runLabels.push(label) }] }),
    pressKeys: (chords, { isTyping = false, isInDialog = false } = {}) => {
      for (const chord of chords) registry.handleKey({ chord, isTyping, isInDialog });
    },
  };
}

test('the second key of a sequence does not run its own hotkey', () => {
  const { addHotkey, pressKeys, runLabels } = setUpRegistry();
  addHotkey('screen', 'Archive', 'e');
  addHotkey('navigation', 'Chat', 'g c');

  pressKeys(['g', 'e', 'g', 'c', 'e']);

  expect(runLabels).toEqual(['Chat', 'Archive']);
});

test('only a chord that types no text runs in a text input', () => {
  const { addHotkey, pressKeys, runLabels } = setUpRegistry();
  addHotkey('screen', 'Delete', 'Delete', '#');
  addHotkey('general', 'Search', 'Mod+k');

  pressKeys(['Delete', '#', 'Mod+k'], { isTyping: true });

  expect(runLabels).toEqual(['Search']);
});

test('only the hotkeys of a call run in a dialog', () => {
  const { addHotkey, pressKeys, runLabels } = setUpRegistry();
  addHotkey('screen', 'Archive', 'e');
  addHotkey('call', 'Answer', 'F2');

  pressKeys(['e', 'F2'], { isInDialog: true });

  expect(runLabels).toEqual(['Answer']);
});

test('a hotkey that is only listed leaves its key to the browser', () => {
  const { registry } = setUpRegistry();
  registry.addSource({ scope: 'screen', getHotkeys: () => [{ keys: ['Mod+z'], label: 'Undo' }] });

  expect(registry.handleKey({ chord: 'Mod+z', isTyping: true, isInDialog: false })).toBe(false);
});

test('a screen takes a general key until it is removed', () => {
  const { addHotkey, pressKeys, runLabels } = setUpRegistry();
  const removeHotkey = addHotkey('screen', 'Search mail', '/');
  addHotkey('general', 'Search', '/');

  pressKeys(['/']);
  removeHotkey();
  pressKeys(['/']);

  expect(runLabels).toEqual(['Search mail', 'Search']);
});

test('the list gives each key to the hotkey that it runs', () => {
  const { registry, addHotkey } = setUpRegistry();
  addHotkey('general', 'Search', 'Mod+k', '/');
  addHotkey('screen', 'Search mail', '/');

  expect(registry.listHotkeys()).toMatchObject([
    { label: 'Search mail', keys: ['/'] },
    { label: 'Search', keys: ['Mod+k'] },
  ]);
});
