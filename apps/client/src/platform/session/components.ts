export { PasswordResetScreen } from './password-reset-screen.tsx';
export { NewPasswordForm, TwoStepCodeForm, TwoStepSetupForm } from './step-forms.tsx';
export { TwoStepInstructions } from './two-step-instructions.tsx';
