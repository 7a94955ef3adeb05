import { getFilesComponent } from '#features/files/lazy.ts';

export default getFilesComponent('ItemScreen');
