import type { Media } from '#ports/media.ts';
import type { Phone } from '#ports/phone.ts';

import type { SipLine } from './sip-line.ts';

type Subscribe = (listener: () => void) => void;

interface SipPhoneOptions {
  readonly media: Media;
  readonly onNetworkChange: Subscribe;
  /** Reports that the page is closing, so that the other side is not left on a dead call. */
  readonly onExit?: Subscribe;
}

export function createSipPhone({ media, onNetworkChange, onExit }: SipPhoneOptions): Phone {
  let currentLine: SipLine | undefined;
  onNetworkChange(() => currentLine?.probeConnection());
  onExit?.(() => currentLine?.hangUpCalls());

  return {
    async openLine(account, listeners) {
      const module = await import('./sip-line.ts');
      currentLine = new module.SipLine(account, media, listeners);
      return currentLine;
    },
  };
}
