import ChevronDown from '@lucide/icons/icons/chevron-down';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';

import { type Glyph, Icon } from './icon.tsx';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { createStyleHook } from './theme.tsx';
import { RADIUS } from './tokens.ts';
import { Touchable, type TouchableProps } from './touchable.tsx';
import { t } from './translations.ts';

const HIT_SLOP = 6;

interface ChipProps extends Pick<TouchableProps, 'ref' | 'onPress' | 'aria-label'> {
  label: string;
  icon?: Glyph;
  /** Pass it once the chip differs from its default. */
  onClear?: () => void;
}

/** Opens a filter or sort menu. */
export function Chip({ label, icon, onClear, ...props }: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <Row style={[styles.chip, onClear && styles.changed]}>
      <Touchable {...props} hitSlop={HIT_SLOP} style={styles.part}>
        {icon && <Icon glyph={icon} size={16} color={onClear ? 'accent' : 'text2'} />}
        <Text variant="label" weight={500} color={onClear ? 'accent' : 'text2'} numberOfLines={1}>
          {label}
        </Text>
        {!onClear && <Icon glyph={ChevronDown} size={12} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('clear', { label })}
          hitSlop={HIT_SLOP}
          style={[styles.part, styles.clear]}
          onPress={onClear}
        >
          <Icon glyph={X} size={12} color="accent" />
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    flexShrink: 1,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.raised,
  },
  changed: { borderColor: colors.accentSoft, backgroundColor: colors.accentSoft },
  part: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: 10,
    borderRadius: RADIUS.row,
  },
  clear: { flexShrink: 0, marginStart: -8 },
}));
