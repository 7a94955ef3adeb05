import type { KeyHandler, KeySubscriber } from './types.ts';

const TEXT_INPUT_SELECTOR = 'input, textarea, select, [contenteditable]';

const keyHandlers: KeyHandler[] = [];

function handleKeyDown(event: KeyboardEvent): void {
  const isTyping = event.target instanceof Element && event.target.matches(TEXT_INPUT_SELECTOR);
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  if (isTyping || hasModifier || document.querySelector('[aria-modal="true"]')) return;

  if (keyHandlers.some((handleKey) => handleKey(event.key))) event.preventDefault();
}

export const subscribeToKeys: KeySubscriber = (handleKey) => {
  keyHandlers.unshift(handleKey);
  document.addEventListener('keydown', handleKeyDown);

  return () => {
    keyHandlers.splice(keyHandlers.indexOf(handleKey), 1);
    if (keyHandlers.length === 0) document.removeEventListener('keydown', handleKeyDown);
  };
};
