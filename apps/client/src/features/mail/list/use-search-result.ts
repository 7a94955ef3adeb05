import { MAX_SEARCH_RESULT_COUNT, searchMail } from '@atrium/domain/mail/requests';
import type { MailSummary } from '@atrium/domain/mail/rows';
import type { QueryResult } from '@atrium/sync/store/live-query';
import { useEffect, useState } from 'react';

import { useClient, useIsOffline } from '#platform/data/client.ts';
import { describeError } from '#platform/errors.ts';

const DEBOUNCE_MS = 200;
const PENDING_RESULT = { rows: [], isLoaded: true, isComplete: false, hasMore: false };

export interface SearchFields {
  readonly q: string;
  readonly from?: string;
  readonly to?: string;
  readonly hasAttachments?: boolean;
  /** Local days, as `YYYY-MM-DD`. */
  readonly firstDay?: string | null;
  readonly lastDay?: string | null;
}

export interface MessageListResult extends QueryResult<MailSummary> {
  readonly errorMessage?: string;
}

function toTimestamp(day: string | null | undefined, time: string): string | undefined {
  return day ? new Date(`${day}T${time}`).toJSON() : undefined;
}

export function useSearchResult(search: SearchFields | undefined, rowCount: number): MessageListResult {
  const { api } = useClient();
  const isOffline = useIsOffline();
  const [response, setResponse] = useState<{ search: SearchFields; result: MessageListResult }>();

  useEffect(() => {
    if (!search) return undefined;

    let isCurrent = true;
    const { firstDay, lastDay, ...fields } = search;
    const input = {
      ...fields,
      since: toTimestamp(firstDay, '00:00:00'),
      until: toTimestamp(lastDay, '23:59:59.999'),
      limit: Math.min(rowCount, MAX_SEARCH_RESULT_COUNT),
    };
    const showResult = (result: Partial<MessageListResult>): void => {
      if (isCurrent) setResponse({ search, result: { ...PENDING_RESULT, isComplete: true, ...result } });
    };
    const timer = setTimeout(() => {
      api.sendRequest(searchMail, input).then(
        ({ messages }) => showResult({ rows: messages, hasMore: messages.length === rowCount }),
        (error: unknown) => showResult({ errorMessage: describeError(error) }),
      );
    }, DEBOUNCE_MS);

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [api, search, rowCount, isOffline]);

  return response && response.search === search ? response.result : PENDING_RESULT;
}
