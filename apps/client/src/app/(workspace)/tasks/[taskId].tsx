import { getTasksComponent } from '#features/tasks/lazy.ts';

export default getTasksComponent('TaskScreen');
