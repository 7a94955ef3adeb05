export { Picture } from './picture/picture';
export type { PictureSource } from './picture/types.ts';
