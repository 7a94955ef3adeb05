export { CallButton } from './call-button.tsx';
export { DialerScreen } from './dialer/dialer-screen.tsx';
export { CallBar } from './in-call/call-bar.tsx';
export { CallOverlay } from './in-call/call-overlay.tsx';
export { CallLogScreen } from './log/call-log-screen.tsx';
