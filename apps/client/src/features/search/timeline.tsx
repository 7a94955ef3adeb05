import { CHAT } from '@atrium/domain/chat/rows';
import { translateMessage } from '@atrium/domain/engine/i18n';
import { listTimeline, MAX_TIMELINE_LENGTH, type SearchHit } from '@atrium/domain/search/requests';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClient } from '#platform/data/client.ts';
import { useRequestResult } from '#platform/data/request-result.ts';
import { getLinkHref } from '#platform/links/link-href.ts';
import { useLinkTarget } from '#platform/links/use-link-target.ts';
import type { SlotProps } from '#platform/slot-props.ts';
import { Button } from '#ui/button.tsx';
import { LoadingState } from '#ui/empty-state.tsx';
import { Section } from '#ui/section.tsx';
import { Text } from '#ui/text.tsx';

import { HitRow } from './hit-row.tsx';
import { t } from './translations.ts';

const PAGE_SIZE = 20;
const RELOAD_DELAY_MS = 500;

/** Calls `reload` shortly after a change of any row that a timeline could show. */
function useReloadOnChange(reload: () => void): void {
  const { replica } = useClient();

  useEffect(() => {
    const kinds = replica.registry.kinds.filter((kind) => 'getSearchFacets' in kind && kind.module !== CHAT);
    let timer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = replica.events.on('change', (touchedRows) => {
      if (!kinds.some(({ name }) => touchedRows.has(name))) return;

      clearTimeout(timer);
      timer = setTimeout(reload, RELOAD_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [replica, reload]);
}

function TimelineEntry({ hit }: { hit: SearchHit }): ReactNode {
  const target = useLinkTarget(hit.kind);
  return (
    target && (
      <HitRow row={{ ...hit, icon: target.icon, target }} onPress={() => router.navigate(getLinkHref(hit))} />
    )
  );
}

export function Timeline({ link }: SlotProps['timeline']): ReactNode {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data, problem, reload } = useRequestResult(listTimeline, { ...link, limit });
  useReloadOnChange(reload);

  return (
    <Section
      title={t('timeline')}
      action={problem && <Button variant="link" label={t('retry')} onPress={reload} />}
    >
      {!data && !problem && <LoadingState />}
      {(problem !== undefined || data?.items.length === 0) && (
        <Text variant="label" color="text3">
          {problem ? translateMessage(problem.detail) : t('emptyTimeline')}
        </Text>
      )}
      <View role="group" aria-label={t('timeline')} style={styles.entries}>
        {data?.items.map((hit, index) => (
          <TimelineEntry key={index} hit={hit} />
        ))}
      </View>
      {data?.hasMore && limit < MAX_TIMELINE_LENGTH && (
        <Button label={t('showMore')} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  entries: { marginHorizontal: -8 },
});
