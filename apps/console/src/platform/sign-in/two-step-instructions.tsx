import type { TwoStepSetup } from '@atrium/domain/auth/protocol';
import { t } from '@atrium/domain/auth/translations';
import { Code, Group, Image, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { CopyButton } from '../copy-button.tsx';

export function TwoStepInstructions({ setup }: { setup: TwoStepSetup }): ReactNode {
  return (
    <Stack gap="xs">
      <Title order={2} size="h6">
        {t('saveCodesTitle')}
      </Title>
      <Text size="sm" c="dimmed">
        {t('saveCodesMessage')}
      </Text>
      <SimpleGrid cols={2} spacing={4}>
        {setup.recoveryCodes.map((code) => (
          <Code key={code} ta="center">
            {code}
          </Code>
        ))}
      </SimpleGrid>
      <CopyButton label={t('copyCodes')} text={setup.recoveryCodes.join('\n')} />

      <Title order={2} size="h6" mt="xs">
        {t('scanTitle')}
      </Title>
      <Group wrap="nowrap">
        <Image src={setup.qrCodeUrl} alt={t('qrCode')} w={160} h={160} radius="md" />
        <Stack gap="xs">
          <Text size="sm" c="dimmed">
            {t('scanMessage')}
          </Text>
          <Code>{setup.key}</Code>
        </Stack>
      </Group>

      <Title order={2} size="h6" mt="xs">
        {t('confirmTitle')}
      </Title>
    </Stack>
  );
}
