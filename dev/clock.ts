export interface AdjustableClock {
  readonly getCurrentTime: () => Date;
  readonly setTime: (timestamp: string) => void;
  readonly advance: (duration: { days?: number; minutes?: number; seconds?: number }) => void;
  readonly reset: () => void;
  readonly runFrozen: <TResult>(run: () => Promise<TResult>) => Promise<TResult>;
}

/** Follows real time until a test or the demo moves or freezes it. */
export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  let frozenTime: Date | undefined;
  const getCurrentTime = (): Date => frozenTime ?? new Date(Date.now() + offsetMs);

  return {
    getCurrentTime,
    setTime(timestamp) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
    advance({ days = 0, minutes = 0, seconds = 0 }) {
      offsetMs += ((days * 24 * 60 + minutes) * 60 + seconds) * 1000;
    },
    reset() {
      offsetMs = 0;
    },
    async runFrozen(run) {
      frozenTime = getCurrentTime();
      try {
        return await run();
      } finally {
        frozenTime = undefined;
      }
    },
  };
}
