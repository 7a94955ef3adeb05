import { ORGANISATION } from '@atrium/domain/organisation/rows';

import type { Feature } from '#platform/feature.ts';

import { PaletteHost, SearchBox, SearchButton } from './entry-points.tsx';
import { getSearchComponent } from './lazy.ts';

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
