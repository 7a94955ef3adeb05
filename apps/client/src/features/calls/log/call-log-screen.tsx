import { markCallHeard } from '@atrium/domain/calls/commands';
import { callKind, forwardRuleKind } from '@atrium/domain/calls/rows';
import Grip from '@lucide/icons/icons/grip';
import Phone from '@lucide/icons/icons/phone';
import PhoneForwarded from '@lucide/icons/icons/phone-forwarded';
import { router, useGlobalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useDispatch } from '#platform/data/client.ts';
import { usePagedRows, useRow, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';
import { useAddressChoice } from '#platform/shell/address-state.ts';
import { Screen } from '#platform/shell/screen.tsx';
import { EmptyResult, MissingRow } from '#platform/shell/unavailable.tsx';
import { useIsOnScreen } from '#platform/shell/use-is-on-screen.ts';
import { Button, IconButton } from '#ui/button.tsx';
import { EmptyState } from '#ui/empty-state.tsx';
import { List } from '#ui/list.tsx';
import { SegmentedControl } from '#ui/segmented-control.tsx';
import { Column } from '#ui/stack.tsx';
import { createStyleHook, useTheme } from '#ui/theme.tsx';
import { GUTTER, RADIUS } from '#ui/tokens.ts';

import { ForwardingDialog } from '../forwarding-dialog.tsx';
import { LineSummary } from '../line-status.tsx';
import { useLineStore } from '../line/line-store.ts';
import { t } from '../translations.ts';
import { CallRow } from './call-row.tsx';

const FILTERS = ['all', 'missed', 'voicemail'] as const;
const PAGE_SIZE = 50;

type LogFilter = (typeof FILTERS)[number];

const openDialer = (): void => router.navigate('/calls/dialer');

function useMarkMissedCallsSeen(): void {
  const dispatch = useDispatch();
  const isInCall = useLineStore((state) => state.call !== undefined);
  const isVisible = useIsOnScreen() && !isInCall;
  const where = { userId: useUserId(), status: 'missed', heard: false };
  const id = useRows(callKind, { where, minRowCount: PAGE_SIZE }).rows[0]?.id;

  useEffect(() => {
    if (isVisible && id) void dispatch(markCallHeard, { id });
  }, [dispatch, id, isVisible]);
}

function CallList({ filter }: { filter: LogFilter }): ReactNode {
  const styles = useStyles();
  const where = { userId: useUserId(), status: filter === 'all' ? undefined : filter };
  const result = usePagedRows(callKind, { where }, PAGE_SIZE);

  return result.rows.length > 0 ? (
    <List
      data={result.rows}
      estimatedItemSize={72}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <CallRow call={item} />}
      onEndReached={result.loadMore}
    />
  ) : (
    <EmptyResult result={result}>
      <EmptyState
        icon={Phone}
        title={t(`${filter}EmptyTitle`)}
        message={t(`${filter}EmptyMessage`)}
        action={<Button variant="primary" label={t('dialer')} onPress={openDialer} />}
      />
    </EmptyResult>
  );
}

/** The one call that a link opened. */
function LinkedCall({ id }: { id: string }): ReactNode {
  const result = useRow(callKind, id);

  return (
    <>
      {result.row ? <CallRow call={result.row} /> : <MissingRow result={result} />}
      <Button
        variant="link"
        label={t('showAllCalls')}
        onPress={() => router.setParams({ callId: undefined })}
      />
    </>
  );
}

export function CallLogScreen(): ReactNode {
  const { callId } = useGlobalSearchParams<{ callId?: string }>();
  const { isPhone } = useTheme();
  const styles = useStyles();
  const rule = useRow(forwardRuleKind, useUserId()).row;
  const [filter, setFilter] = useAddressChoice('filter', FILTERS);
  const [isForwardingOpen, setIsForwardingOpen] = useState(false);
  useMarkMissedCallsSeen();

  return (
    <Screen
      isLarge
      title={t('calls')}
      actions={
        <IconButton icon={PhoneForwarded} label={t('forwarding')} onPress={() => setIsForwardingOpen(true)} />
      }
    >
      <Column gap={12} style={styles.toolbar}>
        <LineSummary />
        {!callId && (
          <SegmentedControl
            label={t('filter')}
            options={FILTERS.map((value) => ({ value, label: t(value) }))}
            value={filter}
            onChange={setFilter}
          />
        )}
      </Column>
      {callId ? <LinkedCall id={callId} /> : <CallList key={filter} filter={filter} />}
      {isPhone && (
        <IconButton
          variant="primary"
          icon={Grip}
          label={t('openDialer')}
          style={styles.dialButton}
          onPress={openDialer}
        />
      )}
      {isForwardingOpen && <ForwardingDialog rule={rule} onClose={() => setIsForwardingOpen(false)} />}
    </Screen>
  );
}

const useStyles = createStyleHook(({ isPhone }) => ({
  toolbar: { paddingHorizontal: GUTTER, paddingTop: isPhone ? 0 : 12, paddingBottom: 8 },
  list: { paddingBottom: isPhone ? 88 : 8 },
  dialButton: {
    position: 'absolute',
    end: GUTTER,
    bottom: GUTTER,
    width: 56,
    height: 56,
    borderRadius: RADIUS.full,
  },
}));
