export { GuestScreen } from './public/guest-screen.tsx';
export { LiveScreen } from './public/live-screen.tsx';
export { SessionView } from './room/session-view.tsx';
export { MeetingCard, StartMeetingButton } from './schedule/meeting-card.tsx';
export { JoinByCodeScreen } from './schedule/join-by-code-screen.tsx';
export { MeetingListScreen } from './schedule/meeting-list-screen.tsx';
export { MeetingScreen } from './schedule/meeting-screen.tsx';
