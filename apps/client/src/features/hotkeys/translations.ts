import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('hotkeys', {
  title: 'Keyboard shortcuts',
  hint: 'The arrow keys move through lists, menus and tabs. Esc leaves a text field.',
  call: 'Current call',
  screen: 'This screen',
  general: 'Everywhere',
  navigation: 'Go to',
  or: 'or',
  nextRow: 'Open the next item',
  previousRow: 'Open the previous item',
  nextPane: 'Move to the next pane',
  previousPane: 'Move to the previous pane',
});
