import type { ParticipantView } from '@atrium/domain/meetings/protocol';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '#ui/button.tsx';
import { Column, Row } from '#ui/stack.tsx';
import { Text } from '#ui/text.tsx';

import { t } from '../translations.ts';
import { computeTileSize, orderParticipants, type Size, TILE_GAP } from './grid-layout.ts';
import { useMeetingState } from './session-context.ts';
import { CameraTile } from './tiles.tsx';

interface ParticipantGridProps {
  participants: readonly ParticipantView[];
  pageSize: number;
}

export function ParticipantGrid({ participants, pageSize }: ParticipantGridProps): ReactNode {
  const selfId = useMeetingState((state) => state.selfId);
  const activeSpeakerId = useMeetingState((state) => state.speakers.activeSpeakerId);
  const [area, setArea] = useState<Size>();
  const [chosenPageIndex, setPageIndex] = useState(0);

  const pageCount = Math.ceil(participants.length / pageSize);
  const pageIndex = Math.min(chosenPageIndex, pageCount - 1);
  const ordered = orderParticipants(participants, { selfId, activeSpeakerId, pageSize });
  const visible = ordered.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
  const tileSize = area && computeTileSize(visible.length, area);

  return (
    <Column isFlexible>
      <Column isFlexible onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        <Row gap={TILE_GAP} justify="center" style={[StyleSheet.absoluteFill, styles.tiles]}>
          {tileSize &&
            visible.map((participant) => (
              <CameraTile key={participant.id} participant={participant} size={tileSize} />
            ))}
        </Row>
      </Column>
      {pageCount > 1 && (
        <Row gap={8} justify="center">
          <IconButton
            icon={ChevronLeft}
            label={t('previousPage')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="caption" color="text2">
            {t('pagePosition', { page: pageIndex + 1, pageCount })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('nextPage')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ tiles: { flexWrap: 'wrap', alignContent: 'center' } });
