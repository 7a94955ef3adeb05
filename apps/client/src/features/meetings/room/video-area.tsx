import type { ParticipantView } from '@atrium/domain/meetings/protocol';
import Maximize2 from '@lucide/icons/icons/maximize-2';
import Minimize2 from '@lucide/icons/icons/minimize-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { useTheme } from '#ui/theme.tsx';

import { selectPresenter } from '../session/state.ts';
import { t } from '../translations.ts';
import { TILE_GAP } from './grid-layout.ts';
import { ParticipantGrid } from './participant-grid.tsx';
import { useMeetingState } from './session-context.ts';
import { ScreenTile } from './tiles.tsx';

const PAGE_SIZES = { phone: 6, desktop: 16, besideScreen: 4 };

export function VideoArea({ participants }: { participants: readonly ParticipantView[] }): ReactNode {
  const { isPhone } = useTheme();
  const { width, height } = useWindowDimensions();
  const presenter = useMeetingState(selectPresenter);
  const [isScreenEnlarged, setIsScreenEnlarged] = useState(false);
  const isLandscape = width > height;
  const pageSize = isPhone ? PAGE_SIZES.phone : PAGE_SIZES.desktop;
  const sharedGridStyle = isLandscape ? styles.gridBesideScreen : styles.gridBelowScreen;

  return (
    <View style={[styles.area, isLandscape && styles.landscape]}>
      {presenter && (
        <ScreenTile
          presenter={presenter}
          action={
            <IconButton
              icon={isScreenEnlarged ? Minimize2 : Maximize2}
              label={t(isScreenEnlarged ? 'showPeople' : 'enlargeScreen')}
              onPress={() => setIsScreenEnlarged(!isScreenEnlarged)}
            />
          }
        />
      )}
      {!(presenter && isScreenEnlarged) && (
        <View style={presenter ? sharedGridStyle : styles.grid}>
          <ParticipantGrid
            participants={participants}
            pageSize={presenter ? PAGE_SIZES.besideScreen : pageSize}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, gap: TILE_GAP },
  landscape: { flexDirection: 'row' },
  grid: { flex: 1 },
  gridBelowScreen: { flex: 1.5 },
  gridBesideScreen: { width: 232 },
});
