export { CalendarScreen } from './calendar-screen.tsx';
export { EventScreen } from './event/event-screen.tsx';
export { InvitationCard } from './invitation-card.tsx';
