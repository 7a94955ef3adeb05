export { SignInScreen as default } from '#platform/session/sign-in-screen.tsx';
