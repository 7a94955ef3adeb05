import Hash from '@lucide/icons/icons/hash';
import Video from '@lucide/icons/icons/video';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsOffline } from '#platform/data/client.ts';
import { Button } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { GUTTER } from '#ui/tokens.ts';

import { t } from '../translations.ts';
import { useStartMeeting } from './use-start-meeting.ts';

export function QuickActions({ canHost }: { canHost: boolean }): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const startProps = useStartMeeting();

  return (
    <Column gap={8} style={styles.actions}>
      <Row gap={8}>
        {canHost && (
          <Button
            {...startProps}
            variant="primary"
            isLarge
            icon={Video}
            label={t('startNow')}
            style={styles.action}
          />
        )}
        <Button
          isLarge
          icon={Hash}
          label={t('joinByCode')}
          isDisabled={isOffline}
          style={styles.action}
          onPress={() => router.navigate('/meetings/join')}
        />
      </Row>
      {isOffline && (
        <Text variant="label" color="text3">
          {t('offlineHint')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  actions: { paddingHorizontal: GUTTER, paddingTop: isPhone ? 8 : GUTTER, paddingBottom: 4 },
  action: { flexGrow: isPhone ? 1 : 0 },
}));
