import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '#ui/text.tsx';
import { createStyleHook } from '#ui/theme.tsx';
import { RADIUS } from '#ui/tokens.ts';

interface DayNumberProps {
  date: string;
  isToday: boolean;
  isMuted?: boolean;
}

export function DayNumber({ date, isToday, isMuted }: DayNumberProps): ReactNode {
  const styles = useStyles();
  const color = isMuted ? 'text3' : 'text';

  return (
    <View style={[styles.circle, isToday && styles.today]}>
      <Text variant="label" weight={isMuted ? 400 : 500} color={isToday ? 'onSolid' : color}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  circle: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  today: { backgroundColor: colors.accent },
}));
