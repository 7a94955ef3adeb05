export { PasswordResetScreen as default } from '#platform/session/password-reset-screen.tsx';
