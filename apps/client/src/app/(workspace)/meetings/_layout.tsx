import { MEETINGS } from '@atrium/domain/meetings/rows';
import type { ReactNode } from 'react';

import { getMeetingsComponent } from '#features/meetings/lazy.ts';
import { ModuleLayout } from '#platform/shell/module-layout.tsx';

const MeetingListScreen = getMeetingsComponent('MeetingListScreen');

export default function MeetingsLayout(): ReactNode {
  return <ModuleLayout module={MEETINGS} main={<MeetingListScreen />} />;
}
