import type { ReactNode } from 'react';

import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

export interface Option<TValue extends string = string> {
  readonly value: TValue;
  readonly label: string;
}

interface SegmentedControlProps<TValue extends string> {
  label: string;
  options: readonly Option<TValue>[];
  value: TValue;
  /** Takes the free width of a row. */
  isWide?: boolean;
  onChange: (value: TValue) => void;
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  isWide,
  onChange,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();

  return (
    <Row role="tablist" aria-label={label} style={[styles.track, isWide && styles.wide]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[styles.segment, isSelected && styles.selected]}
            activeStyle={isSelected ? styles.selected : styles.active}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="label"
              weight={isSelected ? 600 : 500}
              color={isSelected ? 'text' : 'text2'}
              numberOfLines={1}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, isPhone, hasLargeText }) => ({
  track: {
    flexWrap: hasLargeText ? 'wrap' : 'nowrap',
    padding: 2,
    borderRadius: RADIUS.row,
    backgroundColor: colors.fill,
  },
  wide: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: isPhone ? 32 : 28,
    paddingHorizontal: isPhone ? 6 : 12,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.thumb, borderColor: colors.line },
  active: { backgroundColor: colors.line },
}));
