import { focusElement } from '#ui/focus/elements.web.ts';

import type { KeySubscriber } from './types.ts';

const TEXT_INPUT_SELECTOR = 'input:not([type=checkbox]), textarea, select';

/** Shift is part of a character such as `?`, so it counts only with a named key. */
function getChord({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  const isCharacter = key.length === 1;

  return [
    (ctrlKey || metaKey) && 'Mod',
    altKey && 'Alt',
    shiftKey && !isCharacter && 'Shift',
    isCharacter ? key.toLowerCase() : key,
  ]
    .filter(Boolean)
    .join('+');
}

/** Lets Escape leave an input that has no other use for it, so that single keys work again. */
function leaveUnlessHandled(input: HTMLElement, event: KeyboardEvent): void {
  input.addEventListener('keyup', () => !event.defaultPrevented && focusElement(input.parentElement), {
    once: true,
  });
}

export const subscribeToKeys: KeySubscriber = (handleKey) => {
  function handleKeyDown(event: Event): void {
    // Autofill sends `keydown` events without a key.
    if (!(event instanceof KeyboardEvent) || event.isComposing) return;

    const { target } = event;
    const isTyping = target instanceof HTMLElement && target.matches(TEXT_INPUT_SELECTOR);
    const isInDialog = document.querySelector('[aria-modal=true]') !== null;
    if (isTyping && !isInDialog && event.key === 'Escape') leaveUnlessHandled(target, event);
    if (handleKey({ chord: getChord(event), isTyping, isInDialog })) event.preventDefault();
  }

  // Text inputs stop key events from bubbling.
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
};
