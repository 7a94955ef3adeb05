export { LinkScreen as default } from '#platform/links/link-screen.tsx';
