export { FormScrollView, KeyboardAvoidingArea, KeyboardRoot, revealFocusedInput } from './keyboard/views';
