export { VideoView } from './video/view';
