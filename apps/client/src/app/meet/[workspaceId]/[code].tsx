import { getMeetingsComponent } from '#features/meetings/lazy.ts';

export default getMeetingsComponent('GuestScreen');
