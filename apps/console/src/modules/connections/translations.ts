import { defineTranslations } from '@atrium/domain/engine/i18n';

export const t = defineTranslations('connections', {
  title: 'Connections',
  description:
    'The servers that Atrium works with. Passwords and keys are stored encrypted and never shown again.',
  notSetUp: 'Not set up',
  notTested: 'Not tested',
  working: 'Working',
  failing: 'Not working',
  testPassed: 'Test passed',
  testFailed: 'Test failed',
  testedAt: 'Tested {{time}}',
  secretIsStored: 'Stored. Type to replace it.',
  clearSecret: 'Clear the stored value',
  save: 'Save',
  test: 'Test',
  remove: 'Remove',
  removeTitle: 'Remove the connection?',
  removeMessage: 'The settings of “{{name}}” are deleted, and whatever needs them stops working.',
});
