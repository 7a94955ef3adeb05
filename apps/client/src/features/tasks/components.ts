export { TaskListScreen } from './task-list-screen.tsx';
export { TaskScreen } from './task-screen.tsx';
