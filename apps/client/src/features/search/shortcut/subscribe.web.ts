import type { ShortcutSubscriber } from './types.ts';

export const subscribeToShortcut: ShortcutSubscriber = (onPress) => {
  function handleKeyDown(event: KeyboardEvent): void {
    const hasModifier = (event.ctrlKey || event.metaKey) && !event.altKey && !event.shiftKey;
    if (!hasModifier || event.key.toLowerCase() !== 'k') return;

    event.preventDefault();
    onPress();
  }

  // Text inputs stop key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
};
