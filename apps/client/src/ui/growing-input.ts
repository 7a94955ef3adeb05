export { GrowingInput } from './composer/growing-input';
