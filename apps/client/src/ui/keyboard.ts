export { FormScrollView, KeyboardAvoidingArea, KeyboardRoot } from './keyboard/views';
