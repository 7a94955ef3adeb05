import { Group, Stack, Text, Title } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';

import { t } from './translations.ts';

interface PageProps {
  title: string;
  description: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** Makes Tab continue at the title when a navigation or a deletion has removed the focused control. */
function useFocusFallback(): RefObject<HTMLHeadingElement | null> {
  const titleRef = useRef<HTMLHeadingElement>(null);
  const isSaving = useIsMutating() > 0;

  useEffect(() => {
    if (!isSaving && document.activeElement === document.body) {
      titleRef.current?.focus({ preventScroll: true });
    }
  }, [isSaving]);
  return titleRef;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  const titleRef = useFocusFallback();

  return (
    <Stack maw={1040}>
      <title>{`${title} · ${t('consoleName')}`}</title>
      <Group justify="space-between" align="flex-start">
        <div>
          <Title ref={titleRef} tabIndex={-1} size="h3" className="mantine-focus-never">
            {title}
          </Title>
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
