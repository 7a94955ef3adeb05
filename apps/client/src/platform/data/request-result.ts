import { type Problem, toProblem } from '@atrium/domain/engine/problem';
import type { OnlineRequest } from '@atrium/domain/engine/request';
import { useEffect, useReducer, useState } from 'react';
import type { z } from 'zod';

import { useIsOnScreen } from '../shell/use-is-on-screen.ts';
import { useClient, useIsOffline } from './client.ts';

export interface RequestResult<TData> {
  readonly data?: TData;
  readonly problem?: Problem;
  readonly reload: () => void;
}

/** For a request that only reads. It is sent again when the screen or the connection returns. */
export function useRequestResult<TInput extends z.ZodType, TOutput extends z.ZodType>(
  request: OnlineRequest<TInput, TOutput>,
  input?: z.input<TInput>,
): RequestResult<z.output<TOutput>> {
  const { api } = useClient();
  // Comparing the input by value lets callers write it inline.
  const inputJson = JSON.stringify(input ?? {});
  const isOffline = useIsOffline();
  const isOnScreen = useIsOnScreen();
  const [reloadCount, reload] = useReducer((count: number) => count + 1, 0);
  const [state, setState] = useState<{ data?: z.output<TOutput>; problem?: Problem }>({});

  useEffect(() => {
    if (!isOnScreen) return undefined;

    let isCurrent = true;
    api.sendRequest(request, JSON.parse(inputJson) as z.input<TInput>).then(
      (data) => isCurrent && setState({ data }),
      (error: unknown) => isCurrent && setState(({ data }) => ({ data, problem: toProblem(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [api, request, inputJson, isOffline, isOnScreen, reloadCount]);

  return { ...state, reload };
}
