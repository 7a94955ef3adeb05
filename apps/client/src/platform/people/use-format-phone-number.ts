import { useEffect } from 'react';
import { create } from 'zustand';

import { showError } from '../errors.ts';
import { useWorkspace } from './directory.ts';

/** The library is too large for the first download. Until it has loaded, a number shows as it is stored. */
const useFormatterStore = create(() => ({
  formatPhoneNumber: (text: string, _country: string | undefined) => text,
}));

async function loadFormatter(): Promise<void> {
  const { formatPhoneNumber } = await import('@atrium/domain/engine/normalize-address');
  useFormatterStore.setState({ formatPhoneNumber });
}

/** Formats phone numbers for the workspace's country. Without `isEnabled`, it does not load the library. */
export function useFormatPhoneNumber(isEnabled = true): (number: string) => string {
  const country = useWorkspace()?.country;
  const formatPhoneNumber = useFormatterStore((state) => state.formatPhoneNumber);

  useEffect(() => {
    if (isEnabled) loadFormatter().catch(showError);
  }, [isEnabled]);
  return (number) => formatPhoneNumber(number, country);
}
