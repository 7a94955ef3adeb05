import type { ComponentType } from 'react';

export type HlsPlayerComponent = ComponentType<{ playlistUrl: string }>;
