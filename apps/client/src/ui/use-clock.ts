import { getDeviceTimeZone, splitTimestamp } from '@atrium/domain/engine/wall-clock';
import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

interface Clock {
  readonly date: string;
  readonly time: string;
  readonly timeZone: string;
}

function readClock(): Clock {
  const timeZone = getDeviceTimeZone();
  return { ...splitTimestamp(new Date().toISOString(), timeZone), timeZone };
}

/** One part of the device's wall-clock time. The caller renders again only when that part changes. */
export function useClock(part: keyof Clock): string {
  const [value, setValue] = useState(() => readClock()[part]);

  useEffect(() => {
    const timer = setInterval(() => setValue(readClock()[part]), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [part]);

  return value;
}
