export { CrashScreen as ErrorBoundary, RootLayout as default } from '#platform/shell/root-layout.tsx';
