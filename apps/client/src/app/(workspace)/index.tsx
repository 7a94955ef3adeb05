export { HomeRedirect as default } from '#platform/shell/home-redirect.tsx';
