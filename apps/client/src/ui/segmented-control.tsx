import { memo, type ReactNode } from 'react';

import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';
import { useStableHandler } from './use-stable-handler.ts';

export interface Option<TValue extends string = string> {
  readonly value: TValue;
  readonly label: string;
}

interface SegmentProps<TValue extends string> extends Option<TValue> {
  isSelected: boolean;
  onSelect: (value: TValue) => void;
}

function Segment<TValue extends string>({
  value,
  label,
  isSelected,
  onSelect,
}: SegmentProps<TValue>): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      style={[styles.segment, isSelected && styles.selected]}
      activeStyle={isSelected ? styles.selected : styles.active}
      onPress={() => onSelect(value)}
    >
      <Text
        variant="label"
        weight={isSelected ? 600 : 500}
        color={isSelected ? 'text' : 'text2'}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const MemoizedSegment = memo(Segment) as typeof Segment;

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
  const selectValue = useStableHandler(onChange);

  return (
    <Row role="tablist" aria-label={label} style={[styles.track, isWide && styles.wide]}>
      {options.map((option) => (
        <MemoizedSegment
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onSelect={selectValue}
        />
      ))}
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
