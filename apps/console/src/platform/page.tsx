import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { t } from './translations.ts';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  return (
    <Stack maw={1040}>
      <title>{`${title} · ${t('consoleName')}`}</title>
      <Group justify="space-between" align="flex-start">
        <div>
          <Title size="h3">{title}</Title>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
