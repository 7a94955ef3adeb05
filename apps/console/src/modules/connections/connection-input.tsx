import type { ConnectionSettings } from '@atrium/domain/connections/definition';
import { CloseButton, NativeSelect, NumberInput, PasswordInput, Switch, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';

import type { ConnectionField } from '#platform/module.ts';

import { t } from './translations.ts';

interface ConnectionInputProps {
  form: UseFormReturnType<ConnectionSettings>;
  field: ConnectionField;
  isSecret: boolean;
}

export function ConnectionInput({ form, field, isSecret }: ConnectionInputProps): ReactNode {
  const { name, type, options, ...textProps } = field;
  const props = {
    ...textProps,
    ...form.getInputProps(name, { type: type === 'switch' ? 'checkbox' : 'input' }),
  };

  if (isSecret) {
    const storedSecretProps = form.values[name] === undefined && {
      value: '',
      placeholder: t('secretIsStored'),
      rightSection: (
        <CloseButton aria-label={t('clearSecret')} onClick={() => form.setFieldValue(name, '')} />
      ),
    };
    return <PasswordInput {...props} {...storedSecretProps} autoComplete="new-password" />;
  }

  switch (type) {
    case 'number':
      return <NumberInput {...props} hideControls />;
    case 'switch':
      return <Switch {...props} />;
    case 'select':
      return <NativeSelect {...props} data={options} />;
    default:
      return <TextInput {...props} autoComplete="off" autoCapitalize="none" spellCheck={false} />;
  }
}
