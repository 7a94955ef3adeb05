import { ORGANISATION } from '@atrium/domain/organisation/rows';

import type { Feature } from '#platform/feature.ts';

import { getSearchComponent } from './lazy.ts';
import { PaletteHost, SearchBox, SearchButton } from './slots.tsx';

export const searchFeature: Feature = {
  module: ORGANISATION,
  slots: {
    'header.actions': SearchButton,
    'topBar.center': SearchBox,
    'shell.overlay': PaletteHost,
    'message.cards': getSearchComponent('LinkCards'),
    timeline: getSearchComponent('Timeline'),
  },
};
