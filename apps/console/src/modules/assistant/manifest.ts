import { modelConnection } from '@atrium/domain/assistant/connection';
import { Sparkles } from 'lucide-react';

import type { ConsoleModule } from '#platform/module.ts';

import { t } from './translations.ts';

export const assistantModule: ConsoleModule = {
  connections: [
    {
      definition: modelConnection,
      label: t('languageModel'),
      description: t('description'),
      icon: Sparkles,
      fields: [
        { name: 'baseUrl', label: t('baseUrl'), placeholder: t('baseUrlExample') },
        { name: 'model', label: t('model') },
        { name: 'apiKey', label: t('apiKey'), description: t('apiKeyHint') },
        { name: 'maxPromptLength', label: t('promptSize'), description: t('promptSizeHint'), type: 'number' },
        { name: 'timeoutSeconds', label: t('timeout'), description: t('timeoutHint'), type: 'number' },
      ],
    },
  ],
};
