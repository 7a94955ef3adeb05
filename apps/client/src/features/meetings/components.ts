export { GuestScreen } from './public/guest-screen.tsx';
export { LiveScreen } from './public/live-screen.tsx';
export { SessionView } from './room/session-view.tsx';
export { JoinByCodeScreen } from './schedule/join-by-code-screen.tsx';
export { MeetingCard } from './schedule/meeting-card.tsx';
export { MeetingListScreen } from './schedule/meeting-list-screen.tsx';
export { MeetingScreen } from './schedule/meeting-screen.tsx';
export { StartMeetingButton } from './schedule/start-meeting-button.tsx';
