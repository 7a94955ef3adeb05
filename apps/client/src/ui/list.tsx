export { List } from './list/list';
export type { ListHandle } from './list/types.ts';
