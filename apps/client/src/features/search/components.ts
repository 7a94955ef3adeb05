export { LinkCards } from './link-cards.tsx';
export { SearchPalette } from './search-palette.tsx';
export { Timeline } from './timeline.tsx';
