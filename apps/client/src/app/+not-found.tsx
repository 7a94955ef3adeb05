export { NotFoundScreen as default } from '#platform/shell/unavailable.tsx';
