export { MoreScreen as default } from '#platform/shell/more-screen.tsx';
