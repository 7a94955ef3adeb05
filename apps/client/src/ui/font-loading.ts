export { useFontsReady } from './font-loading/use-fonts-ready';
